import { useWindowDimensions } from "react-native";
import { COLUMN_WIDTH, TARGET } from "../../theme.js";

const NARROWEST = 7 * TARGET + 8;
const WIDEST_BESIDE = 440;
const TALLEST_KEY = 58;

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

/** Where a key pad goes on this screen, and how large its keys can be. */
export const usePadLayout = () => {
  const { width, height } = useWindowDimensions();
  const isBeside = width > height && width >= 2 * NARROWEST - TARGET * 2;

  return {
    isBeside,
    // Beside the work, keys share the height; below it, six rows take two fifths.
    rowStyle: isBeside
      ? { flex: 1, minHeight: TARGET, maxHeight: TALLEST_KEY }
      : { height: clamp(Math.floor(height / 15), TARGET, TALLEST_KEY) },
    padWidth: isBeside
      ? clamp(Math.floor(width * 0.45), NARROWEST, WIDEST_BESIDE)
      : Math.min(width, COLUMN_WIDTH),
  };
};
