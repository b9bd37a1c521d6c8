import { sourceTexts } from "../../../test/source.js";
import { translator } from "../../language/i18n.js";
import { SHORTCUTS } from "./table.js";

const COMMANDS = Object.keys(SHORTCUTS);

// The areas and commands whose buttons are on the screen together.
const EVERYWHERE = ["frame", "field", "controls.close", "controls.copy"];
const SCREENS = [
  ["tabs", "tools"],
  ["tabs", "assessment"],
  ["tabs", "settings", "welcome"],
  ["tabs", "saved", "controls"],
  ["calculator"],
  ["graph", "audio", "equations.angle"],
  ["equations"],
  ["statistics", "audio.play", "audio.stop"],
  ["matrices"],
  ["solids", "wireframe"],
  ["economics", "audio"],
  ["counting"],
  ["algebra", "equations"],
  ["formulas", "wireframe"],
];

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

test.each(SCREENS.map((areas) => [areas]))(
  "no key does two things in %s",
  (areas) => {
    const keys = COMMANDS.filter((command) =>
      [...EVERYWHERE, ...areas].some((area) =>
        `${command}.`.startsWith(`${area}.`),
      ),
    ).flatMap((command) => SHORTCUTS[command]);
    // Escape closes the key pad, or else stops the sound.
    const repeated = keys.filter(
      (key, i) => key !== "Escape" && keys.indexOf(key) < i,
    );
    expect(repeated).toEqual([]);
  },
);
