import * as v from "valibot";
import { SHAPES } from "./shapes.js";

export const NOTATIONS = ["inLetters", "inWords"];

export const schema = v.object({
  shape: v.nullable(v.picklist(Object.keys(SHAPES))),
  notation: v.picklist(NOTATIONS),
});

export const initialWork = { shape: null, notation: "inLetters" };
