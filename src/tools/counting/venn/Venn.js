import { memo } from "react";
import { View } from "react-native";
import { Choice, Notice, Row } from "../../../components/controls/index.js";
import { MathField } from "../../../components/field/MathField.js";
import { useSteady } from "../../../components/useSteady.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { Count } from "../Count.js";
import { failureOf } from "../failureOf.js";
import { VENN_INPUTS } from "../work.js";
import { countName, explainConflict } from "./names.js";
import { readCount, REGIONS, solveVenn } from "./regions.js";
import { styles } from "./Venn.style.js";
import { VennDrawing } from "./VennDrawing.js";

const asTexts = (counts) =>
  Object.fromEntries(
    Object.entries(counts).map(([name, count]) => [name, `${count}`]),
  );

export const Venn = ({ sets, diagrams, setWork }) => {
  const { t } = useLanguage();
  const diagram = diagrams[sets];
  const { input } = diagram;
  const output = input === "totals" ? "regions" : "totals";
  const solved = solveVenn(input, diagram[input]);
  const change = (patch) =>
    setWork({ diagrams: { ...diagrams, [sets]: { ...diagram, ...patch } } });
  const type = useSteady((name, text) =>
    change({ [input]: { ...diagram[input], [name]: text } }),
  );
  // The total is given first in a task, and what is outside is found last.
  const namesIn = (kind) =>
    kind === "totals" ? ["", ...REGIONS[sets].slice(0, -1)] : REGIONS[sets];

  return (
    <>
      <Row style={styles.fields}>
        <Choice
          command="counting.sets"
          label={t("counting.sets")}
          value={sets}
          options={[2, 3].map((value) => ({ value, label: `${value}` }))}
          onChange={(value) => setWork({ sets: value })}
        />
        <Choice
          command="counting.given"
          label={t("counting.given")}
          value={input}
          options={VENN_INPUTS.map((value) => ({
            value,
            label: t(`counting.inputs.${value}`),
          }))}
          style={styles.given}
          onChange={(kind) =>
            change({
              input: kind,
              ...(solved[kind] && { [kind]: asTexts(solved[kind]) }),
            })
          }
        />
      </Row>
      <Row style={styles.fields}>
        {namesIn(input).map((name) => (
          <CountField
            key={`${sets}${input}${name}`}
            label={countName({ kind: input, name, sets }, t)}
            name={name}
            text={diagram[input][name]}
            onChange={type}
          />
        ))}
      </Row>
      {solved.conflict && (
        <Notice kind="error">{explainConflict(solved.conflict, t)}</Notice>
      )}
      {solved.isIncomplete && <Notice>{t("counting.fillAll")}</Notice>}
      <VennDrawing sets={sets} regions={solved.regions} />
      {solved.regions && (
        <View>
          {namesIn(output).map((name) => (
            <Count
              key={name}
              label={countName({ kind: output, name, sets }, t)}
              value={solved[output][name]}
            />
          ))}
          <Count
            label={t("counting.union")}
            value={solved.totals[""] - solved.regions[""]}
          />
        </View>
      )}
    </>
  );
};

const CountField = memo(function CountField({ label, name, text, onChange }) {
  const { t } = useLanguage();
  return (
    <MathField
      label={label}
      value={text}
      failure={failureOf(text, readCount, t)}
      style={styles.field}
      onChange={(typed) => onChange(name, typed)}
    />
  );
});
