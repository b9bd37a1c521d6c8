import { max } from "d3-array";
import isEqual from "lodash.isequal";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Text } from "../../../components/controls/index.js";
import { fromNeutral } from "../../../engine/index.js";
import { shorten } from "../../../language/shorten.js";
import { useColours } from "../../../theme.js";
import { keyOf } from "./editTree.js";
import { layOutTree } from "./layOutTree.js";
import { branchName } from "./names.js";
import { FONT_SIZE, styles } from "./Tree.style.js";

const LONGEST_PROBABILITY = 16;

const linesOf = (branches) => branches.map(({ line }) => line).join("");

/** The part of the tree that `paths` run through, with `place` marked. */
export const TreeDrawing = ({ tree, paths, first, total, place }) => {
  const { t, i18n } = useTranslation();
  const { border, brand } = useColours();
  const fontSize = FONT_SIZE * useWindowDimensions().fontScale;
  const [leastWidth, setLeastWidth] = useState(0);
  const textsOf = (branch, index) => ({
    name: branchName(branch, index, t),
    probability: shorten(
      fromNeutral(branch.probability.trim(), i18n.language),
      LONGEST_PROBABILITY,
    ),
  });
  const { start, width, height, branches } = layOutTree({
    paths,
    textsOf,
    fontSize,
    leastWidth,
  });
  const description = t("counting.drawing", {
    starts: tree.branches.length,
    levels: max(paths, (path) => path.place.length),
    from: first + 1,
    to: first + paths.length,
    total,
  });

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={0}
      onLayout={({ nativeEvent }) =>
        setLeastWidth(Math.floor(nativeEvent.layout.width))
      }
    >
      <View accessible role="img" aria-label={description}>
        <View aria-hidden>
          <Svg width={width} height={height}>
            <Path
              d={linesOf(branches)}
              fill="none"
              stroke={border}
              strokeWidth={1.5}
            />
            <Path
              d={linesOf(branches.filter(({ isChosen }) => isChosen))}
              fill="none"
              stroke={brand}
              strokeWidth={3.5}
              strokeLinejoin="round"
            />
            <Circle cx={start.x} cy={start.y} r={5} fill={brand} />
          </Svg>
          {branches.map(
            ({ key, name, nameBox, probability, probabilityBox }, index) => (
              <Labels
                key={index}
                {...{ name, nameBox, probability, probabilityBox }}
                isCurrent={key === keyOf(place)}
              />
            ),
          )}
        </View>
      </View>
    </ScrollView>
  );
};

const Labels = memo(function Labels({
  name,
  nameBox,
  probability,
  probabilityBox,
  isCurrent,
}) {
  const { tint } = useColours();
  const mark = isCurrent && [styles.current, { backgroundColor: tint }];
  return (
    <>
      <Text
        variant="small"
        numberOfLines={1}
        style={[styles.drawn, probabilityBox]}
      >
        {probability}
      </Text>
      <Text
        variant="label"
        numberOfLines={1}
        style={[styles.drawn, nameBox, mark]}
      >
        {name}
      </Text>
    </>
  );
}, isEqual);
