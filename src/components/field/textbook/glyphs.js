// The line is laid out without measuring. Each sign is centred in a cell of about
// the width that it has in the phones' typefaces, in ems.
const CELLS = [
  ["ijlI.,;:!'′|", 0.27],
  ['frt()[]{}″"°', 0.37],
  ["cksvxyzJ", 0.52],
  ["mwMW@%½¼¾", 0.86],
  ["ABCDGHKNOPQRUVXY", 0.67],
];
const USUAL = 0.575;

const WIDTHS = new Map(
  CELLS.flatMap(([signs, width]) => [...signs].map((sign) => [sign, width])),
);

export const widthOf = (text, size) => {
  let width = 0;
  for (const sign of text) width += WIDTHS.get(sign) ?? USUAL;
  return width * size;
};
