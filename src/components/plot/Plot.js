import { useState } from "react";
import { Spoken } from "../controls/index.js";
import { styles } from "./Plot.style.js";
import { Drawing } from "./Drawing.js";

/**
 * Axes with curves and marks, `height` high or else filling its parent.
 *
 * - `axes`: "origin", or "edges" for a chart with its labels in the margin.
 * - `xTicks`, `yTicks`: false, "whole", "pi" or a list; round numbers by default.
 * - `curves`: `{ at, from, to, through, breaks }` for y = at(x), or
 *   `{ points: [{ x, y }] }` for straight lines, or several such `lines`; with
 *   `colour`, `dash`, `isThin`.
 *   A `testID` other than "curve" tells a helping line from a curve.
 * - `dots`: `{ points, colour }`, many plain dots at once.
 * - `marks`: `{ x, y, colour, isOpen, label }`; `isRinged` keeps the label further off.
 * - `draggedFrom`: the window where a drag began. The tick labels then have no
 *   halos, which cost frames.
 * - `children`: `({ toX, toY, left, right, top, bottom }) => svg`, drawn
 *   between the grid and the curves.
 */
export const Plot = ({ label, height, onSize, viewProps, ...drawing }) => {
  const [size, setSize] = useState();
  const measure = ({ nativeEvent: { layout } }) => {
    setSize(layout);
    onSize?.(layout);
  };
  return (
    <Spoken
      role="img"
      label={label}
      onLayout={measure}
      style={[styles.plot, height ? { height } : styles.filling]}
      {...viewProps}
    >
      {size?.width > 0 && size.height > 0 && (
        <Drawing {...drawing} width={size.width} height={size.height} />
      )}
    </Spoken>
  );
};
