import { useWindowDimensions } from "react-native";
import { clamp } from "../../clamp.js";
import { COLUMN_WIDTH, TARGET } from "../../theme.js";

const NARROWEST = 7 * TARGET + 8;
const WIDEST_BESIDE = 440;
const NARROWEST_WORK = 228;
const TALLEST_KEY = 58;

/** Where a key pad goes on this screen, and how large its keys can be. */
export const usePadLayout = (isInline) => {
  const { width, height } = useWindowDimensions();
  const isBeside =
    !isInline && width > height && width >= NARROWEST + NARROWEST_WORK;

  if (isBeside)
    return {
      isBeside,
      padStyle: {
        width: clamp(Math.floor(width * 0.45), NARROWEST, WIDEST_BESIDE),
        paddingVertical: 0,
      },
      rowStyle: { flexGrow: 1, height: TARGET, maxHeight: TALLEST_KEY },
    };
  return {
    isBeside,
    padStyle: { width: "100%", maxWidth: COLUMN_WIDTH },
    // Six rows take two fifths of the screen.
    rowStyle: { height: clamp(Math.floor(height / 15), TARGET, TALLEST_KEY) },
  };
};
