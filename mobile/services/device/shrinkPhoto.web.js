/** Shrinks on a canvas: expo-image-manipulator's web build resamples in JavaScript, and blocks the page. */
async function draw(upright, { width, height }, quality) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, 0, 0, width, height);
  return { blob: await canvas.convertToBlob({ type: 'image/jpeg', quality }), width, height };
}

/** Resolves to one `{ blob, width, height }` for each of `fits`. */
export async function shrinkPhoto(asset, fits, quality) {
  URL.revokeObjectURL(asset.uri);
  const upright = await createImageBitmap(asset.file, { imageOrientation: 'from-image' });
  try {
    return await Promise.all(fits.map((fit) => draw(upright, fit(upright), quality)));
  } finally {
    upright.close();
  }
}
