import { useRef } from "react";
import { View } from "react-native";
import { keepCaretProps } from "../../components/field/caret";
import { KeyPad } from "../../components/field/KeyPad.js";
import { SCIENTIFIC_PAD, SIMPLE_PAD } from "../../components/field/pads.js";
import { usePadLayout } from "../../components/field/usePadLayout.js";
import { ToolFrame } from "../../components/frame/ToolFrame.js";
import { useRestrictions } from "../../state/assessment/restrictions.js";
import { usePreference } from "../../state/settings.js";
import { styles } from "./Calculator.style.js";
import { CurrentLine } from "./entering/CurrentLine.js";
import { LineDialog } from "./results/LineDialog.js";
import { Modes } from "./Modes.js";
import { Roll } from "./roll/Roll.js";
import { tool } from "./tool.js";
import { useCalculator } from "./useCalculator.js";
import { initialWork, schema } from "./work.js";

export const Calculator = () => (
  <ToolFrame
    tool={tool}
    layout="fill"
    schema={schema}
    initialWork={initialWork}
    body={Body}
  />
);

const Body = ({ work, setWork }) => {
  const { isBeside } = usePadLayout();
  const { isInterrupted } = useRestrictions();
  const [wantsScientific, setScientific] = usePreference("scientificPad", true);
  const isScientific = wantsScientific && !isInterrupted;
  const inputRef = useRef(null);
  const { line, forms, opened, hasAnswer, actions } = useCalculator({
    work,
    setWork,
    inputRef,
  });

  return (
    <View
      {...keepCaretProps(actions.focus)}
      style={[styles.calculator, isBeside && styles.calculatorBeside]}
    >
      <View style={styles.display}>
        <Roll
          roll={work.roll}
          onInsert={actions.insertTree}
          onOpen={actions.open}
        />
        <CurrentLine
          inputRef={inputRef}
          text={work.text}
          line={line}
          forms={forms}
          hasAnswer={hasAnswer}
          actions={actions}
        />
        <Modes
          angle={work.angle}
          isScientific={isScientific}
          letters={work.letters}
          hasRoll={work.roll.length > 0}
          onScientific={isInterrupted ? undefined : setScientific}
          actions={actions}
        />
      </View>
      <View style={styles.keys}>
        <KeyPad
          pad={isScientific ? SCIENTIFIC_PAD : SIMPLE_PAD}
          onPress={actions.press}
        />
      </View>
      {opened && <LineDialog line={opened} actions={actions} />}
    </View>
  );
};
