import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { findChromium, startServer } from "../support/app.mjs";
import { startDesktop } from "./desktop.mjs";

const PATIENCE_MS = 40_000;
const POLL_MS = 100;
const MOST_TABS = 40;
const SPEECH = /Speaking '<speak>(.*)<\/speak>|Interrupting presentation/g;
// Orca buffers its log unless told otherwise.
const UNBUFFER =
  "import orca.debug; orca.debug.debugFile.reconfigure(line_buffering=True)";

// An interruption shows as |.
const speechIn = (log) =>
  [...log.matchAll(SPEECH)]
    .map(([, words = "|"]) => words.replace(/<.*?>/g, "").trim())
    .join(" ");

/**
 * Opens the built app, never used before, in Chromium under Orca at its default
 * settings. Keys are named as xdotool does, and speech is read from Orca's log.
 */
export const openUnderOrca = async (context) => {
  const desktop = await startDesktop();
  context.after(desktop.stop);
  const server = await startServer();
  context.after(() => server.close().closeAllConnections());

  const log = join(desktop.home, "orca.log");
  const logged = () => (existsSync(log) ? readFileSync(log, "utf8") : "");
  let lastKeyAt = 0;
  const sinceKey = () => logged().slice(lastKeyAt);
  const said = () => speechIn(sinceKey());

  const waitFor = async (read, patterns) => {
    const deadline = Date.now() + PATIENCE_MS;
    while (!patterns.every((pattern) => pattern.test(read()))) {
      if (Date.now() > deadline)
        assert.fail(
          `No ${patterns.join(" and ")} at the end of: ${speechIn(logged()).slice(-900)}`,
        );
      await setTimeout(POLL_MS);
    }
    return read();
  };
  /** Waits until Orca has said all of `patterns` since the last key. */
  const hear = (...patterns) => waitFor(said, patterns);

  /** Presses a key, and waits until Orca has said all of `patterns`. */
  const press = async (key, ...patterns) => {
    lastKeyAt = logged().length;
    // A person lets go of Alt last; xdotool's own "alt+b" does so first.
    const [name, ...held] = key.split("+").reverse();
    const all = (step) => held.flatMap((modifier) => [step, modifier]);
    await desktop.run(
      "xdotool",
      ...all("keydown"),
      "key",
      name,
      ...all("keyup"),
    );
    return hear(...patterns);
  };

  /** Presses Tab until Orca names the control. */
  const tabTo = async (pattern) => {
    for (let tabs = 0; tabs < MOST_TABS; tabs++) {
      const control = await press(
        "Tab",
        /button|entry|page tab|switch|slider|image/,
      );
      if (pattern.test(control)) return control;
    }
    assert.fail(`Tab never reached ${pattern}`);
  };

  /** Types one character after another, each once Orca has echoed the last. */
  const type = async (keys) => {
    for (const key of keys.split(" ")) await press(key, /\| \S/);
  };

  /** Orca reads a new page to its end, unless Control says that it is enough. */
  const stopReading = async () => {
    await waitFor(logged, [/WEB SAY ALL: /]);
    await press("Control_L");
    await waitFor(sinceKey, [/Caret set to|textLines complete/]);
  };

  desktop.writeFile("orca/orca-customizations.py", UNBUFFER);
  await desktop.launch("speech-dispatcher", "--run-single", "--timeout", "0");
  await desktop.launch("orca", "--debug-file", log);
  await hear(/Screen reader on/);
  await desktop.launch(
    findChromium({ needsWindow: true }),
    "--no-sandbox",
    "--test-type",
    "--no-first-run",
    "--force-renderer-accessibility",
    "--start-maximized",
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
    `http://127.0.0.1:${server.address().port}/`,
  );

  return { hear, press, type, tabTo, stopReading, said, log };
};
