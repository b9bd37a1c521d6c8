import { useMemo } from "react";
import { LEAD_IN_MS } from "../../audio/plan.js";
import { planValues } from "../../audio/planValues.js";
import { usePlayer, useSeconds } from "../../audio/usePlayer.js";
import { useLanguage } from "../../language/useLanguage.js";
import { PlayRow } from "./PlayRow.js";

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
    <PlayRow
      label={label ?? t("audio.playValues")}
      disabled={values.length === 0}
      hasFailed={hasFailed}
      onPlay={playAll}
      onStop={stop}
    />
  );
};
