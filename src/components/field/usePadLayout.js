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
  // Six rows fit under the header and the banner, or in two fifths of the height.
  const share = isBeside ? (height - 140) / 6 : height / 15;
  return {
    isBeside,
    keyHeight: clamp(Math.floor(share), TARGET, TALLEST_KEY),
    padWidth: isBeside
      ? clamp(Math.floor(width * 0.45), NARROWEST, WIDEST_BESIDE)
      : Math.min(width, COLUMN_WIDTH),
  };
};
