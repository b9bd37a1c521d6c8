import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  evaluate,
  fromNeutral,
  toFloat,
  toNeutral,
} from "../../engine/index.js";
import { Button, Dialog, TextField } from "../controls/index.js";
import { FieldMessage } from "../field/FieldMessage.js";

const readX = (text, angle) => {
  const outcome = evaluate(text, { language: "neutral", angle });
  const isOffScale = outcome.exact && !Number.isFinite(toFloat(outcome.exact));
  return isOffScale ? { error: "tooLarge" } : outcome;
};

// The key pad's dock lies behind a dialog, so this uses the system's keyboard.
export const GoToDialog = ({ audio: { angle, voiceOf, run, stopAsking } }) => {
  const { t, i18n } = useTranslation();
  const [text, setText] = useState("");
  const [failure, setFailure] = useState();

  const change = (next) => {
    setText(next);
    setFailure(undefined);
  };

  const go = () => {
    const outcome = readX(text, angle);
    if (!outcome.exact) return setFailure(outcome);
    stopAsking();
    return run("goTo", outcome.exact);
  };

  return (
    <Dialog title={t("audio.goTo")} onClose={stopAsking}>
      <TextField
        autoFocus
        label={voiceOf().axes.x}
        placeholder="pi/2"
        value={fromNeutral(text, i18n.language)}
        isInvalid={Boolean(failure)}
        onChangeText={(typed) => change(toNeutral(typed, i18n.language))}
        onSubmitEditing={go}
      />
      {failure && (
        <FieldMessage value={text} failure={failure} onChange={change} />
      )}
      <Button primary label={t("audio.go")} onPress={go} />
    </Dialog>
  );
};
