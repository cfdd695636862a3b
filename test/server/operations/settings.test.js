import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../../../server/settings.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/bunkside',
  JWT_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://bunkside.example/',
  SMTP_URL: 'smtps://user:password@mail.example',
  MAIL_FROM: 'Bunkside <mail@bunkside.example>',
  PHOTO_DIR: '/var/lib/bunkside',
};
const MALFORMED_VARIABLES = {
  DATABASE_URL: 'mysql://localhost/bunkside',
  JWT_SECRET: 'short',
  PUBLIC_URL: 'https://bunkside.example/path',
  SMTP_URL: 'mail.example',
  MAIL_FROM: 'Bunkside',
  PORT: 'eighty',
  TRUST_PROXY: 'true',
  GEOCODER_URL: 'photon',
  MAPBOX_TOKEN: 'sk.secret',
};

for (const name of Object.keys(REQUIRED_VARIABLES)) {
  test(`a missing ${name} is named`, () => {
    assert.throws(() => readSettings({ ...REQUIRED_VARIABLES, [name]: ' ' }), {
      message: `${name} is required`,
    });
  });
}

for (const [name, value] of Object.entries(MALFORMED_VARIABLES)) {
  test(`a malformed ${name} is named`, () => {
    assert.throws(() => readSettings({ ...REQUIRED_VARIABLES, [name]: value }), {
      message: new RegExp(`^${name} must`),
    });
  });
}

test('by default the server listens on loopback and trusts no proxy', () => {
  const { host, trustProxy } = readSettings(REQUIRED_VARIABLES);

  assert.deepEqual({ host, trustProxy }, { host: '127.0.0.1', trustProxy: false });
});

for (const range of ['10.0.0.0/99', '10.0.0.0/eight', '0.0.0.0/0']) {
  test(`TRUST_PROXY is named for the range ${range}`, () => {
    assert.throws(() => readSettings({ ...REQUIRED_VARIABLES, TRUST_PROXY: range }), {
      message: /^TRUST_PROXY must/,
    });
  });
}

test('TRUST_PROXY accepts addresses, ranges and range names', () => {
  const proxyList = '::1, 10.0.0.0/8, loopback';
  assert.equal(readSettings({ ...REQUIRED_VARIABLES, TRUST_PROXY: proxyList }).trustProxy, proxyList);
});
