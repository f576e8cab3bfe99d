/** Turns a picked picture into upright JPEGs with no EXIF data. The library applies the orientation on loading. */
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { LIMITS } from '#rules';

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

/** Resolves to one `{ uri, size, width, height }` for each size that `sizesFor(uprightSize)` lists. */
export async function shrinkPhoto(picked, sizesFor) {
  // The picker's own width and height can be those before the turn.
  const upright = await render(picked.uri);
  try {
    const copies = [];
    for (const size of sizesFor(upright)) {
      const image = await render(upright, size);
      const saving = image.saveAsync({ format: SaveFormat.JPEG, compress: LIMITS.photoQuality });
      const { uri, width, height } = await saving.finally(() => image.release());
      copies.push({ uri, size: new File(uri).size, width, height });
    }
    if (copies.length > 0) dropPickedCopy(picked);
    return copies;
  } finally {
    upright.release();
  }
}
