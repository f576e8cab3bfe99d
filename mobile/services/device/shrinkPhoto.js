/** Turns a picked picture into upright JPEGs with no EXIF data. The library applies the orientation on loading. */
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

async function render(source, size) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/** The picker's full-size copy weighs megabytes and still has its EXIF position. The gallery's own is never touched. */
function dropPickedCopy({ uri }) {
  try {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  } catch {
    // The system empties the cache in the end, and the photo itself is safe.
  }
}

/** Resolves to one `{ uri, width, height }` for each of `fits`, which give a size from the upright size. */
export async function shrinkPhoto(asset, fits, quality) {
  // The picker's own width and height can be those before the turn.
  const upright = await render(asset.uri);
  try {
    const copies = [];
    for (const fit of fits) {
      const image = await render(upright, fit(upright));
      const saving = image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      const { uri, width, height } = await saving.finally(() => image.release());
      copies.push({ uri, width, height });
    }
    dropPickedCopy(asset);
    return copies;
  } finally {
    upright.release();
  }
}
