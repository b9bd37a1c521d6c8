import * as v from "valibot";
import { MAX_HEIGHT, SIZE } from "./building/building.js";
import { NETS } from "./nets/nets.js";

export const TOPICS = ["building", "section", "net", "revolution"];

const listOf = (count, item) => v.pipe(v.array(item), v.length(count));

const texts = (...names) =>
  v.object(Object.fromEntries(names.map((name) => [name, v.string()])));

const height = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAX_HEIGHT),
);

export const schema = v.object({
  topic: v.picklist(TOPICS),
  heights: listOf(SIZE, listOf(SIZE, height)),
  size: listOf(3, v.string()),
  points: listOf(3, listOf(3, v.string())),
  solid: v.picklist(Object.keys(NETS)),
  lengths: texts("a", "b", "c", "h", "r"),
  revolution: texts("formula", "from", "to"),
});

export const initialWork = {
  topic: "building",
  heights: [
    [0, 0, 0, 0, 0],
    [0, 3, 1, 2, 0],
    [0, 2, 1, 1, 0],
    [0, 1, 0, 0, 0],
    [0, 0, 0, 0, 0],
  ],
  size: ["4", "4", "4"],
  points: [
    ["4", "2", "0"],
    ["2", "4", "0"],
    ["0", "4", "2"],
  ],
  solid: "cube",
  lengths: { a: "5", b: "4", c: "3", h: "4", r: "3" },
  revolution: { formula: "√(x)", from: "0", to: "4" },
};
