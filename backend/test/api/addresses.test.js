/** An account's email address: proving it, claiming what was made under it, correcting it, and erasing it. */
import { describe, expect, test } from '@jest/globals';

import { resetPassword } from '../../app/account/resetPassword.js';
import { addSite, buildFirm, clientFor, foundCompany, hire, PASSWORD, signUp } from '../support/index.js';
import { expectRefusal, MINUTE_MS, serverForTests } from '../support/suite.js';
import { newAddress, visitorOf } from '../support/visitors.js';

const log = [];
const server = serverForTests({ logStream: { write: (line) => log.push(line) } });
const device = () => visitorOf(server);
const confirmed = { currentPassword: PASSWORD };

describe('the first proof of an address', () => {
  test('ends the invite that a stranger kept, also for a program that never answers the question', async () => {
    const stranger = await foundCompany(server.url);
    const accomplice = await signUp(server.url);
    const { code } = await stranger.post('/invites', { email: accomplice.email, role: 'manager' });

    const holder = await device().signInByCode(stranger.email);
    expect(holder.user).toMatchObject({ id: stranger.user.id, hasPassword: false, needsClaim: true });
    await addSite(holder);
    await expectRefusal(accomplice.post('/invites/accept', { code }), 422, 'invite_invalid');
    await expectRefusal(stranger.get('/projects'), 401, 'not_signed_in');
  });

  test('lets nothing be written where a colleague could read it, until the holder says that it is theirs', async () => {
    const { manager, worker, owner, report } = await buildFirm(server.url);
    const [asOwner, asWorker] = [
      await device().signInByCode(owner.email),
      await device().signInByCode(worker.email),
    ];
    await expectRefusal(addSite(asOwner), 403, 'claim_needed');
    await expectRefusal(asOwner.upload(Buffer.from('a bill')), 403, 'claim_needed');
    await expectRefusal(asWorker.post('/reports', report()), 403, 'claim_needed');
    expect(await manager.all('/reports')).toEqual([]);

    // A second tap changes nothing.
    for (let taps = 0; taps < 2; taps++)
      expect((await asWorker.post('/me/claim', { isMine: true })).user.needsClaim).toBe(false);
    await asWorker.post('/reports', report());
    await expectRefusal(asWorker.post('/me/claim', { isMine: false }), 422, 'already_claimed');
  });

  test('starts a holder who disowns the account clean, and deletes nothing of the earlier one', async () => {
    const { owner, manager, company } = await buildFirm(server.url);
    const holder = await device().signInByCode(owner.email);
    const { token, user } = await holder.post('/me/claim', { isMine: false });
    const clean = clientFor(server.url, token);

    expect(user).toMatchObject({ email: owner.email, needsClaim: false });
    expect(await clean.get('/me')).toEqual({ user, company: null, role: null });
    await expectRefusal(holder.get('/me'), 401, 'not_signed_in');
    await clean.patch('/me', { password: 'a-new-password' });
    expect((await device().signIn(owner.email, 'a-new-password')).user.id).toBe(user.id);
    expect(user.id).not.toBe(owner.user.id);

    // It may have been an honest slip of the finger, so whoever runs the server can hand the account back.
    const { email } = (await manager.all('/members')).find(({ role }) => role === 'owner');
    expect(log.join('')).toContain(email);
    const back = await device().signIn(email, (await resetPassword(server.db, email)).password);
    expect((await back.get('/me')).company.id).toBe(company.id);
  });

  test('does not let a phone that is picked up later disown the account', async () => {
    const holder = await device().signInByCode((await foundCompany(server.url)).email);
    server.advanceClock(15 * MINUTE_MS);
    await expectRefusal(holder.post('/me/claim', { isMine: false }), 403, 'confirmation_needed');
  });

  test('asks nothing of someone who is new', async () => {
    expect((await device().signInByCode(newAddress())).user.needsClaim).toBe(false);
  });
});

test('a code can be told to make no account, and then still works', async () => {
  const [phone, email] = [device(), newAddress()];
  const code = await phone.askForCode(email);
  await expectRefusal(phone.verify(email, code, { createAccount: false }), 422, 'no_account');
  expect(await server.db.selectFrom('users').selectAll().where('email', '=', email).execute()).toEqual([]);
  expect((await phone.verify(email, code)).user.email).toBe(email);
});

describe('a mistyped address', () => {
  test('is corrected with the password, and the old one opens the account no more', async () => {
    const owner = await foundCompany(server.url);
    const worker = await hire(owner, 'field');
    const newEmail = newAddress();
    const correct = (email) => worker.patch('/me', { newEmail: email, ...confirmed });
    await expectRefusal(correct(owner.email), 422, 'email_taken', { field: 'newEmail' });

    expect((await correct(newEmail.toUpperCase())).user.email).toBe(newEmail);
    expect((await device().signIn(newEmail)).user.id).toBe(worker.user.id);
    expect((await device().signInByCode(worker.email)).user.id).not.toBe(worker.user.id);
    expect(JSON.stringify([await owner.all('/members'), await owner.all('/invites')])).not.toContain(
      worker.email,
    );
  });

  test('is no way to pass for the proven holder of another', async () => {
    const stranger = await device().signInByCode(newAddress());
    const newEmail = newAddress();
    await expectRefusal(stranger.patch('/me', { newEmail }), 422, 'password_needed');
    await stranger.patch('/me', { password: PASSWORD });
    await stranger.patch('/me', { newEmail });

    expect((await device().signInByCode(newEmail)).user).toMatchObject({
      hasPassword: false,
      needsClaim: true,
    });
    await expectRefusal(stranger.get('/me'), 401, 'not_signed_in');
  });
});

describe('a deleted account’s address', () => {
  test('is gone from every company’s invites', async () => {
    const [owner, rival] = [await foundCompany(server.url), await foundCompany(server.url)];
    const worker = await device().signInByCode(newAddress());
    const invite = { email: worker.email, role: 'field' };
    await rival.post('/invites', invite);
    await worker.post('/invites/accept', await owner.post('/invites', invite));
    await device().askForCode(worker.email);

    await worker.delete('/me');
    expect(await owner.all('/invites')).toMatchObject([{ email: '', status: 'used' }]);
    expect(await rival.all('/invites')).toMatchObject([{ email: '', status: 'revoked' }]);
    for (const table of ['users', 'invites', 'emailCodes'])
      expect(JSON.stringify(await server.db.selectFrom(table).selectAll().execute())).not.toContain(
        worker.email,
      );
  });

  test('is gone too when it was invited under another', async () => {
    const [owner, worker] = [await foundCompany(server.url), await signUp(server.url)];
    await worker.post(
      '/invites/accept',
      await owner.post('/invites', { email: newAddress(), role: 'field' }),
    );
    await worker.delete('/me', confirmed);
    expect(await owner.all('/invites')).toMatchObject([{ email: '', status: 'used' }]);
  });

  test('that was never proven leaves its real holder’s invite open', async () => {
    const [owner, stranger] = [await foundCompany(server.url), await signUp(server.url)];
    await owner.post('/invites', { email: stranger.email, role: 'field' });
    await stranger.delete('/me', confirmed);
    expect(await owner.all('/invites')).toMatchObject([{ email: stranger.email, status: 'open' }]);
  });
});
