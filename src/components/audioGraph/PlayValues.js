import { useMemo } from "react";
import { LEAD_IN_MS } from "../../audio/plan.js";
import { planValues } from "../../audio/planValues.js";
import { usePlayer, useSeconds } from "../../audio/usePlayer.js";
import { useLanguage } from "../../language/useLanguage.js";
import { Button, IconButton, Notice, Row, Stack } from "../controls/index.js";
import { styles } from "./AudioGraph.style.js";

/**
 * Plays `values` from left to right, then speaks `summary`. `positions` places
 * the notes in time and `range` is the `{ min, max }` that spans the band.
 */
export const PlayValues = ({ values, positions, range, summary, label }) => {
  const { t } = useLanguage();
  const [seconds] = useSeconds();
  const subject = useMemo(() => `${values} ${positions}`, [values, positions]);
  const { play, stop, hasFailed } = usePlayer(subject);

  const playAll = () =>
    play({
      plan: planValues({ values, positions, range, seconds }),
      leadIn: LEAD_IN_MS,
      speech: summary,
    });

  return (
    <Stack>
      <Row style={styles.playRow}>
        <Button
          command="audio.play"
          icon="play"
          label={label ?? t("audio.playValues")}
          disabled={values.length === 0}
          style={styles.play}
          onPress={playAll}
        />
        <IconButton command="audio.stop" icon="stop" onPress={stop} />
      </Row>
      {hasFailed && <Notice isSilent>{t("audio.noSound")}</Notice>}
    </Stack>
  );
};
