import { useRef } from "react";
import { ScrollView, View } from "react-native";
import { Copyable, Text } from "../../../components/controls/index.js";
import { FieldMessage } from "../../../components/field/FieldMessage.js";
import { MathInput } from "../../../components/field/MathInput.js";
import { useMaths } from "../../../components/maths/useMaths.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { hasPiInDegrees } from "../results/angles.js";
import { styles } from "../Calculator.style.js";
import { Forms, Line } from "../results/Line.js";
import { NamedValue } from "../results/NamedValue.js";
import { useLineView } from "../results/useLineView.js";

/** The field, and under it what the line comes to. */
export const CurrentLine = ({
  inputRef,
  text,
  line,
  forms,
  hasAnswer,
  actions,
}) => {
  const { t } = useLanguage();
  const view = useLineView();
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
        failure={failure}
        continuesAnswer={hasAnswer}
        style={styles.field}
        onChange={actions.change}
        onSubmit={actions.submit}
        onUp={() => actions.recall(-1)}
        onDown={() => actions.recall(1)}
      />
      <ScrollView
        ref={preview}
        // The result is last, and matters more than the values that it uses.
        onContentSizeChange={() =>
          failure
            ? preview.current?.scrollTo({ y: 0, animated: false })
            : preview.current?.scrollToEnd({ animated: false })
        }
        keyboardShouldPersistTaps="always"
        style={styles.preview}
        contentContainerStyle={styles.previewContent}
      >
        {failure && (
          <View style={styles.message}>
            <FieldMessage
              value={text}
              failure={{ ...failure, message: view.speakOutcome(line) }}
              onChange={(reading) => {
                actions.change(reading);
                actions.focus();
              }}
            />
          </View>
        )}
        {line.isPending && (
          <Text aria-busy variant="small" style={styles.message}>
            {t("maths.working")}
          </Text>
        )}
        {line.exact && (
          <Preview line={line} forms={forms} onOpen={actions.open} />
        )}
      </ScrollView>
    </>
  );
};

const Preview = ({ line, forms, onOpen }) => {
  const { t } = useLanguage();
  const maths = useMaths(line.angle);
  const view = useLineView();

  return (
    <Line name={view.speakEntered(line)} onOpen={() => onOpen(line.id)}>
      {line.used.map((result) => (
        <NamedValue key={result.name} result={result} size={15} />
      ))}
      {hasPiInDegrees(line.written) && (
        <Text variant="small">{t("calculator.piInDegrees")}</Text>
      )}
      <Copyable
        label={t("calculator.result", {
          result: view.speakOutcome(line, forms),
        })}
        style={styles.result}
        getText={() => maths.print(forms[0].expr)}
      >
        <Forms forms={forms} angle={line.angle} size={24} />
      </Copyable>
    </Line>
  );
};
