/** A stranger who guesses locks out nobody who has been here before, and gets next to nowhere in a year. */
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, test } from '@jest/globals';

import { INVITE_ALPHABET, LIMITS } from '#rules';

import { clientFor, foundCompany, PASSWORD, signUp } from '../support/index.js';
import { expectRefusal, MINUTE_MS, serverForTests } from '../support/suite.js';
import { newAddress, visitorOf } from '../support/visitors.js';

const DAY_MS = 1440 * MINUTE_MS;
const OFFICE = '192.0.2.1';
const BEHIND_PROXY = { env: { TRUST_PROXY: 'true', NEW_COMPANIES: 'open' } };

const statusOf = (request) =>
  request.then(
    () => 200,
    (error) => error.status,
  );

/** Guesses until it is refused, and gives how many guesses were judged. */
async function guessUntilStopped(guess) {
  let judged = 0;
  while ((await statusOf(guess(judged))) !== 429) judged += 1;
  return judged;
}

describe('at one account', () => {
  const server = serverForTests(BEHIND_PROXY);
  let networks = 0;
  const strangerElsewhere = () => visitorOf(server, { from: `2001:db8:${(networks += 1)}::1` });

  /** An account whose address is proven, with the device on which that was done. */
  async function accountOn(device) {
    const person = await device.signInByCode(newAddress());
    await person.patch('/me', { password: PASSWORD });
    return person.email;
  }

  async function useUpEverything(stranger, email) {
    await guessUntilStopped(() => stranger().signIn(email, 'a guess'));
    await guessUntilStopped(() => stranger().verify(email, 'XXXXXX'));
    await guessUntilStopped(() => stranger().askForCode(email));
  }

  test('a device that has signed in before keeps both ways in, from any network', async () => {
    const email = await accountOn(visitorOf(server, { key: 'phone', from: OFFICE }));
    const phoneOnSite = visitorOf(server, { key: 'phone', from: '198.51.100.7' });
    const code = await phoneOnSite.askForCode(email);
    await useUpEverything(strangerElsewhere, email);
    await useUpEverything(() => visitorOf(server, { from: OFFICE }), email);

    await expectRefusal(strangerElsewhere().signIn(email), 429, 'too_many_guesses');
    expect((await phoneOnSite.verify(email, code)).email).toBe(email);
    expect((await phoneOnSite.signInByCode(email)).email).toBe(email);
    expect((await phoneOnSite.signIn(email)).email).toBe(email);
  });

  test('a program that names no device is known by its network', async () => {
    const program = visitorOf(server, { key: null, from: OFFICE });
    const email = await accountOn(program);
    await useUpEverything(strangerElsewhere, email);
    expect((await program.signIn(email)).email).toBe(email);
    expect((await program.signInByCode(email)).email).toBe(email);
  });

  test('a device that was signed in before it had a key becomes known through use', async () => {
    const { email, get } = await signUp(server.url);
    const phone = visitorOf(server, { from: '198.51.100.8' });
    server.advanceClock(60 * MINUTE_MS);
    await get('/me', undefined, phone.headers);
    await useUpEverything(() => visitorOf(server, { from: '198.51.100.8' }), email);
    expect((await phone.signIn(email)).email).toBe(email);
  });

  test('a known device is held to ten guesses too, and uses up no other’s', async () => {
    const [phone, tablet] = [visitorOf(server), visitorOf(server)];
    const email = await accountOn(phone);
    await tablet.signIn(email);
    expect(await guessUntilStopped(() => phone.signIn(email, 'a guess'))).toBe(10);
    expect((await tablet.signIn(email)).email).toBe(email);
  });

  test('a new password works at once after the old one was guessed at', async () => {
    const phone = visitorOf(server);
    const email = await accountOn(phone);
    for (const device of [() => phone, strangerElsewhere])
      await guessUntilStopped(() => device().signIn(email, 'forgotten'));
    await (await phone.signInByCode(email)).patch('/me', { password: 'a-new-password' });
    for (const device of [phone, strangerElsewhere()])
      expect((await device.signIn(email, 'a-new-password')).email).toBe(email);
  });

  test('a year of guessing at codes, from everywhere at once, has under a 1% chance', async () => {
    const stolen = Array.from({ length: 6 }, () => visitorOf(server, { from: OFFICE }));
    const email = await accountOn(stolen[0]);
    for (const device of stolen) await device.signIn(email);
    const guessers = [
      strangerElsewhere,
      () => visitorOf(server, { from: OFFICE }),
      ...stolen.map((device) => () => device),
    ];

    async function guessAtOnce() {
      const guesses = guessers.flatMap((guesser) =>
        Array.from({ length: 11 }, () => statusOf(guesser().verify(email, 'XXXXXX'))),
      );
      return (await Promise.all(guesses)).filter((status) => status === 401).length;
    }
    let inAWeek = 0;
    for (let day = 0; day < 7; day++) {
      inAWeek += await guessAtOnce();
      server.advanceClock(DAY_MS - MINUTE_MS);
    }
    await expectRefusal(strangerElsewhere().verify(email, 'XXXXXX'), 429, 'email_codes_paused');
    expect(inAWeek).toBeGreaterThan(100);
    expect(inAWeek).toBeLessThanOrEqual(150);
    expect((53 * inAWeek) / 10 ** LIMITS.codeLength).toBeLessThan(0.01);

    server.advanceClock(10 * MINUTE_MS);
    expect((await strangerElsewhere().signInByCode(email)).email).toBe(email);
  });
});

