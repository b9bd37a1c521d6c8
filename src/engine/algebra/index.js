export {
  addRowMultiple,
  determinantOf,
  inverseOf,
  scaleRow,
  swapRows,
} from "./elimination.js";
