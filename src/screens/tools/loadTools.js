import { useEffect } from "react";
import { create } from "zustand";
import { TOOL_IDS } from "../../catalogue.js";
import { importTools } from "./importTools.js";

// Room for a frame and a tap between two steps.
const PAUSE_MS = 30;

/** `{ screenOf }` once the tools have arrived, or `{ hasFailed }`. */
export const useTools = create(() => ({}));

export const loadTools = () =>
  importTools().then(
    ({ screenOf }) => useTools.setState({ screenOf, hasFailed: false }),
    () => useTools.setState({ hasFailed: true }),
  );

/** Once the first screen `isShown`, gets the tools ready one by one. */
export const useToolsAhead = (isShown) =>
  useEffect(() => {
    if (!isShown) return;
    let isWanted = true;
    const steps = [
      loadTools,
      ...TOOL_IDS.map((id) => () => useTools.getState().screenOf?.(id)),
    ];
    const takeSteps = async () => {
      for (const step of steps) {
        await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
        if (!isWanted) return;
        await step();
      }
    };
    takeSteps();
    return () => {
      isWanted = false;
    };
  }, [isShown]);
