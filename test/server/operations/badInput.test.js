import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_JSON_BODY_BYTES, MAX_PHOTO_BYTES, MAX_SOCKET_FRAME_BYTES } from '@bunkside/rules/limits.js';
import fc from 'fast-check';
import sharp from 'sharp';
import { connectChat, openSocket } from '../../support/chatClient.js';
import { createActivity, createHostel } from '../../support/factories.js';
import { postPhoto } from '../../support/photos.js';
import {
  CALLER_FACTORIES,
  prepareRequest,
  ROUTE_CATALOG,
  sendPreparedRequest,
} from '../../support/routeCatalog/index.js';
import { createDeployment } from '../../support/serverProcess.js';

const server = await createDeployment();
after(() => server.destroy());
await server.startProcess({ execArgv: ['--max-old-space-size=512'] });

const SEED = 20270108;
const BAD_VALUES = [
  ...[
    null,
    undefined,
    true,
    -1,
    0.5,
    2 ** 31,
    1e308,
    [],
    {},
    [null],
    [[]],
    { toString: 1 },
    { constructor: 1 },
  ],
  ...[
    '',
    'nul\0character',
    'lone\ud800surrogate',
    'x'.repeat(3000),
    "'; --",
    '%',
    '0000-00-00',
    '9999-12-31T23:59',
    '1000-01-01T00:00',
    '1000-01-01',
  ],
  ...fc.sample(fc.jsonValue({ maxDepth: 3 }), { seed: SEED, numRuns: 4 }),
];
const DEEPLY_NESTED_JSON = `${'['.repeat(7000)}${']'.repeat(7000)}`;
const MALFORMED_TEXTS = [
  '{',
  '\0',
  '{"__proto__":{"a":1}}',
  DEEPLY_NESTED_JSON,
  `{"type":"send","body":${DEEPLY_NESTED_JSON}}`,
];
const MALFORMED_PARAMETERS = [
  '1',
  'undefined',
  '%00',
  '%E0%A4%A',
  '..%2F..%2Fpackage.json',
  'x'.repeat(500),
  crypto.randomUUID(),
];

/** Returns copies of `value` in which it, or one of its descendants, is replaced by a bad value. */
function listMutations(value) {
  if (typeof value !== 'object' || value === null) return BAD_VALUES;
  const replaceChild = (key, child) =>
    Array.isArray(value) ? value.with(key, child) : { ...value, [key]: child };
  return [
    ...BAD_VALUES,
    ...Object.keys(value).flatMap((key) =>
      listMutations(value[key]).map((child) => replaceChild(key, child)),
    ),
  ];
}

function listBadRequests(request) {
  const { route, params, query = {}, body } = request;
  return [
    ...params.flatMap((_, index) =>
      MALFORMED_PARAMETERS.map((text) => ({ ...request, params: params.with(index, text) })),
    ),
    ...Object.keys(query).flatMap((name) => [
      { ...request, query: `${name}=1&${name}=2` },
      ...BAD_VALUES.map((value) => ({
        ...request,
        query: { ...query, [name]: typeof value === 'string' ? value : JSON.stringify(value) },
      })),
    ]),
    { ...request, query: 'constructor=1&status=%00&page=-1' },
    ...(route.startsWith('GET')
      ? []
      : listMutations(body).map((mutation) => ({ ...request, body: mutation }))),
  ];
}

for (const [route, { allowed }] of Object.entries(ROUTE_CATALOG)) {
  test(`${route} never answers bad input with 500`, async () => {
    const hostel = await createHostel(server);
    const caller = await CALLER_FACTORIES[allowed.includes('guest') ? 'guest' : allowed.at(-1)](
      server,
      hostel,
    );
    const request = await prepareRequest(server, route, { hostel, caller });

    for (const badRequest of listBadRequests(request)) {
      const { status } = await sendPreparedRequest(caller, badRequest);
      assert.notEqual(status, 500, JSON.stringify(badRequest).slice(0, 1000));
    }
  });
}

test('a malformed id answers 404, exactly as a missing record does', async () => {
  const { owner } = await createHostel(server);

  for (const id of MALFORMED_PARAMETERS) {
    const { status, body } = await owner.get(`/activities/${id}`);
    assert.deepEqual([status, body.code], [404, 'not_found'], id);
  }
});

test('a body that is malformed or deeply nested answers 400', async () => {
  for (const body of MALFORMED_TEXTS) {
    const response = await fetch(`${server.url}/guest/join`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body,
    });
    assert.equal(response.status, 400);
  }
});

test('a bad auth frame never gives an internal error', async () => {
  const { owner } = await createHostel(server);

  for (const frame of listMutations({ type: 'auth', token: owner.token, after: 0 })) {
    const client = await openSocket(server);
    client.sendFrame(frame);
    const answer = await client.waitForFrame(({ type }) => type === 'error' || type === 'ready');
    assert.notEqual(answer.code, 'internal_error');
    client.socket.close();
  }
});

test('a bad send frame never gives an internal error', async () => {
  const { owner } = await createHostel(server);
  const chat = await connectChat(server, owner);

  listMutations({ type: 'send', body: 'Hello', clientId: '1', broadcast: false, replyToId: null }).forEach(
    chat.sendFrame,
  );
  for (const text of MALFORMED_TEXTS) chat.socket.send(text);
  await chat.sendMessage('Last');

  assert.deepEqual(
    chat.frames.filter(({ code }) => code === 'internal_error'),
    [],
  );
});

test('a JSON body over 100 kB answers 413', async () => {
  const { owner } = await createHostel(server);

  const { status, body } = await owner.post('/places', { note: 'x'.repeat(MAX_JSON_BODY_BYTES) });

  assert.equal(status, 413);
  assert.match(body.message, /100 kB/);
});

test('a frame over 16 kB closes the socket with "message too big"', async () => {
  const chat = await connectChat(server, (await createHostel(server)).owner);

  chat.sendFrame({ type: 'send', body: 'x'.repeat(MAX_SOCKET_FRAME_BYTES) });

  assert.equal(await chat.closed, 1009);
});

test('a photo over 10 MB answers 413', async () => {
  const { owner } = await createHostel(server);

  assert.equal((await postPhoto(owner, Buffer.alloc(MAX_PHOTO_BYTES + 1))).status, 413);
});

test('a photo over 120 megapixels answers 413', async () => {
  const { owner } = await createHostel(server);
  const png = await sharp({ create: { width: 11_000, height: 11_000, channels: 3, background: 'white' } })
    .toColourspace('b-w')
    .png()
    .toBuffer();

  assert.equal((await postPhoto(owner, png)).status, 413);
});

test('the 1,001st sign-up of an activity is refused', async () => {
  const hostel = await createHostel(server);
  const activity = await createActivity(server, hostel, { signup_count: 1000 });

  const { body } = await hostel.owner.post('/signups', { activityId: activity.id, name: 'Ana' });

  assert.equal(body.code, 'signup_limit');
});

test('the 1,001st place of a hostel is refused', async () => {
  const hostel = await createHostel(server);
  await server.pool.query(
    `INSERT INTO places (hostel_id, name, category, lat, lng) SELECT $1, 'Bar', 'bar', 0, 0 FROM generate_series(1, 1000)`,
    [hostel.id],
  );

  const { body } = await hostel.owner.post('/places', { name: 'Bar', category: 'bar', lat: 0, lng: 0 });

  assert.equal(body.code, 'place_limit_reached');
});
