import { DASHES } from "../../theme.js";

/** `colour` counts through the theme's curve colours; none is the text's. */
export const colourOf = (colour, colours) =>
  colour === undefined
    ? colours.text
    : colours.curves[colour % colours.curves.length];

export const strokeOf = ({ colour, dash = "solid", isThin }, colours) => ({
  fill: "none",
  stroke: colourOf(colour, colours),
  strokeWidth: isThin ? 1.5 : 2.75,
  strokeDasharray: DASHES[dash],
  strokeLinejoin: "round",
});
