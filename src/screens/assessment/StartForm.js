import { router } from "expo-router";
import { useState } from "react";
import * as v from "valibot";
import {
  Button,
  Heading,
  Notice,
  Text,
} from "../../components/controls/index.js";
import { announce } from "../../device/announce";
import { useLanguage } from "../../language/useLanguage.js";
import {
  codeSchema,
  startAssessment,
} from "../../state/assessment/lifecycle.js";
import {
  activeSession,
  sessionTitle,
} from "../../state/assessment/sessions.js";
import { CodeField } from "./CodeField.js";

export const StartForm = ({ profile }) => {
  const { t } = useLanguage();
  const [code, setCode] = useState("");
  const [repeated, setRepeated] = useState("");
  const [problem, setProblem] = useState(null);
  const errorIf = (...problems) =>
    problems.includes(problem) && t(`assessment.${problem}`);

  const start = (options) => {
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
