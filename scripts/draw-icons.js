/** Renders mobile/assets/mark.svg into the app's icons. Run it after changing the mark. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { palette } from '../mobile/constants/palette.js';

const inApp = (name) => fileURLToPath(new URL(`../mobile/${name}`, import.meta.url));

/**
 * `share` is the mark's part of the width. Android may mask all but a circle of 61% of an adaptive icon, and of 80% of
 * a maskable one.
 */
const ICONS = [
  { name: 'assets/icon.png', size: 1024, share: 0.68, onYellow: true },
  { name: 'assets/adaptive-icon.png', size: 1024, share: 0.48 },
  { name: 'assets/splash.png', size: 1024, share: 0.7 },
  { name: 'assets/favicon.png', size: 96, share: 0.84, onYellow: true },
  { name: 'public/icons/apple.png', size: 180, share: 0.68, onYellow: true },
  { name: 'public/icons/192.png', size: 192, share: 0.68, onYellow: true },
  { name: 'public/icons/512.png', size: 512, share: 0.68, onYellow: true },
  { name: 'public/icons/maskable.png', size: 512, share: 0.56, onYellow: true },
];

for (const { name, size, share, onYellow } of ICONS) {
  const margin = Math.round((size * (1 - share)) / 2);
  const background = onYellow ? palette.yellow : palette.clear;
  const mark = sharp(inApp('assets/mark.svg'), { density: 720 })
    .resize(size - 2 * margin)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background });
  // The App Store refuses an icon that has an alpha channel.
  await (onYellow ? mark.flatten({ background }) : mark).png({ compressionLevel: 9 }).toFile(inApp(name));
}
