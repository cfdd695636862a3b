import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hostelClosureSchema } from '@bunkside/rules/hostelClosure.js';
import { formatInviteCode, inviteRedemptionSchema } from '@bunkside/rules/invites.js';
import { staffSignUpSchema } from '@bunkside/rules/staffAccounts.js';

function validateSignUpField(name, value) {
  return staffSignUpSchema.validateSyncAt(name, { [name]: value });
}

function isClosureConfirmed(confirmation) {
  return hostelClosureSchema.isValidSync({ confirmation }, { context: { hostelName: 'João’s House' } });
}

test('an invite code ignores case, spaces and hyphens', () => {
  assert.deepEqual(inviteRedemptionSchema.validateSync({ inviteCode: ' ab cd-2345 ' }), {
    inviteCode: 'ABCD2345',
  });
});

test('an invite code of the wrong length is refused', () => {
  assert.throws(() => validateSignUpField('inviteCode', 'ABCD234'), /8 letters and numbers/);
});

test('a blank invite code at sign-up means no invite', () => {
  assert.equal(validateSignUpField('inviteCode', '  '), null);
});

test('an invite code is formatted in two groups', () => {
  assert.equal(formatInviteCode('ABCD2345'), 'ABCD 2345');
});

test('a staff password keeps its surrounding spaces', () => {
  assert.equal(validateSignUpField('password', ' pass word '), ' pass word ');
});

test('a staff password needs 8 code points', () => {
  assert.throws(() => validateSignUpField('password', '🔑'.repeat(7)), /at least 8 characters/);
});

test('a staff password has at most 128 code points', () => {
  assert.throws(() => validateSignUpField('password', 'a'.repeat(129)), /at most 128 characters/);
});

test('the closure confirmation ignores case, accents and the kind of apostrophe', () => {
  assert.equal(isClosureConfirmed(" joao's house "), true);
});

test('part of the hostel’s name does not confirm a closure', () => {
  assert.equal(isClosureConfirmed('João'), false);
});
