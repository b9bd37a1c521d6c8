import { useWindowDimensions } from "react-native";
import { fromNeutral } from "../../engine/index.js";
import { shorten } from "../../language/shorten.js";
import { useLanguage } from "../../language/useLanguage.js";
import { usePreference } from "../../state/settings.js";
import { useColours } from "../../theme.js";
import { Text, Touchable } from "../controls/index.js";
import { enlarged } from "../maths/boxes.js";
import { Svg } from "../maths/elements";
import { speakKeys } from "./keys.js";
import { COMPACT_SIZE, styles } from "./MathField.style.js";
import { drawMark } from "./textbook/drawMark.js";
import { lineOutline } from "./textbook/lineOutline.js";
import { setLine } from "./textbook/setLine.js";

const LONGEST_TEXT = 60;
// A drawing cannot wrap. This much of the screen's short side also fits beside the key pad.
const MOST_OF_SCREEN = 0.7;

/** `text` as the field would draw it, unless that is flat or too wide. */
const useDrawing = (text, isFormula) => {
  const { language } = useLanguage();
  const { width, height, fontScale } = useWindowDimensions();
  const [prefersFlat] = usePreference("flatInput", false);
  const outline = !prefersFlat && lineOutline(text, isFormula);
  if (!outline) return undefined;
  const size = enlarged(COMPACT_SIZE, fontScale);
  const drawing = setLine(outline, { language, size, labelOf: () => "" });
  const room = MOST_OF_SCREEN * Math.min(width, height);
  return drawing.width <= room ? drawing : undefined;
};

/** The button for one way to read a line. A long one is shown `from` that character. */
export const Reading = ({ reading, from, isFormula, onPress }) => {
  const { t, language } = useLanguage();
  const colours = useColours();
  const drawing = useDrawing(reading, isFormula);
  const part = shorten((from ? "…" : "") + reading.slice(from), LONGEST_TEXT);

  return (
    <Touchable
      isSymbolic
      label={t("field.readAs", { reading: speakKeys(part, t) })}
      style={[
        styles.reading,
        { borderColor: colours.brand, backgroundColor: colours.tint },
      ]}
      onPress={onPress}
    >
      {drawing ? (
        <Svg width={drawing.width} height={drawing.height} pointerEvents="none">
          {drawing.marks.map((mark, i) => drawMark(mark, colours, i))}
        </Svg>
      ) : (
        <Text>{fromNeutral(part, language).replaceAll("-", "−")}</Text>
      )}
    </Touchable>
  );
};
