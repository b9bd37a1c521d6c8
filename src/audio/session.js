// What the audio graph remembers between commands, as a pure reducer:
//   seen          the lines and the view that all the rest is about
//   cursor, drawn, lastResponse
//   response      the latest command's, to be carried out; gone once it is untrue
//   waiting       a command that was given while a search was still running
//   heard         the counts of the last sweep, to say what a slider changed
import isEqual from "lodash.isequal";
import { respond } from "./commands.js";
import { snapped } from "./cursor.js";
import { sayWindow } from "./describe.js";
import { isInView } from "./points.js";
import { sentences } from "./sentences.js";
import { countsOf } from "./summary.js";

export const NEW_SESSION = {};

// Without `valueAt`, which is replaced when a proof arrives.
const sightOf = ({ curves, leftOut, curve, window, marked }) => ({
  lines: [
    curves.map(({ key, name, formula, expr }) => [key, name, formula, expr]),
    leftOut,
  ],
  view: { key: curve?.key, window, marked },
});

// The same formulas in the same window, so only a slider can have changed them.
const settingOf = ({ curves, curve, window }) => [
  curves.map(({ key, formula }) => [key, formula]),
  curve.key,
  window,
];

/** `session` without what `graph` has made untrue; the same object if that is nothing. */
export const follow = (session, graph) => {
  if (!session.seen) return session;
  const seen = sightOf(graph);
  if (!isEqual(seen.lines, session.seen.lines)) return { heard: session.heard };
  if (isEqual(seen.view, session.seen.view)) return session;
  if (session.isMovingView) return { ...session, seen, isMovingView: false };
  const { cursor, drawn, waiting, heard } = session;
  const isSameCurve = seen.view.key === session.seen.view.key;
  const kept = cursor && { x: cursor.x, y: isSameCurve ? cursor.y : undefined };
  return { seen, cursor: kept, drawn, waiting, heard };
};

/** The graph with what the session adds to it, as the commands take it. */
export const situationOf = (graph, { cursor, drawn, lastResponse }) => ({
  ...graph,
  cursor: cursor && isInView(cursor.x, graph.window) ? cursor : undefined,
  drawn,
  lastResponse,
});

const heardAfter = (command, session, graph) => {
  if (command !== "play" || !graph.survey) return session.heard;
  const { isComplete, points } = graph.survey;
  return isComplete
    ? { setting: settingOf(graph), counts: countsOf(points) }
    : undefined;
};

/** A window that was fitted while the command waited is told first. */
const withNews = (report, { window }, asked) =>
  isEqual(window, asked.window)
    ? report
    : (voice) =>
        sentences([sayWindow("windowNow", window, voice), report(voice)]);

const answer = (session, graph, asked, now) => {
  const { command, argument, sweepingAt, isQuiet } = asked;
  const { heard } = session;
  const isHeard = graph.curve && isEqual(heard?.setting, settingOf(graph));
  const response = respond(
    command,
    {
      ...situationOf(graph, session),
      heardCounts: isHeard ? heard.counts : undefined,
      sweepingAt,
    },
    argument,
  );
  const { report, isSweep, isListed, isToRead, window, selected } = response;
  const { cursor = session.cursor, drawn = {} } = response;
  return {
    seen: sightOf(graph),
    isMovingView: Boolean(window || (selected && selected !== graph.curve.key)),
    cursor,
    drawn: drawn && { ...session.drawn, ...drawn },
    lastResponse: { report, isSweep, isListed, isToRead },
    heard: heardAfter(command, session, graph),
    response: {
      ...response,
      report: withNews(report, graph, asked),
      leadIn: Math.max(0, (response.leadIn ?? 0) - (now - asked.now)),
      isQuiet,
    },
  };
};

const silenced = ({ response, waiting, ...session }) => session;

const EVENTS = {
  /** `{ command, argument, now, sweepingAt, isQuiet }` */
  ask: (session, graph, event) => {
    const asked = { ...event, window: graph.window };
    return graph.isSearching
      ? { ...silenced(session), seen: sightOf(graph), waiting: asked }
      : answer(session, graph, asked, event.now);
  },
  found: (session, graph, { now }) =>
    session.waiting ? answer(session, graph, session.waiting, now) : session,
  stop: (session, graph, { sweepingAt }) => ({
    ...silenced(session),
    ...(sweepingAt !== undefined && {
      cursor: { x: snapped(graph, sweepingAt) },
    }),
  }),
  change: (session) => session,
};

/** Every event carries the `graph` as it is at that moment. */
export const reduce = (session, { type, graph, ...event }) =>
  EVENTS[type](follow(session, graph), graph, event);
