import { View } from "react-native";
import { NumberFields } from "../../../components/answers/NumberFields.js";
import { Choice, Notice, Row } from "../../../components/controls/index.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { Count } from "../Count.js";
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
      <NumberFields
        key={`${sets}${input}`}
        columns={2}
        fields={namesIn(input).map((name) => ({
          name,
          label: countName({ kind: input, name, sets }, t),
          value: diagram[input][name],
          outcome: readCount(diagram[input][name]),
        }))}
        onChange={(name, text) =>
          change({ [input]: { ...diagram[input], [name]: text } })
        }
      />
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
