import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useLanguage } from "../../../language/useLanguage.js";
import { TARGET } from "../../../theme.js";
import { enlarged } from "../../maths/boxes.js";
import { caretOf, scrollFor, stopNear } from "./geometry.js";
import { lineOutline } from "./lineOutline.js";
import { moveTo } from "./moving.js";
import { labelOfPlace } from "./places.js";
import { setLine } from "./setLine.js";
import { stopAt } from "./stops.js";

const MARGIN = { x: 9, y: 7 };
// A taller line shrinks and then scrolls, so that the key pad and the result keep their room.
const MOST_OF_SCREEN = 0.26;
const SMALLEST_SCALE = 0.7;

/**
 * How `line` is shown in a field that is `width` wide: the `drawing`, where its
 * `origin` lies in the field, the field's `height` and the caret's `stop`.
 * Nothing if there is no text, or it is shown flat.
 */
export const useTypesetLine = ({ line, field, size, width, hasCaret }) => {
  const { t, language } = useLanguage();
  const { fontScale, height: screenHeight } = useWindowDimensions();
  const { isFlat, isFormula } = field;
  const outline = useMemo(
    () => (isFlat ? undefined : lineOutline(line.text, isFormula)),
    [line.text, isFlat, isFormula],
  );
  const fullSize = enlarged(size, fontScale);
  const tallest = Math.max(screenHeight * MOST_OF_SCREEN, 3 * fullSize);
  const drawing = useMemo(() => {
    if (!outline?.items.length) return undefined;
    const labelOf = (name) => labelOfPlace(name, t);
    const setAt = (scale) =>
      setLine(outline, { language, labelOf, size: fullSize * scale });
    const whole = setAt(1);
    return whole.height > tallest
      ? setAt(Math.max(tallest / whole.height, SMALLEST_SCALE))
      : whole;
  }, [outline, language, fullSize, tallest, t]);
  if (!drawing) return undefined;

  const stop = hasCaret ? stopAt(outline, line) : undefined;
  const caret = stop ? caretOf(drawing, stop) : { x: 0, y: 0 };
  const room = Math.min(drawing.height, tallest);
  const height = Math.max(TARGET, Math.ceil(room + 2 * MARGIN.y));
  const origin = {
    x: MARGIN.x - scrollFor(caret.x, drawing.width, width - 2 * MARGIN.x),
    y: (height - room) / 2 - scrollFor(caret.y, drawing.height, room),
  };
  const lineAfterTap = ({ x, y }) => {
    const point = { x: x - origin.x, y: y - origin.y };
    return moveTo(
      line,
      { outline, isFormula },
      stopNear(drawing, outline, point),
    ).line;
  };

  return { drawing, origin, width, height, stop, lineAfterTap };
};
