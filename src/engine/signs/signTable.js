import * as Point from "../points/point.js";
import { signedFactorsOf } from "./factors.js";
import { rationalTable } from "./polynomials.js";
import { extend, uniform } from "./spans.js";
import {
  factorTable,
  signAtPoint,
  steadyTable,
  withPart,
} from "./spanTable.js";

const MAX_CELLS = 1500;
const MAX_LEVEL = 48;
const MAX_DEPTH = 8;
const LEVELS_PER_DERIVATIVE = 3;
const MANY_ZEROS = 200;
// Once a search is too detailed to be complete, more zeros tell little.
const FEW_ZEROS = 20;
const STEPS_PER_TABLE = 300_000;
// Far from round, because zeros tend to lie at round numbers.
const CUTS = [0.4721359549995794, 0.5857864376269049, 0.3678794411714423];

/** Two halves that meet where the factor is not zero, if there is such a point. */
const halve = (factor, cell) => {
  for (const share of CUTS) {
    const cut = Point.inside(cell, share);
    const sign = signAtPoint(factor, cut);
    if (sign)
      return [
        { ...cell, to: cut },
        { from: cut, to: cell.to, startSign: sign },
      ];
  }
  return undefined;
};

/** The cell with its table, or else its halves. */
function* settle(factor, cell, level, search) {
  const tableTo = (depth) =>
    search.step(() => factorTable(factor, cell, depth));
  const depth = 1 + Math.floor(level / LEVELS_PER_DERIVATIVE);
  const table = yield* tableTo(Math.min(depth, MAX_DEPTH));
  if (table) return [{ ...cell, table }];
  const halves = yield* search.step(() => halve(factor, cell));
  return (
    halves ?? [{ ...cell, table: (yield* tableTo(MAX_DEPTH)) ?? uniform(cell) }]
  );
}

const countSignChanges = (cells) =>
  cells.filter((cell, i) => cell.startSign * cells[i - 1]?.startSign < 0)
    .length;

/** Halves every unsettled cell in turn, so that one hard spot costs the rest nothing. */
function* subdivide(factor, { from, to }, search) {
  const limit = Math.min(search.spent + STEPS_PER_TABLE, search.limit);
  let cells = [{ from, to }];
  let tried = 0;
  let zeros = 0;
  const enough = search.isTooDetailed ? FEW_ZEROS : MANY_ZEROS;
  const mayGoOn = () =>
    tried < MAX_CELLS && zeros <= enough && search.spent < limit;
  const isOpen = () => cells.some((cell) => !cell.table);

  for (let level = 0; level <= MAX_LEVEL && isOpen() && mayGoOn(); level++) {
    const next = [];
    for (const cell of cells) {
      if (cell.table || !mayGoOn()) {
        next.push(cell);
        continue;
      }
      tried++;
      const parts = yield* settle(factor, cell, level, search);
      if (parts[0].table) zeros += parts[0].table.length - 1;
      next.push(...parts);
    }
    cells = next;
  }

  const table = [];
  for (const cell of cells) extend(table, cell.table ?? uniform(cell));
  if (
    isOpen() &&
    Math.max(zeros, table.length, countSignChanges(cells)) > MANY_ZEROS
  )
    search.isTooDetailed = true;
  return table;
}

/** The table of a formula on a span where it is smooth. */
export function* signTable(formula, span, search) {
  const plain = yield* search.step(() => rationalTable(formula, span, search));
  if (plain) return plain;
  const factors = yield* search.step(() => signedFactorsOf(formula, search));
  let table = uniform(span, factors?.sign);
  for (const part of factors?.parts ?? []) {
    const partTable = part.mayVanish
      ? yield* subdivide(part.factor, span, search)
      : yield* search.step(() => steadyTable(part.factor, span));
    table =
      partTable && (yield* search.step(() => withPart(table, part, partTable)));
    if (!table) return uniform(span);
  }
  return table;
}
