import { View } from "react-native";
import { Spoken, Text } from "../../../components/controls/index.js";
import { Thumbnail } from "../../../components/wireframe/Figure.js";
import { useLanguage } from "../../../language/useLanguage.js";
import {
  sideViewModel,
  topViewModel,
  viewsOf,
  withoutEmptyEnds,
} from "./building.js";
import { styles, VIEW_SIZE } from "./CubeBuilding.style.js";

/** The building from the front, the top and both sides. */
export const Views = ({ heights }) => {
  const { t } = useLanguage();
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
          <Spoken
            key={side}
            role="img"
            label={`${t(`solids.views.${side}`)}: ${spoken}`}
            style={styles.view}
          >
            <Text variant="label">{t(`solids.views.${side}`)}</Text>
            <Thumbnail model={model} width={VIEW_SIZE} height={VIEW_SIZE} />
            <Text variant="strong">{summary}</Text>
          </Spoken>
        ),
      )}
    </View>
  );
};
