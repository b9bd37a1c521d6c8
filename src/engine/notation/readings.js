// After a question, every way to read the line is tried. So only readings that
// work are offered, and text with only one is simply read.
import { attempt, spend, stopWith } from "../outcome.js";

const MAX_FORKS = 300;
const MAX_READINGS = 4;

const isQuestion = ({ error }) => error === "ambiguous";
const isUnreadable = ({ outcome }) => outcome.error === "syntax";
const hasReadable = (ends) => !ends.every(isUnreadable);

/**
 * Each whole reading as `{ text, outcome }`. A question that comes up again is
 * answered as it was the first time, so 1/2x+1/3x has two readings.
 */
const explore = (typed, question, read) => {
  const outcomes = new Map([[typed, question]]);
  let forks = 0;

  const outcomeOf = (text) => {
    if (!outcomes.has(text)) {
      spend(text.length);
      outcomes.set(
        text,
        attempt(() => ({ exact: read(text) })),
      );
    }
    return outcomes.get(text);
  };

  const endsOf = (text, answers) => {
    const outcome = outcomeOf(text);
    if (!isQuestion(outcome)) return [{ text, outcome }];
    if (++forks > MAX_FORKS) stopWith(question);
    const { reason, readings } = outcome;
    if (readings.length === 1) return endsOf(readings[0], answers);
    const asBefore =
      reason in answers && endsOf(readings[answers[reason]], answers);
    if (asBefore && hasReadable(asBefore)) return asBefore;
    const branches = readings.map((reading, answer) =>
      endsOf(reading, { ...answers, [reason]: answer }),
    );
    const open = readings.filter((_, i) => hasReadable(branches[i]));
    // A question with one possible answer sets no example for later ones.
    return open.length === 1 ? endsOf(open[0], answers) : branches.flat();
  };

  return endsOf(typed, {});
};

/** Stops with the failure of `text`, placed in what was `typed`. */
export const failAsTyped = (failure, text, typed) => {
  const shared = Math.min(text.length, typed.length);
  let head = 0;
  while (head < shared && text[head] === typed[head]) head++;
  let tail = 0;
  while (
    head + tail < shared &&
    text[text.length - 1 - tail] === typed[typed.length - 1 - tail]
  )
    tail++;
  const move = (at, ifChanged) => {
    if (at >= text.length - tail) return at + typed.length - text.length;
    return at <= head ? at : ifChanged;
  };
  const { position } = failure;
  if (!position) stopWith(failure);
  const start = Math.max(move(position.start, head), 0);
  const end = Math.max(move(position.end, typed.length - tail), start);
  stopWith({ ...failure, position: { start, end } });
};

/** The first question on the way that has more than one answer. */
const realQuestion = (question, read) =>
  question.readings.length > 1
    ? question
    : realQuestion(
        attempt(() => read(question.readings[0])),
        read,
      );

/**
 * The tree of the only reading of `typed`, or else stops with the question or
 * its error. `faultOf(tree)` may give a failure that a reading would lead to.
 */
export const settleQuestion = (typed, question, read, faultOf) => {
  const all = explore(typed, question, read);
  const readable = all.filter((end) => !isUnreadable(end));
  if (readable.length === 1 && readable[0].outcome.exact)
    return readable[0].outcome.exact;
  const ends = (readable.length ? readable : all).map(({ text, outcome }) => ({
    text,
    fault: outcome.exact ? faultOf?.(outcome.exact) : outcome,
  }));
  const sound = ends.filter(({ fault }) => !fault).map(({ text }) => text);
  if (sound.length === 0) failAsTyped(ends[0].fault, ends[0].text, typed);
  return stopWith({
    ...question,
    reason: realQuestion(question, read).reason,
    readings: [...new Set(sound)].slice(0, MAX_READINGS),
  });
};
