import { useWindowDimensions, View } from "react-native";
import {
  Heading,
  Icon,
  Text,
  Touchable,
} from "../../components/controls/index.js";
import { useDock } from "../../components/field/dock.js";
import { ToolFrame } from "../../components/frame/ToolFrame.js";
import { Thumbnail } from "../../components/wireframe/Figure.js";
import { announce } from "../../device/announce";
import { useLanguage } from "../../language/useLanguage.js";
import { useColours } from "../../theme.js";
import { styles, THUMBNAIL_SIZE } from "./Formulas.style.js";
import { FLAT_SHAPES, MODELS, SOLIDS } from "./shapes.js";
import { Sheet } from "./Sheet.js";
import { tool } from "./tool.js";
import { initialWork, schema } from "./work.js";

const LARGE_TEXT = 1.5;

export const Formulas = () => (
  <ToolFrame
    tool={tool}
    schema={schema}
    initialWork={initialWork}
    body={Body}
  />
);

const Body = ({ work, setWork }) => {
  const { t } = useLanguage();
  const { scrollRef } = useDock();
  const show = (shape) => {
    setWork({ shape });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    announce(t(shape ? `formulas.shapes.${shape}` : "formulas.allShapes"));
  };

  if (work.shape)
    return (
      <Sheet
        key={work.shape}
        {...work}
        onNotation={(notation) => setWork({ notation })}
        onClose={() => show(null)}
      />
    );
  return (
    <>
      <ShapeList
        title={t("formulas.flatShapes")}
        shapes={FLAT_SHAPES}
        onPick={show}
      />
      <ShapeList title={t("formulas.solids")} shapes={SOLIDS} onPick={show} />
    </>
  );
};

const outlineOf = ({ body, parts }) => ({
  body,
  parts: parts.filter(({ kind }) => kind === "edge"),
});

const ShapeList = ({ title, shapes, onPick }) => {
  const { t } = useLanguage();
  const { grid } = useColours();
  const hasRoomForPicture = useWindowDimensions().fontScale < LARGE_TEXT;
  return (
    <View>
      <Heading style={styles.title}>{title}</Heading>
      {Object.keys(shapes).map((shape) => (
        <Touchable
          key={shape}
          label={t(`formulas.shapes.${shape}`)}
          onPress={() => onPick(shape)}
          style={[styles.shape, { borderColor: grid }]}
        >
          {hasRoomForPicture && (
            <Thumbnail model={outlineOf(MODELS[shape])} {...THUMBNAIL_SIZE} />
          )}
          <Text style={styles.name}>{t(`formulas.shapes.${shape}`)}</Text>
          <Icon name="chevron-right" colour="muted" />
        </Touchable>
      ))}
    </View>
  );
};
