import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connectChat } from '../../support/chatClient.js';
import { createHostel } from '../../support/factories.js';
import {
  CALLER_FACTORIES,
  prepareRequest,
  ROUTE_CATALOG,
  sendPreparedRequest,
} from '../../support/routeCatalog/index.js';
import { createRecordFactory } from '../../support/routeCatalog/records.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();
const UNAUTHENTICATED_KINDS = ['nobody', 'endedGuest', 'removedStaff'];
const CALLERS = Object.keys(CALLER_FACTORIES).flatMap((kind) => [
  { kind, isOutsider: false },
  { kind, isOutsider: true },
]);

/** Returns a new hostel, and a caller who belongs to it or, when `isOutsider`, to another. */
async function createScene({ kind, isOutsider }) {
  const hostel = await createHostel(server);
  return {
    hostel,
    caller: await CALLER_FACTORIES[kind](server, isOutsider ? await createHostel(server) : hostel),
  };
}

function getExpectedOutcome({ allowed, conflicting = [] }, request, { kind, isOutsider }) {
  if (allowed.includes('nobody')) return 'success';
  if (conflicting.includes(kind)) return 409;
  if (!allowed.includes(kind)) return UNAUTHENTICATED_KINDS.includes(kind) ? 401 : 403;
  return isOutsider && request.namesRecord ? 404 : 'success';
}

test('every registered route has a stated rule', () => {
  const registeredRoutes = server.routes
    .filter(({ method }) => method !== 'HEAD')
    .map(({ method, url }) => `${method} ${url}`);

  assert.deepEqual(registeredRoutes.sort(), Object.keys(ROUTE_CATALOG).sort());
});

for (const [route, rule] of Object.entries(ROUTE_CATALOG)) {
  test(`${route} answers each kind of caller as its rule states`, async () => {
    const checkCaller = async (description) => {
      const scene = await createScene(description);
      const request = await prepareRequest(server, route, scene);

      const { status, body } = await sendPreparedRequest(scene.caller, request);

      const isSuccess = status < 400 || (rule.needsBuild && status === 404);
      const expected = getExpectedOutcome(rule, request, description);
      assert.equal(
        isSuccess ? 'success' : status,
        expected,
        JSON.stringify({ ...description, expected, status, body }),
      );
    };
    await Promise.all(CALLERS.map(checkCaller));
  });
}

test('no list holds a record of another hostel', async () => {
  const hostel = await createHostel(server);
  const records = createRecordFactory(server, hostel);
  const messageId = await records.createMessageId();
  await hostel.owner.post(`/messages/${messageId}/broadcast`);
  const recordIds = await Promise.all([
    records.createActivityId(),
    records.createGuestId(),
    records.createPlaceId(),
    records.createBarId(),
    records.createReportId(),
  ]);
  const privateIds = [hostel.id, hostel.owner.id, messageId, (await records.createInvite()).id, ...recordIds];
  const listPaths = Object.entries(ROUTE_CATALOG)
    .filter(([route, { allowed }]) => /^GET [^:]+$/.test(route) && !allowed.includes('nobody'))
    .map(([route]) => route.split(' ')[1]);

  for (const kind of Object.keys(CALLER_FACTORIES)) {
    const { caller } = await createScene({ kind });
    const responseText = JSON.stringify(await Promise.all(listPaths.map(caller.get)));
    assert.deepEqual(
      privateIds.filter((id) => responseText.includes(id)),
      [],
    );
  }
});

const EXPECTED_FRAME_OUTCOMES = {
  nobody: { auth: 'session_ended' },
  removedStaff: { auth: 'session_ended' },
  endedGuest: { auth: 'stay_ended' },
  account: { auth: 'forbidden' },
  waitingGuest: { auth: 'waiting', ping: 'pong', send: 'approval_pending', broadcast: 'approval_pending' },
  guest: { auth: 'ready', ping: 'pong', send: 'message:new', broadcast: 'forbidden' },
  staff: { auth: 'ready', ping: 'pong', send: 'message:new', broadcast: 'message:new' },
  owner: { auth: 'ready', ping: 'pong', send: 'message:new', broadcast: 'message:new' },
};

/** Sends every kind of frame, naming `hostel` where a client could try to, and returns the answers. */
async function collectFrameOutcomes({ hostel, caller }) {
  const getOutcome = (frame) => frame.code ?? frame.type;
  const chat = await connectChat(server, caller);
  if (chat.greeting.type === 'error') return { auth: getOutcome(chat.greeting) };
  chat.sendFrame({ type: 'ping' });
  return {
    auth: getOutcome(chat.greeting),
    ping: getOutcome(await chat.waitForFrame('pong')),
    send: getOutcome(await chat.sendMessage('Hello', { hostelId: hostel.id })),
    broadcast: getOutcome(await chat.sendMessage('News', { hostelId: hostel.id, broadcast: true })),
  };
}

for (const { kind, isOutsider } of CALLERS) {
  test(`the socket answers ${kind}${isOutsider ? ' of another hostel' : ''} as its rule states`, async () => {
    const scene = await createScene({ kind, isOutsider });

    assert.deepEqual(await collectFrameOutcomes(scene), EXPECTED_FRAME_OUTCOMES[kind]);
    if (isOutsider) assert.deepEqual((await scene.hostel.owner.get('/messages')).body, []);
  });
}
