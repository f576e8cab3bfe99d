/** The native image editor, played by sharp. Like it, this turns a picture upright on loading and saves to the cache. */
import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

export const SaveFormat = { JPEG: 'jpeg' };

function imageRef(sharp, { data, info: { width, height } }) {
  async function saveAsync({ format, compress }) {
    const file = new File(Paths.cache, `${randomUUID()}.jpg`);
    await sharp(data)
      .toFormat(format, { quality: compress * 100 })
      .toFile(file.path);
    return { uri: file.uri, width, height };
  }
  return { data, width, height, saveAsync, release() {} };
}

export const ImageManipulator = {
  manipulate(source) {
    const sharp = process.getBuiltinModule('module').createRequire(__filename)('sharp');
    const image = sharp(source.data ?? new File(source).path).autoOrient();
    const context = {
      resize: (size) => image.resize({ ...size, fit: 'fill' }) && context,
      renderAsync: async () => imageRef(sharp, await image.toBuffer({ resolveWithObject: true })),
      release() {},
    };
    return context;
  },
};
