import { announce } from "./announce";

const waiting = new Set();

/** Speaks `text` after `ms`. Returns a function that calls it off. */
export const announceLater = (text, ms) => {
  const callOff = () => {
    clearTimeout(timer);
    waiting.delete(callOff);
  };
  const timer = setTimeout(() => {
    callOff();
    announce(text);
  }, ms);
  waiting.add(callOff);
  return callOff;
};

export const callOffLaterAnnouncements = () =>
  waiting.forEach((callOff) => callOff());
