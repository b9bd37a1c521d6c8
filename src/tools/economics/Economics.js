import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Choice,
  Heading,
  Notice,
  Stack,
  Text,
} from "../../components/controls/index.js";
import { MathField } from "../../components/field/MathField.js";
import { ToolFrame } from "../../components/frame/ToolFrame.js";
import { Result } from "../../components/maths/Result.js";
import { useMaths } from "../../components/maths/useMaths.js";
import { analyseBudget } from "./budget.js";
import { analyseCosts } from "./costs.js";
import { Diagram } from "./Diagram.js";
import { styles } from "./Economics.style.js";
import { analyseMarket } from "./market.js";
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
  const { t } = useTranslation();
  const { topic } = work;
  const texts = work[topic];
  const { analyse, lines = {}, formulas = [] } = FORMS[topic];
  const { failures, groups, scene, limit } = useMemo(
    () => analyse(texts),
    [analyse, texts],
  );

  const propsOf = (key) => ({
    label: t(`economics.fields.${key}`),
    value: texts[key],
    failure: OWN_REASONS.includes(failures[key]?.reason)
      ? { message: t(`economics.errors.${failures[key].reason}`) }
      : failures[key],
    onChange: (text) =>
      setWork((now) => ({ [topic]: { ...now[topic], [key]: text } })),
  });

  return (
    <>
      <Choice
        hideLabel
        label={t("economics.topic")}
        value={topic}
        options={TOPICS.map((value) => ({
          value,
          label: t(`economics.topics.${value}`),
        }))}
        onChange={(value) => setWork({ topic: value })}
      />
      {Object.entries(lines).map(([name, keys]) => (
        <Stack key={name}>
          <Heading level={2} variant="heading3">
            {t(`economics.headings.${name}`)}
          </Heading>
          <View style={styles.fields}>
            {keys.map((key) => (
              <MathField key={key} style={styles.field} {...propsOf(key)} />
            ))}
          </View>
        </Stack>
      ))}
      {formulas.map((key) => (
        <MathField key={key} keys="formula" letters="q" {...propsOf(key)} />
      ))}
      {scene ? (
        <Diagram key={topic} topic={topic} scene={scene}>
          {groups.map(({ key, ...group }) => (
            <Answer key={key} name={key} {...group} />
          ))}
          {limit && <Text variant="small">{t("economics.searchLimit")}</Text>}
        </Diagram>
      ) : (
        <Notice>{t("economics.incomplete")}</Notice>
      )}
    </>
  );
};

const Answer = ({ name, results = [], verdict, values = {} }) => {
  const { t } = useTranslation();
  const { print } = useMaths();
  const printed = Object.entries(values).map(([key, expr]) => [
    key,
    print(expr).replace("-", "−"),
  ]);
  return (
    <View>
      <Heading level={2} variant="heading3">
        {t(`economics.groups.${name}`)}
      </Heading>
      {results.map(({ key, outcome }, index) => (
        <Result
          key={index}
          label={t(`economics.results.${key}`)}
          outcome={outcome}
        />
      ))}
      {verdict && (
        <Notice style={styles.verdict}>
          {t(`economics.verdicts.${verdict}`, Object.fromEntries(printed))}
        </Notice>
      )}
    </View>
  );
};
