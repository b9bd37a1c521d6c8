import { evaluate, toText } from "../../../engine/index.js";

export const exact = (input) => evaluate(String(input), { angle: "rad" }).exact;

export const shown = (expr) => toText(expr, { language: "en", angle: "rad" });
