/** Passwords, tokens, the limits on guessing, and one's own account. */
import { describe, expect, test } from '@jest/globals';

import {
  buildFirm,
  clientFor,
  foundCompany,
  hire,
  mailedCode,
  PASSWORD,
  pdf,
  signUp,
} from '../support/index.js';
import { expectRefusal, MINUTE_MS, serverForTests } from '../support/suite.js';

const log = [];
const server = serverForTests({
  env: { LOG_LEVEL: 'trace' },
  logStream: { write: (line) => log.push(line) },
});
const signIn = (email, password = PASSWORD) => clientFor(server.url).post('/auth/login', { email, password });

describe('a password', () => {
  test('signs in whatever the case of the address and the spaces around it', async () => {
    const { user } = await signUp(server.url, { email: '  Ana.Pop@Example.TEST ' });
    expect(user).toMatchObject({ email: 'ana.pop@example.test', language: 'en', hasPassword: true });
    expect((await signIn('ANA.POP@example.test ')).user).toEqual(user);
    await expectRefusal(signUp(server.url, { email: 'ana.pop@example.test' }), 422, 'email_taken', {
      field: 'email',
    });
  });

  test('is the same however a keyboard composes its letters', async () => {
    const { email, user } = await signUp(server.url, { password: 'șantier-nou'.normalize('NFC') });
    expect((await signIn(email, 'șantier-nou'.normalize('NFD'))).user.id).toBe(user.id);
  });

  test('that is wrong is answered like an unknown address', async () => {
    const { email } = await signUp(server.url);
    await expectRefusal(signIn(email, 'not-the-one'), 401, 'wrong_password');
    await expectRefusal(signIn('nobody@example.test'), 401, 'wrong_password');
  });

  test('can be guessed ten times in fifteen minutes, also all at once', async () => {
    const { email, user } = await signUp(server.url);
    const guesses = Array.from({ length: 14 }, (_, index) =>
      signIn(email, `guess-${index}`).catch((error) => error.status),
    );
    expect((await Promise.all(guesses)).sort()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
    await expectRefusal(signIn(email), 429, 'too_many_guesses');
    server.advanceClock(15 * MINUTE_MS);
    expect((await signIn(email)).user.id).toBe(user.id);
  });

  test('that is changed ends the other sign-ins only', async () => {
    const person = await signUp(server.url);
    const otherPhone = clientFor(server.url, (await signIn(person.email)).token);
    await person.patch('/me', { password: 'a-new-password', currentPassword: PASSWORD });
    await expectRefusal(otherPhone.get('/me'), 401, 'not_signed_in');
    await expectRefusal(signIn(person.email), 401, 'wrong_password');
    expect((await signIn(person.email, 'a-new-password')).user).toEqual((await person.get('/me')).user);
  });
});

test('signing out kills that token and no other', async () => {
  const person = await signUp(server.url);
  const otherPhone = clientFor(server.url, (await signIn(person.email)).token);
  expect((await person.send('POST', '/auth/logout')).status).toBe(204);
  await expectRefusal(person.get('/me'), 401, 'not_signed_in');
  expect(await otherPhone.get('/me')).toEqual({ user: person.user, company: null, role: null });
});

test('neither the log nor the database holds a token, a password or an email code', async () => {
  const owner = await foundCompany(server.url);
  const invite = await owner.post('/invites', { email: 'new@example.test', role: 'field' });
  await clientFor(server.url).post('/auth/code/request', { email: owner.email });
  const code = await mailedCode(server.dataDir, owner.email);
  await owner.send('POST', '/auth/login', Buffer.from(`{"password":"${PASSWORD}`));

  const rows = await Promise.all(
    ['users', 'sessions', 'emailCodes'].map((table) => server.db.selectFrom(table).selectAll().execute()),
  );
  expect(log.join('')).toContain('/auth/code/request');
  for (const secret of [owner.token, PASSWORD, `"${code}"`])
    expect(log.join('') + JSON.stringify(rows)).not.toContain(secret);
  expect(log.join('')).not.toContain(invite.code);
});

describe('one’s account', () => {
  const confirmed = { currentPassword: PASSWORD };

  test('keeps the fields that an edit leaves out', async () => {
    const person = await signUp(server.url, { language: 'ro' });
    const { user } = await person.patch('/me', { pushToken: 'local-1', email: 'other@example.test' });
    expect(user).toEqual({ ...person.user, pushToken: 'local-1' });
  });

  test('of a member can be deleted, which frees the address and leaves their reports with their name', async () => {
    const { owner, worker, report } = await buildFirm(server.url);
    const { id } = await worker.post('/reports', report());
    await worker.delete('/me', confirmed);
    await expectRefusal(worker.get('/me'), 401, 'not_signed_in');
    await expectRefusal(signIn(worker.email), 401, 'wrong_password');
    expect(await owner.get(`/reports/${id}`)).toMatchObject({ authorName: 'Will Worker' });
    expect((await signUp(server.url, { email: worker.email })).user.id).not.toBe(worker.user.id);
  });

  test('of an owner goes last, on the company’s name, and takes the company along', async () => {
    const { company, owner, manager, worker, expense } = await buildFirm(server.url);
    await manager.post('/expenses', expense({ attachmentIds: [(await manager.upload(pdf())).mediaId] }));
    const neighbour = await foundCompany(server.url);
    await hire(neighbour, 'field');

    await expectRefusal(owner.delete('/me?confirmName=Test Builders', confirmed), 422, 'members_remain');
    for (const { memberId } of [manager, worker]) await owner.delete(`/members/${memberId}`);
    await expectRefusal(owner.delete('/me?confirmName=Test', confirmed), 422, 'name_mismatch');
    await owner.delete('/me?confirmName=Test Builders', confirmed);

    for (const table of ['projects', 'costs', 'media', 'invites', 'notifications']) {
      expect(
        await server.db.selectFrom(table).select('id').where('companyId', '=', company.id).execute(),
      ).toEqual([]);
    }
    expect(await server.db.selectFrom('totals').selectAll().execute()).toEqual([]);
    expect(await neighbour.all('/members')).toHaveLength(2);
  });
});
