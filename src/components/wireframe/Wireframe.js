import { memo, useState } from "react";
import { View } from "react-native";
import { announce } from "../../device/announce";
import { useLanguage } from "../../language/useLanguage.js";
import { IconButton } from "../controls/index.js";
import { Figure } from "./Figure.js";
import { MAX_TILT, START_VIEW, TILT_STEP, TURN_STEP } from "./view.js";
import { styles } from "./Wireframe.style.js";

/** A solid with buttons to rotate it, or a flat figure. `label` describes it. */
export const Wireframe = ({ model, ...options }) => {
  const [start] = useState({ ...START_VIEW, ...model.view });
  const [view, setView] = useState(start);
  return (
    <View>
      <Figure model={model} view={view} {...options} />
      {model.body && (
        <RotationButtons
          view={view}
          start={start}
          lowestTilt={model.lowestTilt}
          onChange={setView}
        />
      )}
    </View>
  );
};

const RotationButtons = memo(function RotationButtons({
  view,
  start,
  lowestTilt = -MAX_TILT,
  onChange,
}) {
  const { t } = useLanguage();
  const show = (next) => {
    onChange(next);
    announce(
      t(next.tilt < 0 ? "wireframe.fromBelow" : "wireframe.fromAbove", {
        turn: next.turn,
        tilt: Math.abs(next.tilt),
      }),
    );
  };
  const turn = (step) => () =>
    show({ ...view, turn: (view.turn + step + 360) % 360 });
  const tilt = (step) => () =>
    show({
      ...view,
      tilt: Math.max(lowestTilt, Math.min(MAX_TILT, view.tilt + step)),
    });
  return (
    <View style={styles.buttons}>
      <IconButton
        command="wireframe.turnLeft"
        icon="arrow-left"
        onPress={turn(TURN_STEP)}
      />
      <IconButton
        command="wireframe.turnRight"
        icon="arrow-right"
        onPress={turn(-TURN_STEP)}
      />
      <IconButton
        command="wireframe.tiltUp"
        icon="arrow-up"
        onPress={tilt(-TILT_STEP)}
      />
      <IconButton
        command="wireframe.tiltDown"
        icon="arrow-down"
        onPress={tilt(TILT_STEP)}
      />
      <IconButton
        command="wireframe.reset"
        icon="restore"
        onPress={() => show(start)}
      />
    </View>
  );
});
