/** Renders mobile/assets/mark.svg into the app's icons. Run it after changing the mark. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { palette } from '../mobile/constants/palette.js';

const asset = (name) => fileURLToPath(new URL(`../mobile/assets/${name}`, import.meta.url));

/** `share` is the mark's part of the width. Android may mask all but a circle of 61% of an adaptive icon. */
const ICONS = [
  { name: 'icon.png', size: 1024, share: 0.68, onYellow: true },
  { name: 'adaptive-icon.png', size: 1024, share: 0.48 },
  { name: 'splash.png', size: 1024, share: 0.7 },
  { name: 'favicon.png', size: 96, share: 0.84, onYellow: true },
];

for (const { name, size, share, onYellow } of ICONS) {
  const margin = Math.round((size * (1 - share)) / 2);
  const background = onYellow ? palette.yellow : palette.clear;
  const mark = sharp(asset('mark.svg'), { density: 720 })
    .resize(size - 2 * margin)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background });
  // The App Store refuses an icon that has an alpha channel.
  await (onYellow ? mark.flatten({ background }) : mark).png({ compressionLevel: 9 }).toFile(asset(name));
}
