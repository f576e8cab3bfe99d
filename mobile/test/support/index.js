/** What a component test needs: the whole app, mounted against the real routes. */
import {
  act,
  cleanupAsync,
  fireEvent,
  renderAsync,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { Alert } from 'react-native';
import { App } from '@/app/App';
import { clientFor } from '../../../backend/test/support/client';

export * from '../../../backend/test/support/firm';
export * from '../../../backend/test/support/mail';

const STAND_IN = join(__dirname, '../../../backend/test/support/standInProcess.js');

/** Call once in a test file. Gives `{ url, dataDir, setFault, open(person?), reopen }`, ready when the tests start. */
export function setUpApp() {
  let child;
  const app = {
    setFault: (fault = {}) => clientFor(app.url).post('/__faults', fault),
    /** Starts the app as after a restart, signed in as `person` if one is given. */
    async open(person) {
      await cleanupAsync();
      keychain.set(
        'session',
        JSON.stringify({ server: app.url, token: person?.token, userId: person?.user.id }),
      );
      await renderAsync(<App />);
    },
    /** Starts it again on whatever it has stored. */
    async reopen() {
      await cleanupAsync();
      await renderAsync(<App />);
    },
  };

  beforeAll(async () => {
    child = spawn(process.execPath, [STAND_IN], { stdio: ['ignore', 'pipe', 'inherit'] });
    Object.assign(app, JSON.parse(await once(child.stdout, 'data')));
  });
  beforeEach(() => {
    keychain.clear();
    jest.spyOn(Alert, 'alert').mockReset();
    return app.setFault();
  });
  afterAll(() => {
    child.kill();
    return once(child, 'exit');
  });
  return app;
}

const last = async (matches) => (await matches).at(-1);

export const see = (words) => last(screen.findAllByText(words));

// A count, because a failed match on an element prints the whole tree at every try.
export const seeNo = (words) => waitFor(() => expect(screen.queryAllByText(words).length).toBe(0));

/** On Android a sheet is a Modal, which leaves what it covers in the tree. One above another lies inside it. */
export function inFront() {
  const sheet = screen.UNSAFE_queryAllByType('Modal').at(-1);
  return sheet ? within(sheet) : screen;
}

/** Taps the last match, which is the one in the topmost sheet. */
export async function tap(name, role = 'button') {
  const control = await last(waitFor(() => inFront().getAllByRole(role, { name, disabled: false })));
  // userEvent would hold each press for 130 ms.
  await act(async () => void fireEvent.press(control));
}

export const type = async (label, typed) =>
  userEvent.paste(await last(screen.findAllByLabelText(label)), typed);

/** Opens a picker field and chooses one of its options. */
export async function pick(label, option) {
  await tap(new RegExp(`^${label}(:|$)`));
  await tap(option, 'radio');
}

/** Presses a button of the system's dialog, and gives the dialog's words. */
export async function answerDialog(label) {
  await waitFor(() => expect(Alert.alert).toHaveBeenCalled());
  const [title, message, buttons] = Alert.alert.mock.lastCall;
  Alert.alert.mockClear();
  await act(async () => buttons.find(({ text }) => text === label).onPress());
  return { title, message };
}
