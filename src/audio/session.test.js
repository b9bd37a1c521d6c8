import { follow, NEW_SESSION, reduce } from "./session.js";
import { WINDOW, situationOf, voiceFor } from "./testing/situationOf.js";

const parabola = (options) => situationOf({ f: "x²-4" }, options);
const ZOOMED = { window: { ...WINDOW, xMin: -5, xMax: 5 } };

const ask = (session, graph, command, now = 0) =>
  reduce(session, { type: "ask", graph, command, now });

const speechOf = ({ response }, graph) =>
  response.report(voiceFor(graph, "en"));

test("a graph that is only worked out anew changes nothing", () => {
  const session = ask(NEW_SESSION, parabola(), "nextFeature");
  expect(follow(session, parabola())).toBe(session);
});

test("the cursor outlives a new window, but not a new formula", () => {
  const session = ask(NEW_SESSION, parabola(), "nextFeature");
  const zoomed = parabola(ZOOMED);
  expect(follow(session, zoomed).response).toBeUndefined();
  expect(speechOf(ask(session, zoomed, "nextFeature"), zoomed)).toMatch(
    /^Minimum/,
  );
  expect(follow(session, situationOf({ f: "x" })).cursor).toBeUndefined();
});

test("a command waits for the window to be fitted, and then tells that first", () => {
  const searching = { ...parabola(), isSearching: true };
  const waiting = ask(NEW_SESSION, searching, "play", 1000);
  expect(waiting.response).toBeUndefined();

  const graph = parabola(ZOOMED);
  const session = reduce(waiting, { type: "found", graph, now: 1200 });
  expect(session.response.leadIn).toBe(300);
  expect(speechOf(session, graph)).toMatch(
    /^The window now shows x from negative 5 to 5, .* f\. Zero/,
  );
});
