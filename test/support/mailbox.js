import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { waitUntil } from './waitUntil.js';

/**
 * Starts an SMTP server that records parsed messages. It answers 550 for recipients at rejected.example.
 * Setting `isAvailable` to false makes it refuse connections with 421.
 */
export async function startMailbox() {
  const createSmtpError = (responseCode, message) => Object.assign(new Error(message), { responseCode });
  const mailbox = {
    isAvailable: true,
    messages: [],
    findMessages: (address) => mailbox.messages.filter((message) => message.to.value[0].address === address),
    waitForMessage: (address) => waitUntil(() => mailbox.findMessages(address).at(-1)),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (session, callback) =>
      callback(mailbox.isAvailable ? null : createSmtpError(421, 'Unavailable')),
    onRcptTo: ({ address }, session, callback) =>
      callback(address.endsWith('@rejected.example') ? createSmtpError(550, 'No such mailbox') : null),
    async onData(stream, session, callback) {
      mailbox.messages.push(await simpleParser(stream));
      callback();
    },
  });
  // A client that is killed mid-message resets its connection, which must not end the test process.
  server.on('error', () => {});
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  mailbox.url = `smtp://127.0.0.1:${server.server.address().port}`;
  return mailbox;
}
