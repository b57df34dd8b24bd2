import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {afterAll, expect, it} from 'vitest';
import {createSmtpMailer} from '../../src/auth/mailer.js';

const messages: string[] = [];
const relay = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({username, password}, _session, callback) =>
    password === 'p@ss' ? callback(null, {user: username}) : callback(new Error('Wrong password')),
  onRcptTo: ({address}, _session, callback) =>
    callback(address.startsWith('unknown') ? new Error(`No mailbox for ${address}`) : null),
  async onData(stream, _session, callback) {
    messages.push(await text(stream));
    callback();
  },
});
await once(relay.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise<void>(resolve => relay.close(resolve)));

const {port} = relay.server.address() as AddressInfo;
const mailer = createSmtpMailer(`smtp://quoin:p%40ss@127.0.0.1:${port}`, 'Quoin <mail@quoin.test>');

it('delivers a mail through an authenticated relay', async () => {
  await mailer.sendMail({to: 'landlord@quoin.test', subject: 'Code', text: '12345678'});

  expect(messages[0]?.split('\r\n')).toEqual(
    expect.arrayContaining([
      'From: Quoin <mail@quoin.test>',
      'To: landlord@quoin.test',
      '12345678',
    ]),
  );
});

it('omits the recipient from the error of a refused mail', async () => {
  const result = mailer.sendMail({to: 'unknown@quoin.test', subject: 'Code', text: '12345678'});

  await expect(result).rejects.toThrow(/^SMTP delivery failed: code=EENVELOPE, responseCode=550$/);
});
