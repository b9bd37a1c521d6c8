import { announce } from "./announce";

const waiting = new Set();

/** Speaks `text` after `ms`, then calls `onSpoken`. Returns a function that calls it off. */
export const announceLater = (text, ms, onSpoken) => {
  const callOff = () => {
    clearTimeout(timer);
    waiting.delete(callOff);
  };
  const timer = setTimeout(() => {
    callOff();
    announce(text);
    onSpoken?.();
  }, ms);
  waiting.add(callOff);
  return callOff;
};

export const callOffLaterAnnouncements = () =>
  waiting.forEach((callOff) => callOff());
