import nodemailer from 'nodemailer';

const TIMEOUT_MS = 10_000;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  // nodemailer ignores other options when it is given a URL, and reads them from the query instead.
  const url = new URL(smtpUrl);
  for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, TIMEOUT_MS);
  }
  const transport = nodemailer.createTransport(url.href);
  const senderAddress = /<(.+)>/.exec(mailFrom)?.[1] ?? mailFrom;

  return {
    /** Sends one message to the single address `to`. Resolves once the SMTP server has accepted it. */
    async send({ to, senderName, ...message }) {
      await transport.sendMail({
        ...message,
        from: senderName ? { name: senderName, address: senderAddress } : mailFrom,
        to: { name: '', address: to },
      });
    },
  };
}

/** Returns true for an SMTP 5xx reply to the recipient or the message, which a retry cannot fix. */
export function isPermanentMailError(error) {
  return error.responseCode >= 500 && ['RCPT TO', 'DATA'].includes(error.command);
}
