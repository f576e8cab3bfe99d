/**
 * Shrinks on a canvas: expo-image-manipulator's web build resamples in JavaScript, and blocks the page. It uses the
 * page's own elements, because OffscreenCanvas needs Safari 16.4.
 */
import { LIMITS } from '#rules';

/** An <img> is upright, whichever way the camera was held. */
function load(blob) {
  const image = new Image();
  return new Promise((resolve, reject) => {
    Object.assign(image, { onload: () => resolve(image), onerror: reject, src: URL.createObjectURL(blob) });
  }).finally(() => URL.revokeObjectURL(image.src));
}

async function draw(upright, { width, height }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, 0, 0, width, height);
  const blob = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', LIMITS.photoQuality));
  // Safari allows a page only so much canvas, and is slow to free it.
  canvas.width = 0;
  return { blob, size: blob.size, width, height };
}

/** Resolves to one `{ blob, size, width, height }` for each size that `sizesFor(uprightSize)` lists. */
export async function shrinkPhoto({ blob }, sizesFor) {
  const upright = await load(blob);
  const sizes = sizesFor({ width: upright.naturalWidth, height: upright.naturalHeight });
  return Promise.all(sizes.map((size) => draw(upright, size)));
}
