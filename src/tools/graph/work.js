import isEqual from "lodash.isequal";
import * as v from "valibot";
import { ANGLES } from "../../components/solutions/angles.js";
import { DASHES } from "../../theme.js";
import { isValidSlider } from "./sliders/sliders.js";
import { readWindow, STANDARD_EDGES } from "./window/viewWindow.js";

const FUNCTION_NAMES = [..."fghpqrsuvw"];
const POINT_NAMES = [..."ABCDFGHJKLMNPQRSTUVW"];
const DASH_STYLES = Object.keys(DASHES);

const name = v.pipe(v.string(), v.nonEmpty(), v.maxLength(8));
const finite = v.pipe(v.number(), v.finite());

const namedList = (item) =>
  v.pipe(
    v.array(item),
    v.check((list) => new Set(list.map((it) => it.name)).size === list.length),
  );

export const schema = v.object({
  functions: namedList(
    v.object({
      name: v.picklist(FUNCTION_NAMES),
      expr: v.string(),
      // The letter across, where that is not x and the heading does not name it.
      letter: v.optional(name),
      visible: v.boolean(),
      colour: v.pipe(v.number(), v.integer(), v.minValue(0)),
      dashStyle: v.picklist(DASH_STYLES),
      showD1: v.boolean(),
      showD2: v.boolean(),
    }),
  ),
  sliders: namedList(
    v.pipe(
      v.object({ name, min: finite, max: finite, step: finite, value: finite }),
      v.check(isValidSlider),
    ),
  ),
  points: namedList(
    v.object({ name: v.picklist(POINT_NAMES), x: v.string(), y: v.string() }),
  ),
  edges: v.pipe(
    v.object({
      xMin: v.string(),
      xMax: v.string(),
      yMin: v.string(),
      yMax: v.string(),
    }),
    v.check((edges) => Boolean(readWindow(edges).window)),
  ),
  isWindowSet: v.optional(v.boolean()),
  table: v.object({ start: v.string(), step: v.string() }),
  angle: v.picklist(ANGLES),
});

/** Whether the window may be fitted unasked. Work that does not say counts any but the standard one as set. */
export const isWindowFree = ({ edges, isWindowSet }) =>
  !(isWindowSet ?? !isEqual(edges, STANDARD_EDGES));

/** A blank line under the first name not in `taken`, if one is left. */
export const blankFunction = (taken) => {
  const index = FUNCTION_NAMES.findIndex((each) => !taken.includes(each));
  if (index < 0) return undefined;
  // Colours repeat after as many curves as there are dashes, so shift the dashes.
  const round = Math.floor(index / DASH_STYLES.length);
  return {
    name: FUNCTION_NAMES[index],
    expr: "",
    visible: true,
    colour: index,
    dashStyle: DASH_STYLES[(index + round) % DASH_STYLES.length],
    showD1: false,
    showD2: false,
  };
};

export const blankPoint = (points) => {
  const free = POINT_NAMES.find((each) => !findNamed(points, each));
  return free && { name: free, x: "", y: "" };
};

export const initialWork = {
  functions: [blankFunction([])],
  sliders: [],
  points: [],
  edges: STANDARD_EDGES,
  table: { start: "-2", step: "1" },
  angle: "rad",
};

const findNamed = (list, wanted) => list.find((item) => item.name === wanted);

/** `items` with `item` in the place of its namesake, or else at the end. */
export const withItem = (items, item) =>
  findNamed(items, item.name)
    ? items.map((other) => (other.name === item.name ? item : other))
    : [...items, item];

const NAMES = { functions: FUNCTION_NAMES, points: POINT_NAMES };

/** Puts a deleted item back, under another name if its own was reused. */
export const withRestored = (list, items, item, index) => {
  const free = [item.name, ...NAMES[list]].find(
    (each) => !findNamed(items, each),
  );
  if (!free) return items;
  return [
    ...items.slice(0, index),
    { ...item, name: free },
    ...items.slice(index),
  ];
};
