import { View } from "react-native";
import { findingsOf } from "../../audio/investigation.js";
import { useColours } from "../../theme.js";
import {
  Heading,
  IconButton,
  Spoken,
  Text,
  Touchable,
} from "../controls/index.js";
import { styles } from "./AudioGraph.style.js";
import { useLinearNames } from "./useLinearNames.js";
import { useReveal } from "./useReveal.js";

/** The selected curve on the whole line. Pressing a point takes the cursor there. */
export const Investigation = ({
  audio: { situation, voiceOf, run },
  onClose,
}) => {
  const { grid } = useColours();
  const [isLinear] = useLinearNames();
  const voices = [true, isLinear].map((isWritten) => voiceOf({ isWritten }));
  const [title, name] = voices.map((voice) =>
    voice.t("investigationOf", { name: voice.name(situation.curve) }),
  );
  const [shown, named] = voices.map((voice) =>
    situation.outlook
      ? findingsOf(situation, voice)
      : [{ text: voice.t("searching") }],
  );
  const style = [styles.finding, { borderColor: grid }];
  const { lastResponse } = situation;
  const view = useReveal(
    lastResponse?.isListed && lastResponse.isToRead && lastResponse,
  );

  return (
    <View ref={view} collapsable={false}>
      <View style={styles.titleRow}>
        <Heading variant="heading3" aria-label={name} style={styles.grow}>
          {title}
        </Heading>
        <IconButton icon="close" command="controls.close" onPress={onClose} />
      </View>
      {shown.map(({ text, point }, index) =>
        point ? (
          <Touchable
            key={index}
            isSymbolic
            label={named[index].text}
            style={style}
            onPress={() => run("visit", point)}
          >
            <Text colour="brand">{text}</Text>
          </Touchable>
        ) : (
          <Spoken
            key={index}
            role="note"
            label={named[index].text}
            style={style}
          >
            <Text aria-hidden>{text}</Text>
          </Spoken>
        ),
      )}
    </View>
  );
};
