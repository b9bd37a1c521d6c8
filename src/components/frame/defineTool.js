import { i18n, LANGUAGES } from "../../language/i18n.js";
import { SHORTCUTS } from "../shortcuts/table.js";

/** Makes a tool's strings and help, under its id, and its keys known to the app. */
export const defineTool = (tool) => {
  for (const language of LANGUAGES)
    i18n.addResourceBundle(language, "translation", {
      [tool.id]: {
        ...tool.strings[language],
        help: tool.help.map((line) => line[language]),
      },
    });
  Object.assign(SHORTCUTS, tool.keys);
  return tool;
};
