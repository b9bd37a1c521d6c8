import { algebra } from "./keys/algebra.js";
import { assessment } from "./keys/assessment.js";
import { audio } from "./keys/audio.js";
import { calculator } from "./keys/calculator.js";
import { counting } from "./keys/counting.js";
import { economics } from "./keys/economics.js";
import { equations } from "./keys/equations.js";
import { field } from "./keys/field.js";
import { formulas } from "./keys/formulas.js";
import { frame } from "./keys/frame.js";
import { graph } from "./keys/graph.js";
import { matrices } from "./keys/matrices.js";
import { saved } from "./keys/saved.js";
import { settings } from "./keys/settings.js";
import { solids } from "./keys/solids.js";
import { statistics } from "./keys/statistics.js";
import { wireframe } from "./keys/wireframe.js";

/**
 * Every command's keys; a command is also the string key of its name. A key
 * works alone outside a field, and with Alt inside one. A capital is with Shift.
 */
export const SHORTCUTS = {
  ...frame,
  ...field,
  ...settings,
  ...saved,
  ...assessment,
  ...wireframe,
  ...calculator,
  ...graph,
  ...audio,
  ...equations,
  ...algebra,
  ...statistics,
  ...matrices,
  ...solids,
  ...formulas,
  ...economics,
  ...counting,
};
