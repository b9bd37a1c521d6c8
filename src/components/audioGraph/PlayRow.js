import { useLanguage } from "../../language/useLanguage.js";
import { Button, IconButton, Notice, Row, Stack } from "../controls/index.js";
import { styles } from "./AudioGraph.style.js";

/** Play keeps its name and the focus, so Stop is a button of its own. */
export const PlayRow = ({ onPlay, onStop, hasFailed, ...playProps }) => {
  const { t } = useLanguage();
  return (
    <Stack>
      <Row style={styles.playRow}>
        <Button
          {...playProps}
          icon="play"
          command="audio.play"
          style={styles.grow}
          onPress={onPlay}
        />
        <IconButton icon="stop" command="audio.stop" onPress={onStop} />
      </Row>
      {hasFailed && <Notice isSilent>{t("audio.noSound")}</Notice>}
    </Stack>
  );
};
