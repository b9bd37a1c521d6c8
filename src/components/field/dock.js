import { createContext, useContext } from "react";

export const DockContext = createContext(null);

/**
 * The nearest KeyPadDock. A tool may call its `hide()` and `isShown()`, and one with a
 * ScrollView of its own gives that `scrollRef` as ref and `keepInView` as onLayout.
 */
export const useDock = () => useContext(DockContext);
