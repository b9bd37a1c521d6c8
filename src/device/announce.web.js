// Screen readers notice repeated text only after the region has been empty.
const CLEARED_MS = 50;
// Orca drops text that equals the last even then, so a repeat ends in this.
const UNHEARD_MARK = "\u2060";
const KEPT_LINES = 3;

let waiting = [];
let timer;
let lastSent;
let count = 0;

const region = () => document.getElementById("announcements");

export const cancelAnnouncement = () => {
  clearTimeout(timer);
  waiting = [];
};

const send = () => {
  const text = waiting.join(" ");
  waiting = [];
  lastSent = text === lastSent ? text + UNHEARD_MARK : text;
  const line = document.createElement("div");
  line.textContent = lastSent;
  region().append(line);
  if (region().childElementCount > KEPT_LINES) region().firstChild.remove();
};

export const announceNext = (text) => {
  if (!waiting.length) timer = setTimeout(send, CLEARED_MS);
  waiting.push(text);
};

/** Writes to the live region in public/index.html. */
export const announce = (text) => {
  const turn = ++count;
  const withdraw = () => {
    if (turn !== count) return;
    cancelAnnouncement();
    region().replaceChildren();
  };
  withdraw();
  announceNext(text);
  return withdraw;
};
