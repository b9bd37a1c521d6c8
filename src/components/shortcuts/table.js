import { TOOLS } from "../../catalogue.js";
import { assessment } from "./keys/assessment.js";
import { audio } from "./keys/audio.js";
import { field } from "./keys/field.js";
import { frame } from "./keys/frame.js";
import { maths } from "./keys/maths.js";
import { saved } from "./keys/saved.js";
import { settings } from "./keys/settings.js";
import { wireframe } from "./keys/wireframe.js";

/**
 * Every command's keys; a command is also the string key of its name. A key
 * works alone outside a field, and with Alt inside one. A capital is with Shift.
 * A tool adds its own when it loads.
 */
export const SHORTCUTS = {
  ...frame,
  ...Object.fromEntries(
    TOOLS.map(({ id, shortcut }) => [`tools.${id}`, [shortcut]]),
  ),
  ...field,
  ...maths,
  ...settings,
  ...saved,
  ...assessment,
  ...wireframe,
  ...audio,
};
