import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Choice,
  Heading,
  IconButton,
  Row,
  Stack,
  Text,
  Touchable,
  useNotify,
} from "../../../components/controls/index.js";
import { Figure, Wireframe } from "../../../components/wireframe/Wireframe.js";
import { announce } from "../../../device/announce";
import { useColours } from "../../../theme.js";
import {
  buildingModel,
  countCubes,
  EMPTY_PLAN,
  MAX_HEIGHT,
  sideViewModel,
  topViewModel,
  viewsOf,
  withHeight,
  withoutEmptyEnds,
} from "./building.js";
import { styles, VIEW_SIZE } from "./CubeBuilding.style.js";

const STEPS = { add: 1, remove: -1 };

export const CubeBuilding = ({ heights, setWork }) => {
  const { t } = useTranslation();
  const notify = useNotify();
  const [action, setAction] = useState("add");
  const count = countCubes(heights);

  const clear = () => {
    setWork({ heights: EMPTY_PLAN });
    setAction("add");
    notify(t("solids.cleared"), { undo: () => setWork({ heights }) });
  };

  return (
    <>
      <Stack>
        <Row>
          <Choice
            hideLabel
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
      </Stack>
      <Wireframe
        model={buildingModel(heights, t("solids.front"))}
        height={240}
        label={t("solids.buildingDrawing", {
          cubes: t("solids.cubes", { count }),
          highest: Math.max(...heights.flat()),
        })}
      />
      <Heading>{t("solids.cubes", { count })}</Heading>
      {count > 0 && <Views heights={heights} />}
    </>
  );
};

const Plan = ({ heights, ...editing }) => {
  const { t } = useTranslation();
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
  const { t } = useTranslation();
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

const Views = ({ heights }) => {
  const { t } = useTranslation();
  const covered = heights.map((stacks) =>
    stacks.flatMap((height, column) => (height > 0 ? [column + 1] : [])),
  );
  const squares = t("solids.squares", { count: covered.flat().length });
  const rows = covered.flatMap((columns, row) =>
    columns.length > 0
      ? [t("solids.topRow", { row: row + 1, columns: columns.join(", ") })]
      : [],
  );
  const sideViews = Object.entries(viewsOf(heights)).map(([side, columns]) => {
    const summary = withoutEmptyEnds(columns).join(", ");
    return {
      side,
      summary,
      model: sideViewModel(columns),
      spoken: t("solids.heights", { heights: summary }),
    };
  });
  const topView = {
    side: "top",
    summary: squares,
    model: topViewModel(heights),
    spoken: [squares, ...rows].join(". "),
  };

  return (
    <View style={styles.views}>
      {[sideViews[0], topView, ...sideViews.slice(1)].map(
        ({ side, summary, model, spoken }) => (
          <View
            key={side}
            accessible
            role="img"
            aria-label={`${t(`solids.views.${side}`)}: ${spoken}`}
            style={styles.view}
          >
            <Text variant="label">{t(`solids.views.${side}`)}</Text>
            <View style={styles.viewFigure}>
              <Figure model={model} height={VIEW_SIZE} margin={2} />
            </View>
            <Text variant="strong">{summary}</Text>
          </View>
        ),
      )}
    </View>
  );
};
