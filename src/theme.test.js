import { PALETTES } from "./theme.js";

// WCAG 2's relative luminance and contrast ratio.
const luminance = (hex) => {
  const [red, green, blue] = hex.match(/\w\w/g).map((digits) => {
    const level = parseInt(digits, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrast = (...colours) => {
  const levels = colours.map((colour) => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
};

describe.each([
  ["light", 4.5],
  ["dark", 4.5],
  ["highContrast", 7],
])("%s", (theme, least) => {
  const { text, muted, brand, error, curves, ...colours } = PALETTES[theme];

  test(`text and curves reach ${least}:1 on every ground`, () => {
    for (const ground of [colours.page, colours.tint, colours.fill])
      for (const colour of [text, muted, brand, error, ...curves])
        expect(contrast(colour, ground)).toBeGreaterThanOrEqual(least);
    expect(contrast(colours.onBrand, brand)).toBeGreaterThanOrEqual(least);
  });

  test("borders reach 3:1", () =>
    expect(contrast(colours.border, colours.page)).toBeGreaterThanOrEqual(3));
});
