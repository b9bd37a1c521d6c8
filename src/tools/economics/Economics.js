import { memo, useMemo } from "react";
import { View } from "react-native";
import { Notice, Stack, Text } from "../../components/controls/index.js";
import { isUnfinished } from "../../components/field/editing.js";
import { FieldMessage } from "../../components/field/FieldMessage.js";
import { MathField } from "../../components/field/MathField.js";
import { ToolFrame } from "../../components/frame/ToolFrame.js";
import { Topics } from "../../components/frame/Topics.js";
import { useLanguage } from "../../language/useLanguage.js";
import { Answer } from "./Answer.js";
import { analyseBudget } from "./budget.js";
import { analyseCosts } from "./costs.js";
import { Diagram } from "./Diagram.js";
import { styles } from "./Economics.style.js";
import { analyseMarket } from "./market.js";
import { Title } from "./Title.js";
import { initialWork, schema, TOPICS } from "./work.js";

const OWN_REASONS = ["notPositive", "tooManyDigits"];

/** Each topic's fields, a line at a time under a heading. */
const FORMS = {
  budget: {
    analyse: analyseBudget,
    lines: {
      now: ["income", "priceA", "priceB"],
      change: ["newIncome", "newPriceA", "newPriceB"],
    },
  },
  market: {
    analyse: analyseMarket,
    lines: {
      demand: ["demandSlope", "demandBase", "demandShift"],
      supply: ["supplySlope", "supplyBase", "supplyShift"],
    },
  },
  costs: { analyse: analyseCosts, formulas: ["revenue", "cost"] },
};

export const Economics = () => (
  <ToolFrame
    toolId="economics"
    schema={schema}
    initialWork={initialWork}
    body={Body}
  />
);

const Body = ({ work, setWork }) => {
  const { t } = useLanguage();
  const { topic } = work;
  const texts = work[topic];
  const { analyse, lines = {}, formulas = [] } = FORMS[topic];
  const { failures, groups, scene, limit } = useMemo(
    () => analyse(texts),
    [analyse, texts],
  );

  const propsOf = (key) => ({
    topic,
    name: key,
    value: texts[key],
    failure: failures[key],
    setWork,
  });

  return (
    <>
      <Topics
        toolId="economics"
        topics={TOPICS}
        topic={topic}
        setWork={setWork}
      />
      {Object.entries(lines).map(([name, keys]) => (
        <Stack key={name}>
          <Title name={`headings.${name}`} />
          <View style={styles.fields}>
            {keys.map((key) => (
              <Field
                key={key}
                hideMessage
                style={styles.field}
                {...propsOf(key)}
              />
            ))}
          </View>
          {keys
            .filter(
              (key) =>
                failures[key] && !isUnfinished(texts[key], failures[key]),
            )
            .map((key) => (
              <Field key={key} as={FieldMessage} {...propsOf(key)} />
            ))}
        </Stack>
      ))}
      {formulas.map((key) => (
        <Field key={key} keys="formula" letters="q" {...propsOf(key)} />
      ))}
      {scene ? (
        <Diagram key={topic} topic={topic} scene={scene}>
          <View style={styles.answers}>
            {groups.map(({ key, ...group }) => (
              <Answer
                key={key}
                name={key}
                isLong={topic === "costs"}
                {...group}
              />
            ))}
          </View>
          {limit && <Text variant="small">{t("economics.searchLimit")}</Text>}
        </Diagram>
      ) : (
        <Notice>{t("economics.incomplete")}</Notice>
      )}
    </>
  );
};

const Field = memo(function Field({
  as: Part = MathField,
  topic,
  name,
  failure,
  setWork,
  ...props
}) {
  const { t } = useLanguage();
  return (
    <Part
      {...props}
      label={t(`economics.fields.${name}`)}
      failure={
        OWN_REASONS.includes(failure?.reason)
          ? { message: t(`economics.errors.${failure.reason}`) }
          : failure
      }
      onChange={(text) =>
        setWork((work) => ({ [topic]: { ...work[topic], [name]: text } }))
      }
    />
  );
});
