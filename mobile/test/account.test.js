/** Signing in, finding a company, and the settings. */
import { fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { keychain } from 'expo-secure-store';
import { App } from '@/app/App';
import { CrashBoundary } from '@/app/CrashBoundary';
import { Text } from '@/components/Text';
import * as outbox from '@/context/outbox';
import * as serverSwitch from '@/services/device/serverSwitch';
import { outboxOf } from '@/services/outbox/device';
import {
  addSite,
  answerDialog,
  buildFirm,
  foundCompany,
  hire,
  mailedCode,
  pick,
  see,
  seeNo,
  setUpApp,
  signUp,
  tap,
  type,
} from './support';

const app = setUpApp();
const AMERICAN = getLocales();

afterEach(() => {
  jest.restoreAllMocks();
  getLocales.mockImplementation(() => AMERICAN);
});

const storedSession = () => JSON.parse(keychain.get('session'));

async function openSettings(person) {
  await app.open(person);
  await tap('Settings', 'tab');
}

test('a new install asks for its server, and a release build takes only HTTPS', async () => {
  const allowsHttp = jest.spyOn(serverSwitch, 'allowsHttp').mockReturnValue(false);
  await renderAsync(<App />);
  await tap('Sign up');
  await type('Server address', `${app.url}/app/dashboard`);
  await tap('Connect');
  await see(/must begin with https/);

  allowsHttp.mockReturnValue(true);
  await app.setFault({ refuse: 503, only: 'GET /health', times: 1 });
  await tap('Connect');
  await see(/No server answers/);
  await tap('Connect');
  await see('Create your account');
  expect(storedSession()).toEqual({ server: app.url });
});

test('a wrong password keeps the form, and the right one brings the account’s language', async () => {
  const { email, password } = await signUp(app.url, { language: 'ro', displayName: 'Ana' });
  await app.open();
  await tap('Sign in');
  await type('Email', ` ${email.toUpperCase()}`);
  await type('Password', 'not this one');
  await tap('Sign in');
  await see(/The email or password is wrong/);
  await type('Password', password);
  await tap('Sign in');
  await see('Bun venit, Ana');
});

test('an email code filled in by the keyboard signs a new user in, and offers a password', async () => {
  await app.open();
  await tap('Sign in');
  await tap('Email me a code');
  await type('Email', 'new.hand@example.test');
  await tap('Send code');
  await see(/This server sends no email/);
  await type('Code, 1 of 6', await mailedCode(app.dataDir, 'new.hand@example.test'));
  await tap('Sign in');
  await see(/Set a password for next time/);
});

test('Create Company suggests the currency of the region, and shows a sample of each', async () => {
  getLocales.mockReturnValue([{ languageCode: 'en', regionCode: 'CA' }]);
  const person = await signUp(app.url);
  await app.open(person);
  await tap(/^Create a company/);
  await see('Canadian dollar (CAD)');
  await see('$12,345.67');
  await pick('Currency', 'US dollar (USD)');
  await see('US$12,345.67');
  await type('Company name', 'Maple Build');
  await type('Employer tax', '61');
  await tap('Create company');
  await see('Enter 0 to 60.');
  await type('Employer tax', '12,5 %');
  await tap('Create company');
  await screen.findByRole('tab', { name: 'Dashboard', selected: true });
  expect(await person.get('/company')).toMatchObject({ currency: 'USD', employerTaxPct: 12.5 });
});

test('a pasted invite code joins the company and leads to Projects', async () => {
  const [owner, person] = await Promise.all([foundCompany(app.url), signUp(app.url)]);
  const { code } = await owner.post('/invites', { email: person.email, role: 'field' });
  await app.open(person);
  await tap(/^Accept an invite/);
  await type('Invite code, 1 of 6', '000000');
  await tap('Join company');
  await see(/wrong, used or expired/);
  await type('Invite code, 6 of 6', ` ${code.slice(0, 3)}-${code.slice(3).toLowerCase()}\n`);
  await tap('Join company');
  await screen.findByRole('tab', { name: 'Projects', selected: true });
});

test('the owner changes the tax and the currency, and is told why the currency locks', async () => {
  const owner = await foundCompany(app.url);
  await openSettings(owner);
  await tap('Employer tax: 20%');
  await type('Employer tax', '2,25');
  await tap('Save');
  await see('2.25%');
  await tap('Currency: Euro (EUR)');
  await pick('Currency', 'Romanian leu (RON)');
  await tap('Save');
  await seeNo('Amounts look like this');

  await addSite(owner);
  await openSettings(owner);
  await tap('Currency: Romanian leu (RON)');
  await see(/The currency is locked/);
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('a worker sees no company figures, and is warned of unsent reports on signing out', async () => {
  jest.spyOn(outbox, 'useUnsentCount').mockReturnValue(2);
  const { worker } = await buildFirm(app.url);
  await openSettings(worker);
  await see('Field worker · Test Builders');
  expect(screen.queryByText('Employer tax')).toBeNull();

  await tap('Sign out');
  expect(await answerDialog('Cancel')).toMatchObject({ title: '2 entries are not sent yet' });
  expect(storedSession().token).toBe(worker.token);
  await tap('Sign out');
  await answerDialog('Sign out anyway');
  await see('Know what every site earns');
  await waitFor(async () => expect((await worker.send('GET', '/me')).status).toBe(401));
});

test('an owner can delete their account only alone, and by the company’s name', async () => {
  const owner = await foundCompany(app.url);
  const { memberId } = await hire(owner, 'manager');
  await openSettings(owner);
  await tap('Delete account');
  await see(/Remove its 1 other member first/);

  await owner.delete(`/members/${memberId}`);
  await see('Export all costs first');
  await type('Company name', 'Test');
  await tap('Delete for good');
  await see('Confirm that it is you first.');
  await type('Current password', owner.password);
  await tap('Delete for good');
  await see(/The name doesn’t match/);
  await type('Company name', 'Test Builders');
  const erase = jest.spyOn(outboxOf(storedSession()), 'erase');
  await tap('Delete for good');
  await see('Know what every site earns');
  expect((await owner.send('GET', '/me')).status).toBe(401);
  expect(erase).toHaveBeenCalledTimes(1);
});

test('a screen that crashes offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('broken');
    return <Text>Mended</Text>;
  }
  await renderAsync(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  await see('Something went wrong');
  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));
  expect(await see('Mended')).toBeOnTheScreen();
});
