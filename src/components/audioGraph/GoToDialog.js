import { useState } from "react";
import { evaluate, toFloat } from "../../engine/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import { Button, Dialog } from "../controls/index.js";
import { KeyPadDock } from "../field/KeyPadDock.js";
import { MathField } from "../field/MathField.js";

const readX = (text, angle) => {
  const outcome = evaluate(text, { language: "neutral", angle });
  const isOffScale = outcome.exact && !Number.isFinite(toFloat(outcome.exact));
  return isOffScale ? { error: "tooLarge" } : outcome;
};

export const GoToDialog = ({ audio: { angle, voiceOf, run, stopAsking } }) => {
  const { t } = useLanguage();
  const [text, setText] = useState("");
  const outcome = readX(text, angle);

  const go = () => {
    if (!outcome.exact) return;
    stopAsking();
    run("goTo", outcome.exact);
  };

  return (
    <Dialog title={t("audio.goTo")} onClose={stopAsking}>
      <KeyPadDock isInline>
        <MathField
          autoFocus
          label={voiceOf().axes.x}
          value={text}
          failure={outcome}
          onChange={setText}
          onSubmit={go}
        />
      </KeyPadDock>
      <Button
        primary
        command="audio.go"
        disabled={!outcome.exact}
        onPress={go}
      />
    </Dialog>
  );
};