describe('at invite codes', () => {
  const server = serverForTests(BEHIND_PROXY);

  test('new accounts on new networks bring no more than a hundred guesses a day, and the invited still join', async () => {
    const owner = await foundCompany(server.url);
    const invited = await signUp(server.url);
    const { code } = await owner.post('/invites', { email: invited.email, role: 'field' });

    let judged = 0;
    for (let network = 1; network <= 11; network++) {
      const guesser = await signUp(server.url);
      const from = { 'x-forwarded-for': `192.0.2.${network}` };
      judged += await guessUntilStopped(() => guesser.post('/invites/accept', { code: '000000' }, from));
    }
    expect(judged).toBe(100);
    expect((366 * judged) / INVITE_ALPHABET.length ** LIMITS.codeLength).toBeLessThan(0.0003);

    const lucky = await signUp(server.url);
    await expectRefusal(lucky.post('/invites/accept', { code }), 429, 'invite_codes_paused');
    expect((await invited.post('/invites/accept', { code })).role).toBe('field');
  });
});

describe('on a server that takes one company', () => {
  const server = serverForTests({ env: { NEW_COMPANIES: 'first' } });
  const mailCount = async () => (await readdir(path.join(server.dataDir, 'mail'))).length;

  test('the first owner gets a code, and after that only members and the invited, with one answer for all', async () => {
    const owner = await visitorOf(server).signInByCode(newAddress());
    await owner.post('/company', { name: 'Only Builders', currency: 'EUR' });
    const invite = (email) => owner.post('/invites', { email, role: 'field' });
    const [invited, revoked] = [await invite(newAddress()), await invite(newAddress())];
    await owner.delete(`/invites/${revoked.id}`);
    const outsider = await signUp(server.url);

    const outcomes = [];
    for (const email of [owner.email, invited.email, revoked.email, outsider.email, newAddress()]) {
      const before = await mailCount();
      const { status, body } = await clientFor(server.url).send('POST', '/auth/code/request', { email });
      expect([status, body]).toEqual([202, { sendsMail: false, membersOnly: true }]);
      outcomes.push((await mailCount()) - before);
    }
    expect(outcomes).toEqual([1, 1, 0, 0, 0]);

    // Signing up under someone's address is no way to have them sent mail.
    const before = await mailCount();
    await outsider.post('/me/code');
    expect(await mailCount()).toBe(before);
  });
});

describe('a body that needs no company', () => {
  const server = serverForTests();
  const nested = Buffer.from('['.repeat(4100) + ']'.repeat(4100));
  const json = { 'content-type': 'application/json' };

  test.each([
    'POST /auth/login',
    'POST /auth/signup',
    'POST /auth/code/request',
    'POST /auth/code/verify',
    'PATCH /me',
  ])('is refused past 8 KiB by %s', async (route) => {
    const { status, body } = await (await signUp(server.url)).send(...route.split(' '), nested, json);
    expect([status, body.error]).toMatchObject([413, { code: 'request_too_large', details: { max: 8192 } }]);
  });

  test('is not parsed at an address that no route has', async () => {
    const answer = await clientFor(server.url).send('POST', '/nowhere', Buffer.from('[[['), json);
    expect(answer.status).toBe(404);
  });

  test('has room for the longest name and password, however they are escaped', async () => {
    const longest = '\\ud83e\\uddf1'.repeat(200);
    const text = `{"email":"${'a'.repeat(240)}@example.test","password":"${longest}","displayName":"${longest}"}`;
    expect((await clientFor(server.url).send('POST', '/auth/signup', Buffer.from(text), json)).status).toBe(
      201,
    );
  });
});
