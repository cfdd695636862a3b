import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { MAX_MAILS_PER_DAY } from '@bunkside/rules/limits.js';
import { queryRows } from '../../../server/database/queries.js';
import { getMailLimit } from '../../../server/mail/mailLimit.js';
import { sendSignupMail } from '../../../server/signups/queuedMail.js';
import { createStaff } from '../../support/factories.js';
import { createSignupFixture, createUniqueEmail } from '../../support/signups.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();
const { mailbox } = server;

/** Creates an activity with three entries, two of which have an email. */
async function createRecipients(activityColumns) {
  const fixture = await createSignupFixture(server, activityColumns);
  const emails = [createUniqueEmail(), createUniqueEmail()];
  for (const email of [...emails, null]) await fixture.postEntry({ email });
  return {
    ...fixture,
    emails,
    countMessages: () => emails.map((email) => mailbox.findMessages(email).length),
  };
}

describe('sending confirmations', () => {
  test('emails each address once', async () => {
    const { postConfirmations, countMessages } = await createRecipients();
    assert.deepEqual((await postConfirmations()).body, { sent: 2, failed: 0 });
    assert.deepEqual((await postConfirmations()).body, { sent: 0, failed: 0 });
    assert.deepEqual(countMessages(), [1, 1]);
  });

  test('sends 2 messages when two staff request it together', async () => {
    const { hostel, path, postConfirmations, countMessages } = await createRecipients();
    const colleague = await createStaff(server, hostel);
    const [first, second] = await Promise.all([postConfirmations(), colleague.post(`${path}/confirmations`)]);
    assert.equal(first.body.sent + second.body.sent, 2);
    assert.deepEqual(countMessages(), [1, 1]);
  });

  test('marks nothing as sent while the mail server is down, and says so', async () => {
    const { postConfirmations, getList } = await createRecipients();
    mailbox.isAvailable = false;
    const { status, body } = await postConfirmations();
    assert.equal(status, 503);
    assert.match(body.message, /Nothing was sent\. The mail server can’t be reached/);
    assert.ok((await getList()).signups.every((signup) => signup.confirmationSentAt === null));
  });

  test('succeeds on a later request once the mail server is back', async () => {
    const { postConfirmations, getList } = await createRecipients();
    mailbox.isAvailable = false;
    await postConfirmations();
    mailbox.isAvailable = true;
    assert.deepEqual((await postConfirmations()).body, { sent: 2, failed: 0 });
    assert.ok((await getList()).signups.every((signup) => signup.confirmationError === null));
  });

  test('continues past a rejected address and records why it failed', async () => {
    const { postEntry, postConfirmations, getList } = await createRecipients();
    await postEntry({ email: 'ben@rejected.example' });
    assert.deepEqual((await postConfirmations()).body, { sent: 2, failed: 1 });
    const { confirmationSentAt, confirmationError } = (await getList()).signups.at(-1);
    assert.equal(confirmationSentAt, null);
    assert.match(confirmationError, /refused this address/);
  });

  test('clears the failure when the address is corrected', async () => {
    const { owner, postEntry, postConfirmations } = await createSignupFixture(server);
    const { body: signup } = await postEntry({ email: 'ben@rejected.example' });
    await postConfirmations();
    const { body } = await owner.put(`/signups/${signup.id}`, { email: createUniqueEmail() });
    assert.equal(body.confirmationError, null);
  });

  test('resends to one entry on request', async () => {
    const { postConfirmations, getList, countMessages } = await createRecipients();
    await postConfirmations();
    await postConfirmations({ resend: true, signupId: (await getList()).signups[0].id });
    assert.deepEqual(countMessages(), [2, 1]);
  });

  test('takes over a lease that has expired', async () => {
    const { activity, postConfirmations } = await createRecipients();
    await server.pool.query('UPDATE signups SET confirmation_locked_until = $2 WHERE activity_id = $1', [
      activity.id,
      server.clock.now(),
    ]);
    assert.equal((await postConfirmations()).body.sent, 2);
  });

  test('stops at the hostel’s daily limit', async () => {
    const { hostel, postConfirmations } = await createRecipients();
    await getMailLimit(server.context).consume(`${hostel.id}:signup`, MAX_MAILS_PER_DAY - 1);
    assert.deepEqual((await postConfirmations()).body, { sent: 1, failed: 1 });
    assert.equal((await postConfirmations()).status, 429);
  });

  test('is refused for a draft', async () => {
    const { postConfirmations } = await createRecipients({ status: 'draft' });
    assert.equal((await postConfirmations()).body.code, 'activity_draft');
  });
});

