import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRows } from '../../../server/database/queries.js';
import { connectChat } from '../../support/chatClient.js';
import { createActivity, createGuest, createHostel } from '../../support/factories.js';
import { createDeployment } from '../../support/serverProcess.js';

const KILL_COUNT = 20;
const GUESTS_PER_ROUND = 6;
const MESSAGES_PER_GUEST = 10;
const ACTIVITY_CAPACITY = 4;

/** Sends numbered messages until the socket closes. An unconfirmed one is repeated on the next call. */
async function sendRemainingMessages(chat, sender) {
  while (sender.confirmedCount < MESSAGES_PER_GUEST) {
    const body = `${sender.id}.${sender.confirmedCount}`;
    const answer = await chat.sendMessage(body, { clientId: body }).catch(() => null);
    if (!answer) return;
    assert.equal(answer.type, 'message:new');
    sender.confirmedCount += 1;
  }
}

/** Kills the server at a different point of each round, and records what its clients were told. */
async function runCrashRounds(deployment) {
  let serverProcess = await deployment.startProcess();
  const hostel = await createHostel(deployment);
  const observed = { senders: [], receivedBodies: [], seatedGuestIds: [] };
  let lastSeq = 0;

  for (let round = 1; round <= KILL_COUNT; round += 1) {
    const activity = await createActivity(deployment, hostel, { capacity: ACTIVITY_CAPACITY });
    const guests = await Promise.all(
      Array.from({ length: GUESTS_PER_ROUND }, () => createGuest(deployment, hostel)),
    );
    const senders = guests.map((guest) => ({ ...guest, confirmedCount: 0 }));
    observed.senders.push(...senders);
    const reader = await connectChat(deployment, hostel.owner, { after: lastSeq });
    const chats = await Promise.all(senders.map((sender) => connectChat(deployment, sender)));

    const sending = senders.map((sender, index) => sendRemainingMessages(chats[index], sender));
    const signingUp = guests.map(async (guest) => {
      const response = await guest.post(`/activities/${activity.id}/signup`).catch(() => null);
      if (response?.status < 300) observed.seatedGuestIds.push(guest.id);
    });
    await reader.waitForFrame((frame) => frame.seq >= reader.greeting.seq + 2 * round);
    await serverProcess.kill('SIGKILL');
    await Promise.all([...sending, ...signingUp, reader.closed]);
    observed.receivedBodies.push(...reader.getBodies());
    lastSeq = reader.frames.findLast((frame) => frame.seq).seq;

    serverProcess = await deployment.startProcess();
    await Promise.all(
      senders.map(async (sender) => sendRemainingMessages(await connectChat(deployment, sender), sender)),
    );
  }
  observed.receivedBodies.push(
    ...(await connectChat(deployment, hostel.owner, { after: lastSeq })).getBodies(),
  );
  return observed;
}

test(`after ${KILL_COUNT} SIGKILLs during chat and sign-ups`, async (context) => {
  const deployment = await createDeployment();
  context.after(() => deployment.destroy());
  const { senders, receivedBodies, seatedGuestIds } = await runCrashRounds(deployment);
  const storedBodies = (await queryRows(deployment.pool, 'SELECT body FROM messages ORDER BY seq')).map(
    ({ body }) => body,
  );

  await context.test('each sender’s messages are stored once, in order', () => {
    for (const { id } of senders) {
      const expectedBodies = Array.from({ length: MESSAGES_PER_GUEST }, (_, index) => `${id}.${index}`);
      assert.deepEqual(
        storedBodies.filter((body) => body.startsWith(id)),
        expectedBodies,
      );
    }
  });

  await context.test('a reader received every message once, in order', () => {
    assert.deepEqual(receivedBodies, storedBodies);
  });

  await context.test('every confirmed sign-up is stored', async () => {
    const rows = await queryRows(deployment.pool, 'SELECT FROM signups WHERE membership_id = ANY($1)', [
      seatedGuestIds,
    ]);
    assert.notEqual(seatedGuestIds.length, 0);
    assert.equal(rows.length, seatedGuestIds.length);
  });

  await context.test('each count equals its rows and is within capacity', async () => {
    const inconsistentRows = await queryRows(
      deployment.pool,
      `SELECT id FROM activities
        WHERE signup_count > capacity OR signup_count <> (SELECT count(*) FROM signups WHERE activity_id = activities.id)`,
    );
    assert.deepEqual(inconsistentRows, []);
  });
});
