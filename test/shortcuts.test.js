import { readFileSync } from "node:fs";
import { TOOL_IDS } from "../src/catalogue.js";
import { SHORTCUTS } from "../src/components/shortcuts/table.js";
import { translator } from "../src/language/i18n.js";
import { EVERY_TOOL } from "./everyTool.js";
import { importedBy, sourceTexts } from "./source.js";

const COMMANDS = Object.keys(SHORTCUTS);
const SHARED_COMMANDS = COMMANDS.filter((command) =>
  EVERY_TOOL.every(({ keys }) => !keys[command]),
);

// The areas and commands whose buttons are on the screen together.
const EVERYWHERE = ["frame", "field", "controls.close", "controls.copy"];
const TABS = [
  ["tools"],
  ["assessment"],
  ["settings", "welcome"],
  ["saved", "controls"],
];
// A tool names these without showing them, or shows them in a dialog alone.
const NOT_IN_A_TOOL = [
  "tools",
  "tabs",
  "saved",
  "assessment",
  "controls.cancel",
];

const isIn = (areas, command) =>
  areas.some((area) => `${command}.`.startsWith(`${area}.`));

/** A tool's own commands, and those that its code names, whole or by a template. */
const commandsOf = (toolId) => {
  const screen = toolId[0].toUpperCase() + toolId.slice(1);
  const code = importedBy(`src/tools/${toolId}/${screen}.js`)
    .filter((path) => !path.includes("shortcuts/keys"))
    .map((path) => readFileSync(path, "utf8"))
    .join();
  const isNamed = (command) =>
    code.includes(`"${command.replace(/\.less$/, "")}"`) ||
    code.includes(`\`${command.replace(/\w+$/, "")}\${`);
  const { keys } = EVERY_TOOL.find(({ id }) => id === toolId);
  const shared = SHARED_COMMANDS.filter(
    (command) =>
      isIn(EVERYWHERE, command) ||
      (isNamed(command) && !isIn(NOT_IN_A_TOOL, command)),
  );
  return [...Object.keys(keys), ...shared];
};

// Escape closes the key pad, or else stops the sound.
const clashesOf = (commands) =>
  [...new Set(commands.flatMap((command) => SHORTCUTS[command]))]
    .filter((key) => key !== "Escape")
    .map((key) => commands.filter((each) => SHORTCUTS[each].includes(key)))
    .filter((sharing) => sharing.length > 1);

test("every command in the code has a key", () => {
  const used = sourceTexts().flatMap((text) =>
    [
      ...text.matchAll(/(?:command=|command: |useCommand\()"(\w+\.[\w.]+)"/g),
    ].map(([, command]) => command),
  );
  expect(used.length).toBeGreaterThan(40);
  expect(used.filter((command) => !SHORTCUTS[command])).toEqual([]);
});

test("every command in the table has a name", () => {
  const t = translator("en");
  const named = COMMANDS.map((command) => command.replace(/\.less$/, ""));
  expect(named.filter((command) => t(command) === command)).toEqual([]);
});

test.each(TABS.map((areas) => [areas]))(
  "no key does two things in %s",
  (areas) => {
    const shown = [...EVERYWHERE, "tabs", ...areas];
    expect(clashesOf(COMMANDS.filter((each) => isIn(shown, each)))).toEqual([]);
  },
);

test.each(TOOL_IDS)("no key does two things in %s", (toolId) =>
  expect(clashesOf(commandsOf(toolId))).toEqual([]),
);

test("a tool's commands include those of the shared parts that it draws", () => {
  expect(commandsOf("graph")).toContain("audio.describe");
  expect(commandsOf("matrices")).not.toContain("audio.describe");
});
