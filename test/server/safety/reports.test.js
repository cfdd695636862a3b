import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { createGuest, createHostel, createStaff } from '../../support/factories.js';
import { waitForEmptyQueue } from '../../support/jobs.js';
import { postMessage } from '../../support/postMessage.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();
let hostel;
let reporter;
let author;
let message;

beforeEach(async () => {
  hostel = await createHostel(server);
  reporter = await createGuest(server, hostel, { display_name: 'Anastasia' });
  author = await createGuest(server, hostel, { display_name: 'Benedict' });
  message = await postMessage(server, author, 'Cheap watches');
});

function reportMessage(person, fields) {
  return person.post('/reports', { messageId: message.id, reason: 'spam', ...fields });
}

async function listReports(staff = hostel.owner) {
  return (await staff.get('/reports')).body;
}

async function listDeliveredMail(staff) {
  await waitForEmptyQueue(server);
  return server.mailbox.findMessages(staff.row.email);
}

describe('reporting', () => {
  test('a reported message reaches the queue with its author and its reporter', async () => {
    const { body } = await reportMessage(reporter, { note: 'Third time today' });
    const [{ createdAt, ...report }] = await listReports();
    assert.deepEqual(report, {
      id: body.id,
      reason: 'spam',
      note: 'Third time today',
      reporterName: 'Anastasia',
      subject: {
        id: author.id,
        role: 'guest',
        displayName: 'Benedict',
        photoUrl: null,
        isCurrentGuest: true,
      },
      message: { id: message.id, body: 'Cheap watches', deleted: false, sentAt: message.sentAt },
    });
  });

  test('a reported profile has no message', async () => {
    await reporter.post('/reports', { guestId: author.id, reason: 'offensive' });
    const [report] = await listReports();
    assert.deepEqual([report.subject.id, report.message], [author.id, null]);
  });

  test('a repeated report updates the first', async () => {
    await reportMessage(reporter);
    await reportMessage(reporter, { reason: 'danger' });
    assert.deepEqual(
      (await listReports()).map(({ reason }) => reason),
      ['danger'],
    );
  });

  test('a report of danger goes ahead of older reports', async () => {
    await reportMessage(reporter);
    await reporter.post('/reports', { guestId: author.id, reason: 'danger' });
    const [firstReport] = await listReports();
    assert.equal(firstReport.reason, 'danger');
  });

  test('a report needs exactly one target', async () => {
    assert.equal((await reportMessage(reporter, { messageId: null })).status, 400);
    assert.equal((await reportMessage(reporter, { guestId: author.id })).status, 400);
  });

  test('a guest cannot report their own message', async () => {
    assert.equal((await reportMessage(author)).status, 400);
  });

  test('a target in another hostel answers 404', async () => {
    const otherGuest = await createGuest(server, await createHostel(server));
    assert.equal((await reportMessage(otherGuest)).status, 404);
    assert.equal((await otherGuest.post('/reports', { guestId: author.id, reason: 'spam' })).status, 404);
  });

  test('the eleventh report in an hour is refused', async () => {
    for (let count = 0; count < 10; count += 1) await reportMessage(reporter);
    assert.equal((await reportMessage(reporter)).status, 429);
  });

  test('the queue does not keep the text of a deleted message', async () => {
    await reportMessage(reporter);
    await author.delete(`/messages/${message.id}`);
    const [report] = await listReports();
    assert.deepEqual([report.message.deleted, report.message.body], [true, '']);
  });

  test('a reported message stays in the queue after its author deletes their data', async () => {
    await reportMessage(reporter);
    await author.delete('/me');
    const [report] = await listReports();
    assert.deepEqual([report.subject.displayName, report.message.body], ['Former guest', 'Cheap watches']);
  });
});

describe('report mail', () => {
  test('each staff member gets one mail for two reports of one message', async () => {
    const staff = await createStaff(server, hostel);
    await reportMessage(reporter);
    await reportMessage(await createGuest(server, hostel));
    assert.equal((await listDeliveredMail(staff)).length, 1);
    assert.equal((await listDeliveredMail(hostel.owner)).length, 1);
  });

  test('the mail links to the queue and holds no name, note or message text', async () => {
    await reportMessage(reporter, { note: 'Third time today' });
    const [mail] = await listDeliveredMail(hostel.owner);
    assert.ok(mail.text.includes(`${server.url}/app/reports`));
    assert.doesNotMatch(mail.text + mail.html, /Anastasia|Benedict|Third time|Cheap watches/);
  });
});

describe('a report about a staff message', () => {
  async function reportMessageBy(staff) {
    const { id: messageId } = await postMessage(server, staff, 'Be quiet');
    return (await reportMessage(reporter, { messageId })).body;
  }

  test('it is withheld from its author', async () => {
    const staff = await createStaff(server, hostel);
    const report = await reportMessageBy(staff);
    assert.deepEqual(await listReports(staff), []);
    assert.deepEqual(await listDeliveredMail(staff), []);
    assert.equal((await staff.post(`/reports/${report.id}/resolve`)).status, 404);
  });

  test('a reported owner does not see the reporter’s name', async () => {
    await reportMessageBy(hostel.owner);
    const [report] = await listReports();
    assert.equal(report.reporterName, null);
  });
});

describe('resolving', () => {
  async function reportAndResolve(staff, resolution) {
    const { body: report } = await reportMessage(reporter);
    return staff.post(`/reports/${report.id}/resolve`, resolution);
  }

  test('it closes every report about the same message', async () => {
    await reportMessage(await createGuest(server, hostel));
    await reportAndResolve(hostel.owner);
    assert.deepEqual(await listReports(), []);
  });

  test('dismissing keeps the message', async () => {
    await reportAndResolve(hostel.owner);
    assert.equal((await reporter.get('/messages')).body.length, 1);
  });

  test('deleteMessage removes the message from the chat', async () => {
    await reportAndResolve(hostel.owner, { deleteMessage: true });
    assert.deepEqual((await reporter.get('/messages')).body, []);
  });

  test('staff of another hostel get 404', async () => {
    const otherHostel = await createHostel(server);
    assert.equal((await reportAndResolve(otherHostel.owner)).status, 404);
  });
});
