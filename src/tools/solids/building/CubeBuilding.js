import { memo, useState } from "react";
import { View } from "react-native";
import {
  Choice,
  Heading,
  IconButton,
  Row,
  Text,
  Touchable,
  useNotify,
} from "../../../components/controls/index.js";
import { useUndoPoints } from "../../../components/frame/undoPoints.js";
import { SideBySide } from "../../../components/wireframe/SideBySide.js";
import { Wireframe } from "../../../components/wireframe/Wireframe.js";
import { announce } from "../../../device/announce";
import { useLanguage } from "../../../language/useLanguage.js";
import { useColours } from "../../../theme.js";
import {
  buildingModel,
  countCubes,
  EMPTY_PLAN,
  MAX_HEIGHT,
  withHeight,
} from "./building.js";
import { styles } from "./CubeBuilding.style.js";
import { Views } from "./Views.js";

const STEPS = { add: 1, remove: -1 };

export const CubeBuilding = ({ heights, setWork }) => {
  const { t } = useLanguage();
  const markUndoPoint = useUndoPoints();
  const [action, setAction] = useState("add");
  const count = countCubes(heights);

  const clear = () => {
    const offerUndo = markUndoPoint();
    setWork({ heights: EMPTY_PLAN });
    setAction("add");
    offerUndo(t("solids.cleared"));
  };

  return (
    <>
      <SideBySide>
        <>
          <Row>
            <Choice
              hideLabel
              command="solids.tapAction"
              label={t("solids.tapAction")}
              value={action}
              options={Object.keys(STEPS).map((value) => ({
                value,
                label: t(`solids.${value}`),
              }))}
              onChange={setAction}
              style={styles.actions}
            />
            <IconButton
              command="solids.clear"
              icon="delete-outline"
              disabled={count === 0}
              onPress={clear}
            />
          </Row>
          <Plan heights={heights} step={STEPS[action]} setWork={setWork} />
        </>
        <Wireframe
          model={buildingModel(heights, {
            front: t("solids.front"),
            back: t("solids.back"),
          })}
          height={240}
          label={t("solids.buildingDrawing", {
            cubes: t("solids.cubes", { count }),
            highest: Math.max(...heights.flat()),
          })}
        />
      </SideBySide>
      <Heading>{t("solids.cubes", { count })}</Heading>
      {count > 0 && <Views heights={heights} />}
    </>
  );
};

const Plan = ({ heights, ...editing }) => {
  const { t } = useLanguage();
  const { brand } = useColours();
  return (
    <View role="group" aria-label={t("solids.plan")} style={styles.plan}>
      {heights.map((stacks, row) => (
        <View key={row} style={styles.planRow}>
          {stacks.map((height, column) => (
            <Square
              key={column}
              row={row}
              column={column}
              height={height}
              {...editing}
            />
          ))}
        </View>
      ))}
      <Text
        aria-hidden
        variant="small"
        style={[styles.front, { borderColor: brand }]}
      >
        {t("solids.front")}
      </Text>
    </View>
  );
};

const Square = memo(function Square({ row, column, height, step, setWork }) {
  const { t } = useLanguage();
  const { border, tint } = useColours();
  const notify = useNotify();
  const change = () => {
    const next = height + step;
    if (next < 0) return notify(t("solids.nothingToRemove"));
    if (next > MAX_HEIGHT)
      return notify(t("solids.highestStack", { highest: MAX_HEIGHT }));
    setWork(({ heights }) => ({
      heights: withHeight(heights, { row, column, height: next }),
    }));
    announce(t("solids.cubes", { count: next }));
  };
  return (
    <Touchable
      label={t("solids.stack", {
        row: row + 1,
        column: column + 1,
        cubes: t("solids.cubes", { count: height }),
      })}
      onPress={change}
      style={[
        styles.square,
        { borderColor: border },
        height > 0 && { backgroundColor: tint },
      ]}
    >
      <Text style={styles.height}>{height || ""}</Text>
    </Touchable>
  );
});
