import { useMemo, useState } from "react";
import { View } from "react-native";
import { NumberFields } from "../../../components/answers/NumberFields.js";
import { readFields } from "../../../components/answers/readNumber.js";
import { refuse } from "../../../components/answers/refuse.js";
import {
  Button,
  Choice,
  Notice,
  Row,
  Text,
} from "../../../components/controls/index.js";
import { useUndoPoints } from "../../../components/frame/undoPoints.js";
import { Rational } from "../../../engine/index.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { Count } from "../Count.js";
import { countName, describeCounts } from "./names.js";
import { COUNTS, readCount } from "./regions.js";
import { solveVenn } from "./solveVenn.js";
import { styles } from "./Venn.style.js";
import { VennDrawing } from "./VennDrawing.js";

const workOut = (sets, texts) => {
  const { outcomes, values } = readFields(texts, readCount, Object.keys(texts));
  if (!values) return { outcomes };
  const given = Object.fromEntries(
    Object.keys(values).map((name) => [name, Rational.toNumber(values[name])]),
  );
  return { outcomes, given, ...solveVenn(sets, given) };
};

export const Venn = ({ sets, diagrams, setWork }) => {
  const { t } = useLanguage();
  const markUndoPoint = useUndoPoints();
  const texts = diagrams[sets];
  const names = COUNTS[sets];
  const { outcomes, given, known, conflict } = useMemo(
    () => workOut(sets, texts),
    [sets, texts],
  );
  const found = names.filter(
    (name) => known && name in known && !(name in given),
  );
  // Beside the count that was just typed, the key pad does not cover the message.
  const [lastTyped, setLastTyped] = useState();
  const blamed = conflict?.includes(lastTyped) ? lastTyped : conflict?.[0];
  const outcomeOf = (name) =>
    name === blamed
      ? refuse("counting.impossible", {
          counts: describeCounts(conflict, given, t),
        })
      : outcomes[name];

  const setTexts = (next) =>
    setWork({ diagrams: { ...diagrams, [sets]: next } });
  const clear = () => {
    const offerUndo = markUndoPoint();
    setTexts({});
    offerUndo(t("counting.countsCleared"));
  };

  return (
    <>
      <Row style={styles.top}>
        <Choice
          command="counting.sets"
          label={t("counting.sets")}
          value={sets}
          options={[2, 3].map((value) => ({ value, label: `${value}` }))}
          onChange={(value) => setWork({ sets: value })}
        />
        <Button command="counting.clearCounts" onPress={clear} />
      </Row>
      <Text variant="small">{t("counting.fillKnown")}</Text>
      <NumberFields
        key={sets}
        columns={sets}
        compact
        fields={names.map((name) => ({
          name,
          label: countName(name, t),
          value: texts[name] ?? "",
          placeholder: found.includes(name) ? `= ${known[name]}` : undefined,
          outcome: outcomeOf(name),
        }))}
        onChange={(name, text) => {
          setLastTyped(name);
          setTexts({ ...texts, [name]: text });
        }}
      />
      {known && names.some((name) => !(name in known)) && (
        <Notice>{t("counting.tooFew")}</Notice>
      )}
      <VennDrawing sets={sets} known={known} />
      <View>
        {found.map((name) => (
          <Count key={name} label={countName(name, t)} value={known[name]} />
        ))}
      </View>
    </>
  );
};
