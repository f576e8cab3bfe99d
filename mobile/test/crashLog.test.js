/** What reaches Crashlytics from a release build, and when nothing does. */
const NOTES = 'Paid Ana 500 cash\n    at the gate';

const crashlytics = {
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
  setUserId: jest.fn(),
};
const reportCrash = jest.fn();
const trackRejections = jest.fn();

function launch({ hasFirebase = true, isRelease = true } = {}) {
  jest.resetModules();
  jest.clearAllMocks();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { hasFirebase } } }));
  jest.doMock('@react-native-firebase/crashlytics', () => crashlytics);
  let handler = reportCrash;
  Object.assign(global, {
    __DEV__: !isRelease,
    ErrorUtils: { getGlobalHandler: () => handler, setGlobalHandler: (next) => (handler = next) },
    HermesInternal: { enablePromiseRejectionTracker: trackRejections },
  });
  return require('@/services/crashLog');
}

const failure = () =>
  Object.assign(new SyntaxError(`Cannot read "${NOTES}"`), { code: 'bad_json', config: { token: 'secret' } });

function expectAnonymous(error) {
  expect(error.message).toBe('SyntaxError bad_json');
  expect(error.stack).toContain('crashLog.test.js');
  expect(error.stack + JSON.stringify(error)).not.toMatch(/Ana|the gate|secret/);
}

test('a survived error goes with its kind, place and stack, and without what it quotes', async () => {
  const { recordError } = launch();
  await recordError(failure(), 'sync');
  await recordError(NOTES, NOTES);
  const [[, error, place], [, thrownText, placeInWords]] = crashlytics.recordError.mock.calls;
  expectAnonymous(error);
  expect([place, thrownText.stack, placeInWords]).toEqual(['sync', 'Error: Error', 'app']);
});

test('so do a crash and an unhandled rejection', async () => {
  await launch().startCrashLog();
  global.ErrorUtils.getGlobalHandler()(failure(), true);
  trackRejections.mock.lastCall[0].onUnhandled(1, failure());
  expect(reportCrash).toHaveBeenCalledWith(expect.any(Error), true);
  expectAnonymous(reportCrash.mock.lastCall[0]);
  expectAnonymous(crashlytics.recordError.mock.lastCall[1]);
});

test('the user id is set, and cleared on signing out', async () => {
  const { setCrashUser } = launch();
  await setCrashUser('user-1');
  await setCrashUser(undefined);
  expect(crashlytics.setUserId.mock.calls.map(([, id]) => id)).toEqual(['user-1', '']);
});

test('a failure of Crashlytics itself is silent', async () => {
  const { setCrashUser } = launch();
  crashlytics.setUserId.mockRejectedValueOnce(new Error('unreachable'));
  await expect(setCrashUser('user-1')).resolves.toBeUndefined();
});

test.each([{ hasFirebase: false }, { isRelease: false }])(
  'a build with %j never opens Crashlytics',
  async (build) => {
    await launch(build).recordError(failure(), 'sync');
    expect(crashlytics.getCrashlytics).not.toHaveBeenCalled();
  },
);
