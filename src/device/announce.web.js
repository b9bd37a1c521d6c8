// Screen readers notice repeated text only after the region has been empty.
const CLEARED_MS = 50;

let timer;
let count = 0;

export const cancelAnnouncement = () => clearTimeout(timer);

/** Writes to the live region in public/index.html. */
export const announce = (text) => {
  const region = document.getElementById("announcements");
  const turn = ++count;
  const withdraw = () => {
    if (turn !== count) return;
    cancelAnnouncement();
    region.textContent = "";
  };
  withdraw();
  timer = setTimeout(() => (region.textContent = text), CLEARED_MS);
  return withdraw;
};
