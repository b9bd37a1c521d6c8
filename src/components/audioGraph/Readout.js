import { View } from "react-native";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { Text } from "../controls/index.js";
import { Adjustable } from "./Adjustable.js";
import { styles } from "./AudioGraph.style.js";
import { useReveal } from "./useReveal.js";

/** What was last said, as text. On a phone, swiping it moves between features. */
export const Readout = ({ audio, isAlwaysShown }) => {
  const { t } = useLanguage();
  const { fill } = useColours();
  const { lastResponse } = audio.situation;
  const report = !lastResponse?.isListed && lastResponse?.report;
  const view = useReveal(report && lastResponse.isToRead && lastResponse);
  if (!report && !isAlwaysShown) return null;

  const textIn = (manner) =>
    report ? report(audio.voiceOf(manner)) : t("audio.cursorHint");
  const move = (by) =>
    audio.run(by > 0 ? "nextFeature" : "previousFeature", undefined, {
      isQuiet: true,
    });

  return (
    <View ref={view} collapsable={false}>
      <Adjustable
        label={t("audio.cursor")}
        value={textIn()}
        onStep={move}
        style={[styles.readout, { backgroundColor: fill }]}
      >
        <Text>{textIn({ isWritten: true })}</Text>
      </Adjustable>
    </View>
  );
};
