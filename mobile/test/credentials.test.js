/** Changing what one signs in with, and the way back in by a mailed code. */
import { screen } from '@testing-library/react-native';
import { clientFor } from '../../backend/test/support/client';
import { foundCompany, mailedCode, see, seeNo, setUpApp, tap, type } from './support';

const app = setUpApp();

const NEW_PASSWORD = 'a new one to remember';
const signInStatus = async (email, password) =>
  (await clientFor(app.url).send('POST', '/auth/login', { email, password })).status;

async function typeMailedCode(email) {
  await see(/The code for/);
  await type('Code, 1 of 6', await mailedCode(app.dataDir, email));
}

async function openSetting(person, row) {
  await app.open(person);
  await tap('Settings', 'tab');
  await tap(row);
}

async function forgetPassword(email) {
  await app.open();
  await tap('Sign in');
  await type('Email', email);
  await tap('Forgot password?');
  await tap('Send code');
}

test('a new password needs the current one, and a wrong one signs nobody out', async () => {
  const owner = await foundCompany(app.url);
  await openSetting(owner, /^Password/);
  await type('New password', NEW_PASSWORD);
  await tap('Save');
  await see('Confirm that it is you first.');
  await type('Current password', 'a guess');
  await tap('Save');
  await see('This is not your current password.');
  await type('Current password', owner.password);
  await tap('Save');
  await seeNo('New password');
  expect(await signInStatus(owner.email, NEW_PASSWORD)).toBe(200);
});

test('a mailed code stands in for a current password that is forgotten', async () => {
  const owner = await foundCompany(app.url);
  await openSetting(owner, /^Password/);
  await type('New password', NEW_PASSWORD);
  await type('Current password', 'half remem');
  await tap('Forgot it? Email me a code');
  await typeMailedCode(owner.email);
  await tap('Save');
  await seeNo('New password');
  expect(await signInStatus(owner.email, NEW_PASSWORD)).toBe(200);
});

test('a mistyped address is corrected', async () => {
  const owner = await foundCompany(app.url);
  await openSetting(owner, /^Email/);
  await type('Email', 'olga@example.test');
  await type('Current password', owner.password);
  await tap('Save');
  await see('You now sign in as olga@example.test.');
  expect(await signInStatus('olga@example.test', owner.password)).toBe(200);
});

test('a first code says that the password is cleared, asks whose account it is, and takes a new password', async () => {
  const owner = await foundCompany(app.url);
  await forgetPassword(owner.email);
  await typeMailedCode(owner.email);
  await tap('Sign in');
  await see(/its password has been cleared, its other devices are signed out/);
  await see('Test Builders');

  await tap('Yes, it is mine');
  await type('New password', NEW_PASSWORD);
  expect(screen.queryByLabelText('Current password')).toBeNull();
  await tap('Save');
  await seeNo('New password');
  expect(await signInStatus(owner.email, NEW_PASSWORD)).toBe(200);
});

test('someone whose address a stranger has used starts clean, also after closing the app on the question', async () => {
  const stranger = await foundCompany(app.url, { language: 'ro' });
  await forgetPassword(stranger.email);
  await typeMailedCode(stranger.email);
  await tap('Sign in');
  await see('Is this your account?');
  await app.reopen();
  await tap('No, I did not make it');
  await tap('Create a new account');
  await see(/Set a password for next time/);
  await tap('Close');
  await see('Create a company');
  await seeNo(/Test Builders/);
});

test('a forgotten password under an unknown address makes no account unasked', async () => {
  await forgetPassword('unknown@example.test');
  await typeMailedCode('unknown@example.test');
  await tap('Sign in');
  await see(/No account has this address/);
  await tap('Create a new account');
  expect(await see(/Set a password for next time/)).toBeOnTheScreen();
});

test('the code page comes back after a restart, keeps its code through a failed resend, and can be left', async () => {
  await forgetPassword('mistyped@example.test');
  await tap('Use another address');
  await type('Email', 'meant@example.test');
  await tap('Send code');
  await see(/The code for meant@example.test/);

  await app.reopen();
  await typeMailedCode('meant@example.test');
  await app.setFault({ refuse: 500, only: 'POST /auth/code/request' });
  await tap('Send a new code');
  await see(/The server ran into a problem/);
  await tap('Sign in');
  expect(await see(/No account has this address/)).toBeOnTheScreen();
});

test('someone who has no password deletes their account with a code', async () => {
  const [anyone, email] = [clientFor(app.url), 'codes.only@example.test'];
  await anyone.post('/auth/code/request', { email });
  const person = await anyone.post('/auth/code/verify', {
    email,
    code: await mailedCode(app.dataDir, email),
  });
  await app.open(person);
  await tap('Delete account');
  await tap('Delete for good');
  await see('Confirm that it is you first.');
  await tap('Email me a code');
  await typeMailedCode(email);
  await tap('Delete for good');
  await see('Know what every site earns');
  expect((await clientFor(app.url, person.token).send('GET', '/me')).status).toBe(401);
});
