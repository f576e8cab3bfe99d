/** Ending sign-ins, and what a device shows and still does once its own has ended. */
import { screen, waitFor } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import { clientFor } from '../../backend/test/support/client';
import { answerDialog, buildFirm, foundCompany, pick, see, seeNo, tap, type } from './support';
import { setUpReporting } from './support/reports';

const app = setUpReporting();

const statusOf = async (person) => (await person.send('GET', '/me')).status;

async function openSettings(person) {
  await app.open(person);
  await tap('Settings', 'tab');
}

async function signIn({ email, password }) {
  await type('Email', email);
  await type('Password', password);
  await tap('Sign in');
}

test('a user finds a lost phone among their devices, and signs it out', async () => {
  const owner = await foundCompany(app.url);
  const { email, password } = owner;
  const { token } = await clientFor(app.url).post('/auth/login', { email, password, deviceName: 'Pixel 8' });
  await openSettings(owner);
  await tap(/^Signed-in devices/);
  await see('This device');
  await tap('Sign out: Pixel 8');
  expect(await answerDialog('Sign out')).toMatchObject({ title: 'Sign out Pixel 8?' });
  await seeNo('Pixel 8');
  expect([await statusOf(clientFor(app.url, token)), await statusOf(owner)]).toEqual([401, 200]);
});

test('the owner signs a member out from the team', async () => {
  const { owner, worker } = await buildFirm(app.url);
  await openSettings(owner);
  await tap(/^Team/);
  await tap(/Will Worker/);
  await tap('Sign out on all devices');
  await answerDialog('Sign out');
  await see('Will Worker is signed out everywhere.');
  expect(await statusOf(worker)).toBe(401);
});

test('a sign-in that ends while a report waits leads to sign-in, which counts it, and then it is sent', async () => {
  const { owner, worker, arrived } = await app.openForm();
  await app.setSignal(false);
  await type('Notes', 'Poured the slab');
  await tap(/^Submit/);
  await see(/Queued/);
  await app.setFault({ offline: true, only: 'POST /reports' });
  await owner.post(`/members/${worker.memberId}/sign-out`);
  await app.setSignal(true);

  const waiting = /^You were signed out. 1 entry is waiting on this device/;
  await see(waiting);
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  await app.reopen();
  await see(waiting);
  await signIn(worker);
  await arrived([{ notes: 'Poured the slab' }]);
});

test('signing out with no signal ends the sign-in on reconnection, also after a restart', async () => {
  const owner = await foundCompany(app.url);
  await openSettings(owner);
  await app.setSignal(false);
  await tap('Sign out');
  await see('Know what every site earns');
  await app.reopen();
  await app.setFault();
  expect(await statusOf(owner)).toBe(200);

  await app.setSignal(true);
  await waitFor(async () => expect(await statusOf(owner)).toBe(401));
  await waitFor(() => expect([...keychain.values()].join()).not.toContain(owner.token));
});

test('a device that has signed in before gets in while a stranger is locked out', async () => {
  const owner = await foundCompany(app.url);
  await app.open();
  await tap('Sign in');
  await signIn(owner);
  await tap('Settings', 'tab');
  await tap('Sign out');

  const guess = () =>
    clientFor(app.url).send('POST', '/auth/login', { email: owner.email, password: 'a guess' });
  while ((await guess()).status !== 429);
  await tap('Sign in');
  await signIn(owner);
  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});

test('a language chosen with no signal reaches the account later, also after a restart', async () => {
  const owner = await foundCompany(app.url);
  await openSettings(owner);
  await app.setSignal(false);
  await pick('Language', 'Deutsch');
  await see('Einstellungen');
  await app.reopen();
  await app.setSignal(true);
  await waitFor(async () => expect((await owner.get('/me')).user.language).toBe('de'));
});
