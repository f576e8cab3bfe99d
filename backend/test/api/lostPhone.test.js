/** What someone who holds a signed-in phone cannot do, and how its sign-in is ended. */
import { describe, expect, test } from '@jest/globals';

import { buildFirm, clientFor, foundCompany, hire, mailedCode, PASSWORD, signUp } from '../support/index.js';
import { expectRefusal, listen, MINUTE_MS, serverForTests } from '../support/suite.js';
import { newAddress, visitorOf } from '../support/visitors.js';

const DAY_MS = 1440 * MINUTE_MS;
const NEW_PASSWORD = 'a-new-password';
const FIREFOX = { 'user-agent': 'Mozilla/5.0 (Windows NT 10.0; rv:140.0) Gecko/20100101 Firefox/140.0' };

const server = serverForTests();
const anotherDevice = () => visitorOf(server);
const expectSignedOut = (person) => expectRefusal(person.get('/me'), 401, 'not_signed_in');

async function ownCode(person) {
  await person.post('/me/code');
  return mailedCode(server.dataDir, person.email);
}

describe.each([
  ['a new password', (person, proof) => person.patch('/me', { password: NEW_PASSWORD, ...proof })],
  ['a new address', (person, proof) => person.patch('/me', { newEmail: newAddress(), ...proof })],
  ['deleting the account', (person, proof) => person.delete('/me?confirmName=Test Builders', proof)],
])('%s', (_, change) => {
  const opensAsBefore = (person) =>
    anotherDevice()
      .signIn(person.email)
      .then(Boolean, () => false);

  test('is refused without the current password, and the device stays signed in', async () => {
    const owner = await foundCompany(server.url);
    await expectRefusal(change(owner), 403, 'confirmation_needed', { field: 'currentPassword' });
    await expectRefusal(change(owner, { currentPassword: 'a guess' }), 403, 'wrong_current_password');
    await expectRefusal(change(owner, { code: '000000' }), 403, 'wrong_confirmation_code');
    expect((await owner.get('/me')).company.id).toBe(owner.company.id);
    expect(await opensAsBefore(owner)).toBe(true);

    await change(owner, { currentPassword: PASSWORD });
    expect(await opensAsBefore(owner)).toBe(false);
  });

  test('takes a mailed code in its place', async () => {
    const owner = await foundCompany(server.url);
    await change(owner, { code: await ownCode(owner) });
    expect(await opensAsBefore(owner)).toBe(false);
  });
});

test('a sign-in by code needs no password for fifteen minutes', async () => {
  const person = await anotherDevice().signInByCode(newAddress());
  server.advanceClock(14 * MINUTE_MS);
  await person.patch('/me', { password: NEW_PASSWORD });
  server.advanceClock(MINUTE_MS);
  await expectRefusal(person.patch('/me', { password: 'yet another' }), 403, 'confirmation_needed');
  await expectRefusal(person.delete('/me'), 403, 'confirmation_needed');
});

test('a code confirms one change, and is not spent by one that is refused', async () => {
  const owner = await foundCompany(server.url);
  const code = await ownCode(owner);
  await expectRefusal(owner.delete('/me?confirmName=Test', { code }), 422, 'name_mismatch');
  await owner.patch('/me', { password: NEW_PASSWORD, code });
  await expectRefusal(owner.patch('/me', { password: 'yet another', code }), 403, 'wrong_confirmation_code');

  // That code proved the address, so a sign-in by code now clears nothing.
  const { user } = await anotherDevice().signInByCode(owner.email);
  expect(user).toMatchObject({ hasPassword: true, needsClaim: false });
});

test('a wrong current password counts as a guess', async () => {
  const person = await signUp(server.url);
  const change = (currentPassword) => person.patch('/me', { password: NEW_PASSWORD, currentPassword });
  for (let tries = 0; tries < 10; tries++)
    await expectRefusal(change('a guess'), 403, 'wrong_current_password');
  await expectRefusal(change(PASSWORD), 429, 'too_many_guesses');
  await expectRefusal(visitorOf(server, { key: null }).signIn(person.email), 429, 'too_many_guesses');
  expect((await person.get('/me')).user.id).toBe(person.user.id);
});

