/** How large a picture is kept. Each takes the upright `{ width, height }` and gives one that is no larger. */
import { LIMITS } from '#rules';

const LEGIBLE_SHORT_EDGE_PX = 1080;
// The largest canvas that Safari on an iPhone will draw.
const CANVAS = { pixels: 4096 * 4096, edgePx: 16_384 };

function scaled({ width, height }, scale) {
  const edge = (length) => Math.max(Math.round(length * Math.min(scale, 1)), 1);
  return { width: edge(width), height: edge(height) };
}

const longEdge = ({ width, height }) => Math.max(width, height);

export const photoSize = (size) => scaled(size, LIMITS.photoEdgePx / longEdge(size));

export const thumbnailSize = (size) => scaled(size, LIMITS.thumbnailEdgePx / longEdge(size));

/** As a photo, but a long receipt keeps the width that its print needs. */
export function attachmentSize(size) {
  const { width, height } = size;
  const long = longEdge(size);
  const legible = Math.max(LIMITS.photoEdgePx / long, LEGIBLE_SHORT_EDGE_PX / Math.min(width, height));
  // Rounding may add a row and a column.
  const drawable = Math.sqrt((CANVAS.pixels - CANVAS.edgePx) / (width * height));
  return scaled(size, Math.min(legible, drawable, CANVAS.edgePx / long));
}
