import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hashIpAddress } from '../../../server/access/clientHashes.js';
import { normalizeIpAddress } from '../../../server/access/ipAddress.js';

const NORMALIZED_ADDRESSES = [
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['::ffff:c000:207', '192.0.2.7'],
  ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2::'],
  ['2001:0DB8:1:3::1', '2001:db8:1:3::'],
  ['fe80::1%eth0', 'fe80::'],
  ['unknown', 'unknown'],
];

for (const [ipAddress, expected] of NORMALIZED_ADDRESSES) {
  test(`normalizeIpAddress maps ${ipAddress} to ${expected}`, () => {
    assert.equal(normalizeIpAddress(ipAddress), expected);
  });
}

test('two addresses of one /64 share the hash that password failures count against', () => {
  const hashAddress = (ipAddress) => hashIpAddress({ jwtSecret: 'secret' }, 'hostel-id', ipAddress);
  assert.equal(hashAddress('2001:db8:1:2::1'), hashAddress('2001:db8:1:2::2'));
});
