// Safari grants the right to play to an element, during a gesture. So one
// element serves every sound, and it is loaded at the press.
let element;

export const loadSound = async (bytes, events) => {
  element ??= new Audio();
  const url = URL.createObjectURL(new Blob([bytes], { type: "audio/wav" }));
  const listening = new AbortController();
  const on = (type, listener) =>
    element.addEventListener(type, listener, { signal: listening.signal });

  element.src = url;
  element.load();
  on("playing", events.onStart);
  on("ended", events.onFinish);
  on("error", events.onError);
  on("pause", () => element.ended || events.onInterrupt());

  return {
    play: () => element.play(),
    unload: async () => {
      listening.abort();
      if (element.src === url) {
        element.removeAttribute("src");
        element.load();
      }
      URL.revokeObjectURL(url);
    },
  };
};
