import { useMemo } from "react";
import { useMaths } from "../../components/maths/useMaths.js";
import { announce } from "../../device/announce";
import { parse } from "../../engine/index.js";
import { useLanguage } from "../../language/useLanguage.js";
import {
  edgesFor,
  MOVES,
  moveWindow,
  readWindow,
  STANDARD_EDGES,
} from "./viewWindow.js";

/** `show(window)` moves there silently; `run(command)` also says where. */
export const useWindowControl = (edges, setWork) => {
  const { t } = useLanguage();
  const { speak } = useMaths();

  return useMemo(() => {
    const run = (command) => {
      const next = MOVES[command]
        ? edgesFor(moveWindow(readWindow(edges).window, MOVES[command]), edges)
        : STANDARD_EDGES;
      const spoken = Object.entries(next).map(([edge, text]) => [
        edge,
        speak(parse(text, { language: "neutral" }).exact),
      ]);
      setWork({ edges: next });
      announce(t("graph.windowNow", Object.fromEntries(spoken)));
    };

    return {
      run,
      show: (window) => setWork({ edges: edgesFor(window, edges) }),
    };
  }, [edges, setWork, speak, t]);
};
