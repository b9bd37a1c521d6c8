import { useMemo } from "react";
import { View } from "react-native";
import { NumberFields } from "../../components/answers/NumberFields.js";
import { Notice, Stack } from "../../components/controls/index.js";
import { MathField } from "../../components/field/MathField.js";
import { ToolFrame } from "../../components/frame/ToolFrame.js";
import { Topics } from "../../components/frame/Topics.js";
import { useLanguage } from "../../language/useLanguage.js";
import { useRestrictions } from "../../state/assessment/restrictions.js";
import { Answer } from "./Answer.js";
import { analyseBudget } from "./budget.js";
import { analyseCosts } from "./costs.js";
import { Diagram } from "./Diagram.js";
import { styles } from "./Economics.style.js";
import { analyseMarket } from "./market.js";
import { Title } from "./Title.js";
import { tool } from "./tool.js";
import { initialWork, schema, TOPICS } from "./work.js";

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
    tool={tool}
    schema={schema}
    initialWork={initialWork}
    body={Body}
  />
);

const Body = ({ work, setWork }) => {
  const { t } = useLanguage();
  const { allowDerivatives } = useRestrictions();
  const { topic } = work;
  const texts = work[topic];
  const { analyse, lines = {}, formulas = [] } = FORMS[topic];
  const { outcomes, groups, scene, prefersDecimal } = useMemo(
    () => analyse(texts, { allowDerivatives }),
    [analyse, texts, allowDerivatives],
  );

  const fieldOf = (name) => ({
    label: t(`economics.fields.${name}`),
    value: texts[name],
  });
  const change = (name, text) =>
    setWork((now) => ({ [topic]: { ...now[topic], [name]: text } }));

  return (
    <>
      <Topics
        toolId={tool.id}
        topics={TOPICS}
        topic={topic}
        setWork={setWork}
      />
      {Object.entries(lines).map(([name, keys]) => (
        <Stack key={name}>
          <Title name={`headings.${name}`} />
          <NumberFields
            minWidth={96}
            fields={keys.map((key) => ({
              ...fieldOf(key),
              name: key,
              outcome: outcomes[key],
            }))}
            onChange={change}
          />
        </Stack>
      ))}
      {formulas.map((key) => (
        <MathField
          key={key}
          {...fieldOf(key)}
          keys="formula"
          letters="q"
          failure={outcomes[key]}
          onChange={(text) => change(key, text)}
        />
      ))}
      {scene ? (
        <Diagram key={topic} topic={topic} scene={scene}>
          <View style={styles.answers}>
            {groups.map(({ key, ...group }) => (
              <Answer
                key={key}
                name={key}
                isLong={topic === "costs"}
                prefersDecimal={prefersDecimal}
                {...group}
              />
            ))}
          </View>
        </Diagram>
      ) : (
        <Notice>{t("economics.incomplete")}</Notice>
      )}
    </>
  );
};
