// Draws the app's icons. Run `npm run icons -w mobile` after a change, and commit the pictures.
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const NAVY = "#10284B";
const GOLD = "#E0AC3C";

/** A till receipt with a tick, on a 1024 square. The marks are holes, so that Android can tint the shape. */
const receipt = `
  <mask id="marks">
    <rect width="1024" height="1024" fill="white"/>
    <g fill="none" stroke="black">
      <path d="M372 310H652M372 396H560" stroke-width="36"/>
      <path d="M394 580L478 664L636 506" stroke-width="56"/>
    </g>
  </mask>
  <path d="M282 192H742V832l-57.5-48-57.5 48-57.5-48-57.5 48-57.5-48-57.5 48-57.5-48-57.5 48Z"
    fill="${GOLD}" mask="url(#marks)"/>`;

function draw(name, { size, scale, ground }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" width="${size}" height="${size}">
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${receipt}</g></svg>`;
  const picture = sharp(Buffer.from(svg));
  if (ground) picture.flatten({ background: ground });
  return picture.toFile(fileURLToPath(new URL(name, import.meta.url)));
}

await draw("icon.png", { size: 1024, scale: 1, ground: NAVY });
// Android crops the adaptive icon and the splash picture to a circle of about 60% of their width.
await draw("adaptive-icon.png", { size: 1024, scale: 0.7 });
await draw("splash.png", { size: 720, scale: 1 });
await draw("favicon.png", { size: 96, scale: 1.25, ground: NAVY });
for (const size of [192, 512]) await draw(`../public/icon-${size}.png`, { size, scale: 1, ground: NAVY });
