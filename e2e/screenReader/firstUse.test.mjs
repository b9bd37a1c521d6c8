import assert from "node:assert/strict";
import { test } from "node:test";
import { openUnderOrca } from "./orca.mjs";

test("a pupil who cannot see the screen starts from nothing", async (context) => {
  const { hear, press, type, tabTo, stopReading } =
    await openUnderOrca(context);

  // Welcome names each package's tools.
  await hear(/Finished loading/, /Welcome/);
  await stopReading();
  await tabTo(/Mathematics/);
  await hear(/Calculator, Graph/);
  await tabTo(/Continue/);
  await press("Return", /Maths Toolkit/);

  // The Calculator is named, takes every digit and answers.
  await tabTo(/Calculator/);
  await press("Return", /Calculator/, /Expression entry/, /Focus mode/);
  await type("1 slash 3 plus 1 slash 6");
  await press("Return", /one third plus one sixth, equals one half/);

  // A dialog is named, and the field takes digits after it.
  await press("F1", /Keyboard shortcuts/);
  await press("Escape", /Expression entry/);
  await press("alt+z", /Calculator dialog/);
  await press("Escape", /Expression entry/, /Focus mode/);
  await type("6 asterisk 7");
  await press("Return", /equals 42/);

  // The history starts at its newest line, and hands the focus back.
  await press("shift+Tab", /Options for 6 times 7/);
  await press("shift+Tab", /equals 42 push button/);
  await press("Return", /Expression entry/, /Inserted 42/);

  // Each new screen is named.
  await press("alt+b", /Maths Toolkit/);
  await press("alt+2", /Saved work/);
  await press("alt+4", /Settings/);
  await press("alt+1", /Maths Toolkit/);
  await tabTo(/Home page tab/);
  await press("Right", /Saved work page tab/);
  await press("alt+g", /Graph/, /f\(x\) entry/, /Focus mode/);

  // A graph plays, tells its zeros and repeats them.
  await type("x asterisk x minus 4");
  const zeros = [/x equals negative 2/, /x equals 2/];
  assert.match(await press("alt+h", ...zeros), /Zero/);
  for (let again = 0; again < 2; again++) await press("alt+r", ...zeros);
});
