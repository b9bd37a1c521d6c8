import sharp from "sharp";
import { BAR_COLOUR } from "../src/theme.js";

// A root sign over a wave: exact answers, and graphs that can be heard.
const MARK = `
  <g fill="none" stroke="#fff" stroke-linecap="round" stroke-linejoin="round">
    <path stroke-width="7" d="M14 56l9-5 12 25 13-49h38"/>
    <path stroke-width="6" d="M54 57c5-19 11-19 16 0s11 19 16 0"/>
  </g>`;

const draw = ({ scale, hasGround }) =>
  Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">
      ${hasGround ? `<rect width="100" height="100" fill="${BAR_COLOUR}"/>` : ""}
      <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${MARK}</g>
    </svg>`);

const ICONS = [
  { file: "assets/icon.png", size: 1024, scale: 0.85, hasGround: true },
  // Android and installed web apps crop an icon to their own shape.
  { file: "assets/adaptive-icon.png", size: 1024, scale: 0.55 },
  { file: "assets/favicon.png", size: 48, scale: 1, hasGround: true },
  { file: "public/icon-192.png", size: 192, scale: 0.75, hasGround: true },
  { file: "public/icon-512.png", size: 512, scale: 0.75, hasGround: true },
];

for (const { file, size, ...look } of ICONS)
  await sharp(draw(look)).resize(size).png({ palette: true }).toFile(file);
