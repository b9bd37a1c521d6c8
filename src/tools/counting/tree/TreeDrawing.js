import { groups, max } from "d3-array";
import { memo, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Spoken, Text } from "../../../components/controls/index.js";
import { fromNeutral } from "../../../engine/index.js";
import { shorten } from "../../../language/shorten.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { useColours } from "../../../theme.js";
import { keyOf } from "./editTree.js";
import { layOutTree } from "./layOutTree.js";
import { branchName } from "./names.js";
import { FONT_SIZE, styles } from "./Tree.style.js";

const LONGEST_PROBABILITY = 16;

const linesOf = (branches) => branches.map(({ line }) => line).join("");

/** The part of the tree that `paths` run through, with `place` marked. */
export const TreeDrawing = ({ tree, paths, first, total, place }) => {
  const { t, language } = useLanguage();
  const { border, brand } = useColours();
  const fontSize = FONT_SIZE * useWindowDimensions().fontScale;
  const [leastWidth, setLeastWidth] = useState(0);
  const textsOf = (branch, index) => ({
    name: branchName(branch, index, t),
    probability: shorten(
      fromNeutral(branch.probability.trim(), language),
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
      <Spoken role="img" label={description}>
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
          {groups(branches, ({ level }) => level).map(([level, column]) => (
            <Level key={level} branches={column} current={keyOf(place)} />
          ))}
        </View>
      </Spoken>
    </ScrollView>
  );
};

const columnOf = ({ left, width }) => [styles.column, { left, width }];

/** Its texts stand in two columns, so that they stay put when a column moves. */
const Level = ({ branches, current }) => (
  <>
    <View style={columnOf(branches[0].probabilityBox)}>
      {branches.map(({ probability, probabilityBox }, index) => (
        <Label
          key={index}
          variant="small"
          text={probability}
          top={probabilityBox.top}
        />
      ))}
    </View>
    <View style={columnOf(branches[0].nameBox)}>
      {branches.map(({ key, name, nameBox }, index) => (
        <Label
          key={index}
          variant="label"
          text={name}
          top={nameBox.top}
          isCurrent={key === current}
        />
      ))}
    </View>
  </>
);

const Label = memo(function Label({ variant, text, top, isCurrent }) {
  const { tint } = useColours();
  const mark = isCurrent && [styles.current, { backgroundColor: tint }];
  return (
    <Text
      variant={variant}
      numberOfLines={1}
      style={[styles.drawn, { top }, mark]}
    >
      {text}
    </Text>
  );
});
