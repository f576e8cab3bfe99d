/** Signing in with a code, mailed through a real SMTP server on this machine. */
import { text } from 'node:stream/consumers';

import { afterAll, afterEach, beforeAll, describe, expect, test } from '@jest/globals';
import { SMTPServer } from 'smtp-server';

import {
  clientFor,
  codeIn,
  foundCompany,
  mailedCode,
  PASSWORD,
  signUp,
  startStandIn,
} from '../support/index.js';
import { expectRefusal, MINUTE_MS, serverForTests } from '../support/suite.js';
import { newAddress } from '../support/visitors.js';

describe('with a mail server', () => {
  const inbox = new Map();
  let isDown = false;
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' && !isDown ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('bounce') ? new Error('No mailbox') : null),
    async onData(stream, { envelope }, done) {
      inbox.set(envelope.rcptTo[0].address, await text(stream));
      done();
    },
  });
  const env = { LOG_LEVEL: 'silent', MAIL_FROM: 'office@example.test' };
  beforeAll(async () => {
    await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
    env.SMTP_URL = `smtp://office:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  });
  afterAll(() => new Promise((resolve) => smtp.close(resolve)));
  afterEach(() => {
    isDown = false;
  });
  const server = serverForTests({ env });

  const anyone = () => clientFor(server.url);
  const verify = (email, code) => anyone().post('/auth/code/verify', { email, code });
  const wrong = (code) => (code === '000000' ? '000001' : '000000');
  async function codeFor(email, language) {
    await anyone().post('/auth/code/request', { email, language });
    return codeIn(inbox.get(email));
  }

  test('a request is answered the same for any address, and never with the code', async () => {
    const { email } = await signUp(server.url);
    for (const address of [email, newAddress()]) {
      const { status, body } = await anyone().send('POST', '/auth/code/request', { email: address });
      expect([status, body]).toEqual([202, { sendsMail: true }]);
      expect(inbox.get(address)).toContain('office@example.test');
    }
  });

  test('a code creates the account, in the language of the mail, and works once', async () => {
    const email = newAddress();
    const code = await codeFor(email, 'de');
    expect(inbox.get(email)).toContain('Ihr Anmeldecode');
    const typed = { email, code: `${code.slice(0, 3)} ${code.slice(3)}`, language: 'de' };
    expect((await anyone().post('/auth/code/verify', typed)).user).toMatchObject({
      email,
      language: 'de',
      hasPassword: false,
    });
    await expectRefusal(verify(email, code), 401, 'wrong_code');
  });

  test('the first code shuts out whoever signed up under the address, and a later one shuts out nobody', async () => {
    const squatter = await signUp(server.url);
    const { email } = squatter;
    const { token, user } = await verify(email, await codeFor(email));
    expect(user).toMatchObject({ id: squatter.user.id, hasPassword: false });
    await expectRefusal(squatter.get('/me'), 401, 'not_signed_in');
    await expectRefusal(anyone().post('/auth/login', { email, password: PASSWORD }), 401, 'wrong_password');

    const holder = clientFor(server.url, token);
    await holder.patch('/me', { password: 'a-new-password' });
    await verify(email, await codeFor(email));
    expect((await holder.get('/me')).user.hasPassword).toBe(true);
  });

  test('a code lasts five tries', async () => {
    for (const [wrongTries, status] of [
      [4, 200],
      [5, 401],
    ]) {
      const email = newAddress();
      const code = await codeFor(email);
      for (let tries = 0; tries < wrongTries; tries++)
        await expectRefusal(verify(email, wrong(code)), 401, 'wrong_code');
      expect((await anyone().send('POST', '/auth/code/verify', { email, code })).status).toBe(status);
    }
  });

  test('a code lasts ten minutes', async () => {
    const [early, late] = [newAddress(), newAddress()];
    const codes = [await codeFor(early), await codeFor(late)];
    server.advanceClock(9 * MINUTE_MS);
    await verify(early, codes[0]);
    server.advanceClock(MINUTE_MS);
    await expectRefusal(verify(late, codes[1]), 401, 'wrong_code');
  });

  test('new codes bring no new guesses past ten', async () => {
    const email = newAddress();
    for (let round = 0; round < 2; round++) {
      const code = await codeFor(email);
      for (let tries = 0; tries < 5; tries++)
        await expectRefusal(verify(email, wrong(code)), 401, 'wrong_code');
    }
    await expectRefusal(verify(email, await codeFor(email)), 429, 'too_many_guesses');
  });

  test('mail that cannot be sent is not claimed to be', async () => {
    await expectRefusal(codeFor('bounce@example.test'), 500, 'server_error');
  });

  test('a new code that cannot be sent leaves the earlier one working', async () => {
    const email = newAddress();
    const code = await codeFor(email);
    isDown = true;
    await expectRefusal(codeFor(email), 500, 'server_error');
    expect((await verify(email, code)).user.email).toBe(email);
  });

  test('where only members get codes, a mail server that is down fails a stranger’s request like theirs', async () => {
    const closed = await startStandIn({ env: { ...env, NEW_COMPANIES: 'first' } });
    try {
      const { email } = await foundCompany(closed.url);
      isDown = true;
      for (const address of [email, newAddress()])
        await expectRefusal(
          clientFor(closed.url).post('/auth/code/request', { email: address }),
          500,
          'server_error',
        );
    } finally {
      await closed.close();
    }
  });
});

describe('with no mail server', () => {
  const server = serverForTests();

  test('the server says so, and writes the mail to its data folder', async () => {
    const [anyone, email] = [clientFor(server.url), newAddress()];
    expect(await anyone.get('/health')).toMatchObject({ sendsMail: false });
    expect(await anyone.post('/auth/code/request', { email })).toEqual({ sendsMail: false });
    const code = await mailedCode(server.dataDir, email);
    expect((await anyone.post('/auth/code/verify', { email, code })).user.email).toBe(email);
  });

  test('an address cannot be flooded with codes', async () => {
    const email = newAddress();
    const request = () => clientFor(server.url).post('/auth/code/request', { email });
    for (let sent = 0; sent < 10; sent++) await request();
    await expectRefusal(request(), 429, 'too_many_guesses');
  });
});
