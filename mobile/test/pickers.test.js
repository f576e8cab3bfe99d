/** What the camera, the gallery and the file picker hand over, and when. */
import { act, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { picker } from 'expo-image-picker';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LIMITS } from '#rules';
import { pickAttachments } from '@/services/device/attachments';
import { pickPhotos } from '@/services/device/photos';
import { attachmentSize } from '@/services/device/pictureSizes';
import { see, tap, type } from './support';
import { setUpReporting, sharp, snapshot } from './support/reports';

const app = setUpReporting();
const LONG_RECEIPT = readFileSync(join(__dirname, 'fixtures/long-receipt.png'));

function inCache(name, bytes) {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  return file.uri;
}

async function attach(from, uri, described) {
  const { name, size } = new File(uri);
  picker.choose = async () => [uri];
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name, size, ...described }] });
  const { files } = await pickAttachments(from, { limit: 1 });
  return files[0];
}

const pictureIn = ({ file }) => sharp(new File(file.uri).path).metadata();

describe('the report form', () => {
  test('submits while a picker has not answered, and opens one picker for a double tap', async () => {
    const { arrived } = await app.openForm();
    picker.choose = jest.fn(() => new Promise(() => {}));
    await type('Notes', 'Slab poured');
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await tap('Gallery');
    await tap('Gallery');
    clock.mockRestore();
    expect(picker.choose).toHaveBeenCalledTimes(1);

    await tap('Submit report');
    await arrived([{ notes: 'Slab poured', photos: [] }]);
  });

  /** Taps Submit while the photo at `uri` is being shrunk. */
  async function submitDuringShrinking(uri) {
    let finishShrinking;
    const shrinking = new Promise((resolve) => (finishShrinking = resolve));
    const { manipulate } = ImageManipulator;
    const slowed = jest.spyOn(ImageManipulator, 'manipulate').mockImplementationOnce((source) => {
      const context = manipulate(source);
      return { ...context, renderAsync: () => shrinking.then(context.renderAsync) };
    });
    picker.choose = async () => [uri];
    await type('Notes', 'Slab poured');
    await tap('Gallery');
    await waitFor(() => expect(slowed).toHaveBeenCalled());
    slowed.mockRestore();
    await tap('Submit report');
    await act(async () => finishShrinking());
  }

  test('waits for a photo that is being shrunk', async () => {
    const { arrived } = await app.openForm();
    await submitDuringShrinking(await snapshot());
    await arrived([{ notes: 'Slab poured', photos: [{ uploadState: 'done' }] }]);
  });

  test('stops once if that photo cannot be read, and says so', async () => {
    const { arrived, reports } = await app.openForm();
    await submitDuringShrinking(inCache('broken.jpg', 'no picture'));
    await see(/1 picture could not be read/);
    expect(await reports()).toEqual([]);
    await tap('Submit report');
    await arrived([{ notes: 'Slab poured', photos: [] }]);
  });

  test('keeps a slow picker’s photos beside the next one’s, up to the limit', async () => {
    await app.openForm();
    const sixPhotos = () => Promise.all(Array.from({ length: 6 }, () => snapshot()));
    const answers = [];
    picker.choose = () => new Promise((answer) => answers.push(answer));
    await tap('Gallery');
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5000);
    await tap('Gallery');
    clock.mockRestore();
    const choices = [await sixPhotos(), await sixPhotos()];
    await act(async () => answers.forEach((answer, index) => answer(choices[index])));
    await see(/no room for 2 more photos/);
    await see('10 of 10');
  });
});

test.each(['camera', 'gallery', 'files'])('a long receipt from the %s keeps its width', async (from) => {
  const receipt = await attach(from, inCache('receipt.png', LONG_RECEIPT), { mimeType: 'image/png' });
  expect(await pictureIn(receipt)).toMatchObject({ width: 1080, height: 12_000 });
});

test('a report’s photo is at most 1920 px long, whatever its shape', async () => {
  picker.choose = async () => [inCache('receipt.png', LONG_RECEIPT)];
  const { photos } = await pickPhotos('gallery', { limit: 1 });
  expect(await pictureIn(photos[0])).toMatchObject({ width: 173, height: 1920 });
});

test.each(['camera', 'gallery', 'files'])('a large photo from the %s is shrunk', async (from) => {
  const described = { mimeType: 'image/jpeg', size: LIMITS.fileBytes + 1 };
  const photo = await attach(from, await snapshot({ width: 4000, height: 3000 }), described);
  expect(await pictureIn(photo)).toMatchObject({ width: 1920, height: 1440, format: 'jpeg' });
  expect(photo.size).toBe(new File(photo.file.uri).size);
});

test.each([
  [2160, 24_000],
  [1080, 16_000],
  [500, 60_000],
  [30_000, 3000],
])('an attachment of %d × %d fits the largest canvas of an iPhone', (width, height) => {
  const size = attachmentSize({ width, height });
  expect(size.width * size.height).toBeLessThanOrEqual(4096 * 4096);
  expect(Math.max(size.width, size.height)).toBeLessThanOrEqual(16_384);
  expect(Math.max(size.width, size.height)).toBeGreaterThanOrEqual(10_800);
});

test('a HEIC that the device can decode becomes a JPEG', async () => {
  const photo = await attach('files', await snapshot(), { name: 'IMG_1.HEIC', mimeType: 'image/heic' });
  expect(photo).toMatchObject({ name: 'IMG_1.jpg', mimeType: 'image/jpeg' });
});

test.each([
  ['IMG_2.heic', 'image/heic', 'not for this decoder'],
  ['invoice.xml', 'text/xml', '<Invoice/>'],
])('%s can be picked, and is sent as it is', async (name, mimeType, content) => {
  const picked = await attach('files', inCache(name, content), { mimeType });
  expect(getDocumentAsync.mock.lastCall[0].type).toContain(mimeType);
  expect(picked).toMatchObject({ name, mimeType });
  expect(await new File(picked.file.uri).text()).toBe(content);
});

test('the caller hears of a choice before it is ready, and of none when the picker is closed', async () => {
  const heard = [];
  const pick = () => pickAttachments('gallery', { limit: 1, onChosen: () => heard.push('chosen') });
  expect(await pick()).toMatchObject({ files: [], unreadable: 0 });
  picker.choose = async () => [await snapshot(), await snapshot()];
  heard.push(await pick());
  expect(heard).toMatchObject(['chosen', { files: [{ mimeType: 'image/jpeg' }], overLimit: 1 }]);
});
