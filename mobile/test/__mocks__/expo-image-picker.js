/** The camera and the gallery. Each opening takes its files' addresses from `picker.choose()`. */
const DEFAULTS = { cameraGranted: true, choose: async () => [], pending: null };

/** `pending` holds what Android hands over after it has killed the app. */
export const picker = { ...DEFAULTS };
afterEach(() => Object.assign(picker, DEFAULTS));

const resultOf = (uris) =>
  uris.length > 0
    ? { canceled: false, assets: uris.map((uri) => ({ uri })) }
    : { canceled: true, assets: null };

export const requestCameraPermissionsAsync = async () => ({ granted: picker.cameraGranted });
export const launchCameraAsync = async () => resultOf(await picker.choose());
export const launchImageLibraryAsync = launchCameraAsync;

export async function getPendingResultAsync() {
  const { pending } = picker;
  picker.pending = null;
  return pending && resultOf(pending);
}
