import { defineTool } from "../../components/frame/defineTool.js";
import { en } from "./en.js";
import { help } from "./help.js";
import { keys } from "./keys.js";
import { nl } from "./nl.js";

export const tool = defineTool({
  id: "counting",
  strings: { en, nl },
  help,
  keys,
});