describe('a confirmation', () => {
  let hostel;
  let message;

  before(async () => {
    server.clock.set('2027-07-08T12:00:00Z');
    const fixture = await createRecipients({ title: 'Beer & <b>fado</b>', start_at: '2027-07-10T21:00:00Z' });
    await fixture.postConfirmations();
    hostel = fixture.hostel;
    [message] = mailbox.findMessages(fixture.emails[0]);
  });

  test('comes in the hostel’s name, with replies going to the hostel', () => {
    assert.deepEqual([message.from.value[0].name, message.replyTo.text], [hostel.name, hostel.emails[0]]);
  });

  test('gives the hostel time, meeting point, directions and price in both parts', () => {
    for (const expected of [
      'Saturday 10 July 2027, 22:00',
      'Reception',
      'destination=38.71%2C-9.14',
      '€10.00 (pay in person)',
    ]) {
      assert.ok(message.text.includes(expected) && message.html.includes(expected), expected);
    }
  });

  test('escapes markup in the title', () => {
    assert.doesNotMatch(message.html, /<b>fado/);
  });

  test('attaches a calendar file in UTC', () => {
    assert.match(message.attachments[0].content.toString(), /DTSTART:20270710T210000Z/);
  });
});

describe('queued mail', () => {
  async function promoteGuest(columns) {
    const fixture = await createSignupFixture(server, { capacity: 1 });
    const seatedGuest = await fixture.addSignedUpGuest();
    const guest = await fixture.addWaitingGuest(columns);
    await seatedGuest.delete(`${fixture.path}/signup`);
    const [signup] = (await fixture.getList()).signups;
    return { guest, signup };
  }

  test('tells a promoted guest by email and in the chat', async () => {
    const email = createUniqueEmail();
    const { guest } = await promoteGuest({ email });
    assert.equal((await mailbox.waitForMessage(email)).subject, 'You’re in: Pub crawl');
    assert.equal((await guest.get('/messages')).body.at(-1).notice.kind, 'seat_granted');
  });

  test('leaves no name or email in the job queue', async () => {
    mailbox.isAvailable = false;
    const { signup } = await promoteGuest({ email: createUniqueEmail() });
    const jobs = await queryRows(
      server.pool,
      "SELECT payload FROM graphile_worker._private_jobs WHERE payload->>'signupId' = $1",
      [signup.id],
    );
    assert.deepEqual(jobs, [{ payload: { kind: 'seat_granted', signupId: signup.id } }]);
  });

  test('announces a cancellation, with a calendar file that cancels the event', async () => {
    const { owner, path, emails } = await createRecipients();
    await owner.put(path, { status: 'cancelled', emailSigners: true });
    const message = await mailbox.waitForMessage(emails[0]);
    assert.equal(message.subject, 'Cancelled: Pub crawl');
    assert.match(message.attachments[0].content.toString(), /STATUS:CANCELLED/);
  });

  test('gives the new meeting point of a moved activity', async () => {
    const { owner, path, emails } = await createRecipients();
    await owner.put(path, { meetingPoint: { label: 'Old Pier', lat: 38.7, lng: -9.1 }, emailSigners: true });
    assert.match((await mailbox.waitForMessage(emails[0])).text, /Meeting point: Old Pier/);
  });

  test('drops a seat message once the activity is cancelled', async () => {
    const { owner, path, getList, countMessages } = await createRecipients();
    await owner.put(path, { status: 'cancelled' });
    await sendSignupMail(server.context, { kind: 'seat_granted', signupId: (await getList()).signups[0].id });
    assert.deepEqual(countMessages(), [0, 0]);
  });
});
