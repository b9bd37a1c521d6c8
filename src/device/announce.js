import { AccessibilityInfo, Platform } from "react-native";

// TalkBack drops text that is identical to what it was sent just before.
const REPEAT_HOLD_MS = 1000;
// VoiceOver fails at once when it is busy; a later failure is the user's doing.
const RESEND_WINDOW_MS = 300;

let last = { text: null, sentAt: 0 };
let timer;
let subscription;
let count = 0;

export const cancelAnnouncement = () => {
  clearTimeout(timer);
  subscription?.remove();
  subscription = undefined;
};

const resendOnceIfRefused = (text) => {
  subscription = AccessibilityInfo.addEventListener(
    "announcementFinished",
    ({ announcement, success }) => {
      if (success || announcement !== text) return;
      cancelAnnouncement();
      AccessibilityInfo.announceForAccessibility(text);
    },
  );
  timer = setTimeout(cancelAnnouncement, RESEND_WINDOW_MS);
};

const send = (text) => {
  last = { text, sentAt: Date.now() };
  if (Platform.OS === "ios") resendOnceIfRefused(text);
  AccessibilityInfo.announceForAccessibility(text);
};

/**
 * Has the screen reader speak `text`, in place of anything not yet sent. Returns
 * a function that withdraws it, unless a newer one has taken its place.
 */
export const announce = (text) => {
  cancelAnnouncement();
  const hold = last.sentAt + REPEAT_HOLD_MS - Date.now();
  if (Platform.OS === "android" && text === last.text && hold > 0)
    timer = setTimeout(() => send(text), hold);
  else send(text);
  const turn = ++count;
  return () => {
    if (turn === count) cancelAnnouncement();
  };
};

/** Has `text` spoken after what is being said. TalkBack always waits. */
export const announceNext = (text) => {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
};
