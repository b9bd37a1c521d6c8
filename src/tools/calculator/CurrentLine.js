import { useRef } from "react";
import { ScrollView, View } from "react-native";
import { Copyable } from "../../components/controls/index.js";
import { FieldMessage } from "../../components/field/FieldMessage.js";
import { MathInput } from "../../components/field/MathInput.js";
import { useSpokenAfterPause } from "../../components/field/useSpokenAfterPause.js";
import { useMaths } from "../../components/maths/useMaths.js";
import { useLanguage } from "../../language/useLanguage.js";
import { styles } from "./Calculator.style.js";
import { shownForm } from "./forms.js";
import { Glance, Line } from "./Line.js";
import { useSpeech } from "./useSpeech.js";

/** The field, and under it how the text was read and what it comes to. */
export const CurrentLine = ({ inputRef, text, line, actions, ...view }) => {
  const { t } = useLanguage();
  const speech = useSpeech(view.angle);
  const preview = useRef(null);
  const { failure } = line;

  return (
    <>
      <MathInput
        ref={inputRef}
        label={t("calculator.expression")}
        hideLabel
        autoFocus
        value={text}
        isInvalid={Boolean(failure)}
        style={styles.field}
        onChange={actions.change}
        onSubmit={actions.submit}
      />
      <ScrollView
        ref={preview}
        // The result is last, and matters more than the top of a tall reading.
        onContentSizeChange={() =>
          preview.current?.scrollToEnd({ animated: false })
        }
        keyboardShouldPersistTaps="always"
        style={styles.preview}
        contentContainerStyle={styles.previewContent}
      >
        {failure && (
          <View style={styles.message}>
            <FieldMessage
              value={text}
              failure={{ ...failure, message: speech.ofOutcome(line) }}
              onChange={actions.change}
            />
          </View>
        )}
        {line.exact && <Preview {...view} line={line} onOpen={actions.open} />}
      </ScrollView>
    </>
  );
};

const Preview = ({ line, angle, isMixed, onOpen }) => {
  const { t } = useLanguage();
  const maths = useMaths(angle);
  const speech = useSpeech(angle);
  const form = shownForm({ ...line, isMixed });
  const reading = speech.ofTree(line.expression);
  const result = speech.ofTree(form.expr, form.prefix);
  useSpokenAfterPause(`${reading}, ${result}`);

  return (
    <Line name={reading} onOpen={() => onOpen(line.id)}>
      <View
        accessible
        role="note"
        aria-label={t("calculator.readAs", { reading })}
        style={styles.expression}
      >
        <Glance expr={line.expression} angle={angle} size={17} />
      </View>
      <Copyable
        label={t("calculator.result", { result })}
        style={styles.result}
        getText={() => maths.print(form.expr)}
      >
        <Glance {...form} angle={angle} size={24} isResult />
      </Copyable>
    </Line>
  );
};