test('a user sees their sign-ins by device, and ends one', async () => {
  const person = await signUp(server.url);
  const signIn = (body, headers) =>
    clientFor(server.url).post('/auth/login', { email: person.email, password: PASSWORD, ...body }, headers);
  server.advanceClock(1000);
  const phone = clientFor(server.url, (await signIn({ deviceName: 'Pixel 8' })).token);
  server.advanceClock(1000);
  await signIn({}, FIREFOX);

  const signIns = await person.all('/me/sessions');
  const dated = { id: expect.any(String), createdAt: expect.any(String), lastUsedAt: expect.any(String) };
  expect(signIns).toEqual([
    { ...dated, deviceName: 'Firefox, Windows', current: false },
    { ...dated, deviceName: 'Pixel 8', current: false },
    { ...dated, deviceName: null, current: true },
  ]);

  const path = `/me/sessions/${signIns[1].id}`;
  await expectRefusal((await signUp(server.url)).delete(path), 404, 'not_found');
  const socket = await listen(phone);
  await person.delete(path);
  expect(await socket.closed).toBe('io server disconnect');
  await expectSignedOut(phone);
  expect(await person.all('/me/sessions')).toHaveLength(2);
});

test('the owner ends all of a member’s sign-ins, and the member can come back', async () => {
  const { owner, manager, worker, report } = await buildFirm(server.url);
  const tablet = await anotherDevice().signIn(worker.email);
  const socket = await listen(worker);
  const path = `/members/${worker.memberId}/sign-out`;
  await expectRefusal(manager.post(path), 403, 'forbidden');

  expect((await owner.send('POST', path)).status).toBe(204);
  await socket.closed;
  for (const device of [worker, tablet]) await expectSignedOut(device);
  expect((await manager.get('/me')).role).toBe('manager');
  const back = await anotherDevice().signIn(worker.email);
  expect((await back.send('POST', '/reports', report())).status).toBe(201);
});

test('accepting an invite ends the account’s other sign-ins', async () => {
  const [owner, person] = [await foundCompany(server.url), await signUp(server.url)];
  const phone = await anotherDevice().signIn(person.email);
  const socket = await listen(person);
  await phone.post('/invites/accept', await owner.post('/invites', { email: person.email, role: 'manager' }));
  await socket.closed;
  await expectSignedOut(person);
  expect((await phone.get('/me')).role).toBe('manager');
});

describe('a sign-in', () => {
  const lastUseOf = async ({ user }) =>
    (await server.db.selectFrom('sessions').selectAll().where('userId', '=', user.id).executeTakeFirst())
      .lastUsedAt;

  test('has its use written down once an hour, not at each request', async () => {
    const person = await signUp(server.url);
    const first = await lastUseOf(person);
    server.advanceClock(59 * MINUTE_MS);
    await person.get('/me');
    expect(await lastUseOf(person)).toBe(first);
    server.advanceClock(MINUTE_MS);
    await person.get('/me');
    expect(Date.parse(await lastUseOf(person)) - Date.parse(first)).toBeGreaterThanOrEqual(60 * MINUTE_MS);
  });

  test('that has no name takes that of the browser which uses it', async () => {
    const person = await signUp(server.url);
    server.advanceClock(60 * MINUTE_MS);
    const { items } = await person.get('/me/sessions', undefined, FIREFOX);
    expect(items).toMatchObject([{ deviceName: 'Firefox, Windows' }]);
  });

  test('lapses after 180 days without use, and not while it is used', async () => {
    const inUse = await hire(await foundCompany(server.url), 'field');
    const inDrawer = await anotherDevice().signIn(inUse.email);
    server.advanceClock(179 * DAY_MS);
    expect(await inUse.all('/me/sessions')).toHaveLength(2);
    server.advanceClock(DAY_MS + MINUTE_MS);
    await expectSignedOut(inDrawer);
    await expect(listen(inDrawer)).rejects.toThrow('not_signed_in');
    expect(await inUse.all('/me/sessions')).toMatchObject([{ current: true }]);
  });
});
