import { createContext, useContext } from "react";

export const GAP = 16;
export const RADIUS = 4;
export const TARGET = 44;
export const COLUMN_WIDTH = 600;

/** SVG dash patterns, so that no curve is told apart by colour alone. */
export const DASHES = {
  solid: undefined,
  dashed: [10, 6],
  dotted: [2, 5],
  dashDot: [12, 5, 2, 5],
  longDash: [20, 7],
  dashDotDot: [12, 5, 2, 5, 2, 5],
};

/** Behind the status bar's light text, in every theme. */
export const BAR_COLOUR = "#6f3de0";

export const PALETTES = {
  light: {
    isDark: false,
    page: "#ffffff",
    text: "#222222",
    muted: "#5c5863",
    border: "#85818c",
    brand: BAR_COLOUR,
    onBrand: "#ffffff",
    tint: "#f1ecfd",
    fill: "#f4f3f6",
    grid: "#e2e0e6",
    error: "#b3261e",
    curves: ["#6f3de0", "#b34700", "#00705f", "#b8236b", "#1160b7", "#6b5d00"],
  },
  dark: {
    isDark: true,
    page: "#151318",
    text: "#f1eff4",
    muted: "#b9b5c1",
    border: "#8b8794",
    brand: "#bda4ff",
    onBrand: "#1d0d45",
    tint: "#2c2344",
    fill: "#242128",
    grid: "#37333e",
    error: "#ffaaa2",
    curves: ["#bda4ff", "#ffab66", "#52d6bd", "#ff94c6", "#82bdff", "#dbcd5c"],
  },
  highContrast: {
    isDark: true,
    page: "#000000",
    text: "#ffffff",
    muted: "#ebebeb",
    border: "#ffffff",
    brand: "#dccbff",
    onBrand: "#000000",
    tint: "#24164a",
    fill: "#1a1a1a",
    grid: "#616161",
    error: "#ffc2bc",
    curves: ["#dccbff", "#ffc27a", "#66ffe0", "#ffb3d9", "#a3d4ff", "#ffff66"],
  },
};

export const THEMES = ["system", ...Object.keys(PALETTES)];

export const ColoursContext = createContext(PALETTES.light);

export const useColours = () => useContext(ColoursContext);
