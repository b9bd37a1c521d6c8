import { router } from "expo-router";
import { useState } from "react";
import * as v from "valibot";
import {
  Button,
  Heading,
  Notice,
  Text,
  TextField,
} from "../../components/controls/index.js";
import { announce } from "../../device/announce";
import { useLanguage } from "../../language/useLanguage.js";
import {
  codeSchema,
  startAssessment,
} from "../../state/assessment/lifecycle.js";
import { putProfile } from "../../state/assessment/profiles.js";
import {
  readRulesCode,
  RULES_CODE_LENGTH,
  rulesCodeOf,
} from "../../state/assessment/rulesCode.js";
import {
  activeSession,
  sessionTitle,
} from "../../state/assessment/sessions.js";
import { CodeField } from "./CodeField.js";
import { describeRules, Rules } from "./Rules.js";

/** The rules code of `profile`, or what was typed over it while that is no code. */
const useRulesCode = (profile) => {
  const code = rulesCodeOf(profile);
  const [typed, setTyped] = useState(null);
  if (typed && typed.over !== code) setTyped(null);

  const type = (text) => {
    const rules = readRulesCode(text);
    const over = rules ? rulesCodeOf(rules) : code;
    // Kept as typed: Android repeats letters if a field changes under its keyboard.
    setTyped({ text, over });
    if (!rules) return;
    putProfile({ ...profile, ...rules });
    announce(describeRules(rules));
  };

  const text = typed?.text ?? code;
  return { text, type, isValid: Boolean(readRulesCode(text)) };
};

export const StartForm = ({ profile }) => {
  const { t } = useLanguage();
  const [code, setCode] = useState("");
  const [repeated, setRepeated] = useState("");
  const [problem, setProblem] = useState(null);
  const rulesCode = useRulesCode(profile);
  const isMistyped =
    !rulesCode.isValid &&
    (problem === "rulesCodeRule" ||
      rulesCode.text.trim().length >= RULES_CODE_LENGTH);
  const errorIf = (...problems) =>
    problems.includes(problem) && t(`assessment.${problem}`);

  const start = (options) => {
    if (!rulesCode.isValid) return setProblem("rulesCodeRule");
    if (!profile.allowedToolIds.length) return setProblem("noTools");
    startAssessment({ profile, ...options }).then(
      () => {
        // This also empties a browser's live region, which could hold notes.
        announce(sessionTitle(activeSession()));
        router.navigate("/");
      },
      () => setProblem("notStarted"),
    );
  };

  const startWithCode = () => {
    if (!v.is(codeSchema, code)) return setProblem("codeRule");
    if (code !== repeated) return setProblem("codesDiffer");
    start({ code });
  };

  const typing = (set) => (text) => {
    set(text);
    setProblem(null);
  };
  const failure = errorIf("noTools", "notStarted");

  return (
    <>
      <Heading>{t("assessment.startHeading")}</Heading>
      <Text>{t("assessment.rulesCodeHint")}</Text>
      <TextField
        label={t("assessment.rulesCode")}
        autoCapitalize="characters"
        value={rulesCode.text}
        error={isMistyped && t("assessment.rulesCodeRule")}
        onChangeText={typing(rulesCode.type)}
      />
      {rulesCode.isValid && <Rules profile={profile} />}
      <Text>{t("assessment.codeHint")}</Text>
      <CodeField
        label={t("assessment.code")}
        value={code}
        error={errorIf("codeRule")}
        onChangeText={typing(setCode)}
      />
      <CodeField
        label={t("assessment.repeatCode")}
        value={repeated}
        error={errorIf("codesDiffer")}
        onChangeText={typing(setRepeated)}
        onSubmitEditing={startWithCode}
      />
      {failure && <Notice kind="error">{failure}</Notice>}
      <Button primary command="assessment.start" onPress={startWithCode} />
      <Button command="assessment.practise" onPress={() => start()} />
    </>
  );
};
