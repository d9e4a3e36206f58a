// Draws the app's icons: node app/assets/draw.mjs
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const BLUE = '#0070EB';
const SHIRT =
  'M40 25Q50 35 60 25L73 29Q76 30 78 34L86 49L74 55L69 47V75Q69 78 66 78H34Q31 78 31 75V47L26 55L14 49L22 34Q24 30 27 29Z';

// A shirt, half before and half after, split by the comparison's divider.
const mark = `
  <clipPath id="after"><rect x="50" width="50" height="100"/></clipPath>
  <path d="${SHIRT}" fill="#8FC3FF"/>
  <path d="${SHIRT}" fill="#fff" clip-path="url(#after)"/>
  <path d="M50 20V84" stroke="${BLUE}" stroke-width="2.5"/>
  <circle cx="50" cy="55" r="9" fill="${BLUE}"/>
  <path d="M47.5 52l-3 3 3 3M52.5 52l3 3-3 3" stroke="#fff" stroke-width="1.6" fill="none" stroke-linecap="round" stroke-linejoin="round"/>`;

async function draw(name, viewBox, ground = '') {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${ground}${mark}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(name, import.meta.url)));
}

await draw('icon.png', '0 0 100 100', `<rect width="100" height="100" fill="${BLUE}"/>`);
// Android crops this one to a shape of its choosing, and lays it on the blue.
await draw('adaptive-icon.png', '-25 -25 150 150');
