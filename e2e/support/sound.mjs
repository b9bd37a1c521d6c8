import { listenTo } from "../../src/audio/testing/listen.js";

/** For `prepare`: records each sound that the page plays, and what becomes of it. */
export const recordSounds = (page) =>
  page.addInitScript(() => {
    const blobs = new Map();
    const { createObjectURL } = URL;
    URL.createObjectURL = (blob) => {
      const url = createObjectURL(blob);
      blobs.set(url, blob);
      return url;
    };

    window.sounds = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      const sound = { blob: blobs.get(this.src), url: this.src, element: this };
      window.sounds.push(sound);
      const note = (name) => () => {
        if (this.src === sound.url) sound[name] ??= performance.now();
      };
      this.addEventListener("playing", note("startedAt"));
      this.addEventListener("ended", note("endedAt"), { capture: true });
      return play.call(this);
    };
  });

/** Waits until sound number `index` has begun, and returns it for measuring. */
export const playedSound = async (page, index = 0) => {
  await page.waitForFunction((i) => window.sounds[i]?.startedAt, index);
  const dataUrl = await page.evaluate(
    (i) =>
      new Promise((resolve) => {
        const reader = new FileReader();
        reader.onload = () => resolve(reader.result);
        reader.readAsDataURL(window.sounds[i].blob);
      }),
    index,
  );
  return listenTo(Buffer.from(dataUrl.split(",")[1], "base64"));
};
