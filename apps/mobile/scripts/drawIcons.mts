// Draws the app's icons from the product mark: `npx tsx apps/mobile/scripts/drawIcons.mts`.
import { fileURLToPath } from 'node:url';
import { palette, productMark } from '@race-story/core';
import sharp from 'sharp';

const { size, cornerRadius, path, strokeWidth, dot } = productMark;

const ICONS = [
  { file: 'icon.png', pixels: 1024, margin: 3, ground: `<rect x="-50%" y="-50%" width="200%" height="200%"/>` },
  {
    file: 'favicon.png',
    pixels: 96,
    margin: 0,
    ground: `<rect width="${size}" height="${size}" rx="${cornerRadius}"/>`,
  },
  // Android crops adaptive icons and splash images to their middle two thirds.
  { file: 'mark.png', pixels: 1024, margin: 14, ground: '' },
];

for (const { file, pixels, margin, ground } of ICONS) {
  const side = size + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${-margin} ${-margin} ${side} ${side}">
    <g fill="${palette.navy}">${ground}</g>
    <path d="${path}" fill="none" stroke="${palette.lime}" stroke-width="${strokeWidth}" stroke-linecap="round"/>
    <circle cx="${dot.x}" cy="${dot.y}" r="${dot.r}" fill="${palette.white}"/>
  </svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../assets/${file}`, import.meta.url)));
}
