import { useMemo, useRef } from "react";
import { useMaths } from "../../../components/maths/useMaths.js";
import { announce } from "../../../device/announce";
import { parse } from "../../../engine/index.js";
import { useLanguage } from "../../../language/useLanguage.js";
import { equalScaled, MOVES, moveWindow } from "./moves.js";
import { edgesFor, readWindow, STANDARD_EDGES } from "./viewWindow.js";

/**
 * `show(window)` moves there silently; `run(command)` also says where. The
 * canvas gives its size to `onSize`.
 */
export const useWindowControl = (edges, { x, y }, setWork) => {
  const { t } = useLanguage();
  const { speak } = useMaths();
  const size = useRef();

  return useMemo(() => {
    const edgesAfter = (command) => {
      if (command === "resetWindow") return STANDARD_EDGES;
      const { window } = readWindow(edges);
      const move = MOVES[command] ?? equalScaled(window, size.current);
      return edgesFor(moveWindow(window, move), edges);
    };

    const run = (command) => {
      const next = edgesAfter(command);
      const spoken = Object.entries(next).map(([edge, text]) => [
        edge,
        speak(parse(text, { language: "neutral" }).exact),
      ]);
      setWork({ edges: next, isWindowSet: command !== "resetWindow" });
      announce(t("graph.windowNow", { x, y, ...Object.fromEntries(spoken) }));
    };

    return {
      run,
      show: (window) =>
        setWork({ edges: edgesFor(window, edges), isWindowSet: true }),
      onSize: (layout) => (size.current = layout),
    };
  }, [edges, x, y, setWork, speak, t]);
};
