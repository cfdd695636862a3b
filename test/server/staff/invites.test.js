import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@bunkside/rules/time.js';
import { createAccount, createHostel, STAFF_PASSWORD } from '../../support/factories.js';
import { signInStaff, signUpStaff } from '../../support/staffRequests.js';
import { useTestServer } from '../../support/useTestServer.js';

const server = await useTestServer();

async function createHostelWithInvite() {
  const hostel = await createHostel(server);
  const { body: invite } = await hostel.owner.post('/invites');
  return { hostel, owner: hostel.owner, invite };
}

function redeemInvite(account, invite) {
  return account.post('/invites/redeem', { inviteCode: invite.code });
}

test('an invite code has 8 characters and no look-alikes', async () => {
  const { invite } = await createHostelWithInvite();

  assert.match(invite.code, /^[2-9A-HJKMNP-Z]{8}$/);
});

test('an invite states its expiry 7 days later, in hostel time', async () => {
  server.clock.set('2027-07-10T09:00:00Z');

  const { invite } = await createHostelWithInvite();

  assert.match(invite.expiresAt, /^2027-07-17T10:00:\d\d\+01:00$/);
});

test('signing up with an invite makes the account staff of its hostel', async () => {
  const { hostel, invite } = await createHostelWithInvite();

  const { body } = await signUpStaff(server, { inviteCode: invite.code.toLowerCase() });

  const { role, hostelId } = server.context.tokens.verify(body.token);
  assert.deepEqual({ role, hostelId }, { role: 'staff', hostelId: hostel.id });
});

function signInWithInvite(account, inviteCode, password = STAFF_PASSWORD) {
  return server.anonymous.post('/staff/signin', { email: account.row.email, password, inviteCode });
}

test('signing in with an invite makes an account without a hostel staff', async () => {
  const { hostel, invite } = await createHostelWithInvite();

  const { body } = await signInWithInvite(await createAccount(server), invite.code);

  assert.equal(server.context.tokens.verify(body.token).hostelId, hostel.id);
});

test('signing in with a wrong password leaves the invite unused', async () => {
  const { owner, invite } = await createHostelWithInvite();

  const { status } = await signInWithInvite(await createAccount(server), invite.code, 'wrong password');

  assert.equal(status, 401);
  assert.equal((await owner.get('/invites')).body.length, 1);
});

test('staff can sign in with the invite that they have used', async () => {
  const { hostel, invite } = await createHostelWithInvite();
  const account = await createAccount(server);
  await redeemInvite(account, invite);

  const { body } = await signInWithInvite(account, invite.code);

  assert.equal(server.context.tokens.verify(body.token).hostelId, hostel.id);
});

test('an existing account without a hostel redeems an invite', async () => {
  const { hostel, invite } = await createHostelWithInvite();

  const { body } = await redeemInvite(await createAccount(server), invite);

  assert.equal(server.context.tokens.verify(body.token).hostelId, hostel.id);
});

test('of two people who use one invite at once, one gets in', async () => {
  const { owner, invite } = await createHostelWithInvite();

  const responses = await Promise.all([
    signUpStaff(server, { inviteCode: invite.code }),
    signUpStaff(server, { inviteCode: invite.code }),
  ]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 400]);
  assert.equal((await owner.get('/staff')).body.length, 2);
});

test('a refused invite leaves no account behind', async () => {
  const email = 'refused@hostel.example';

  const response = await signUpStaff(server, { email, inviteCode: 'WRONG000' });

  assert.equal(response.body.code, 'invalid_invite');
  assert.equal((await signInStaff(server, email)).status, 401);
});

test('an expired invite is refused', async () => {
  const { invite } = await createHostelWithInvite();
  server.clock.advance(7 * DAY_MS);

  const response = await redeemInvite(await createAccount(server), invite);

  assert.equal(response.body.code, 'invalid_invite');
});

test('a revoked invite is refused', async () => {
  const { owner, invite } = await createHostelWithInvite();
  await owner.delete(`/invites/${invite.id}`);

  const response = await redeemInvite(await createAccount(server), invite);

  assert.equal(response.body.code, 'invalid_invite');
});

test('a used invite stays used after its user deletes their account', async () => {
  const { invite } = await createHostelWithInvite();
  const firstAccount = await createAccount(server);
  await redeemInvite(firstAccount, invite);
  await firstAccount.delete('/me', { password: STAFF_PASSWORD });

  const response = await redeemInvite(await createAccount(server), invite);

  assert.equal(response.body.code, 'invalid_invite');
});

test('an account that has a hostel is refused without consuming the invite', async () => {
  const { owner, invite } = await createHostelWithInvite();
  const otherHostel = await createHostel(server);

  const response = await redeemInvite(otherHostel.owner, invite);

  assert.equal(response.status, 409);
  assert.deepEqual((await owner.get('/invites')).body, [invite]);
});

test('the invite list omits used and expired invites', async () => {
  const { owner } = await createHostelWithInvite();
  server.clock.advance(7 * DAY_MS);
  const { body: usedInvite } = await owner.post('/invites');
  const { body: openInvite } = await owner.post('/invites');
  await redeemInvite(await createAccount(server), usedInvite);

  const { body } = await owner.get('/invites');

  assert.deepEqual(body, [openInvite]);
});

test('revoking another hostel’s invite answers 404', async () => {
  const { invite } = await createHostelWithInvite();
  const otherHostel = await createHostel(server);

  const response = await otherHostel.owner.delete(`/invites/${invite.id}`);

  assert.equal(response.status, 404);
});

test('a hostel has at most 50 unused invites', async () => {
  const { owner } = await createHostel(server);
  await Promise.all(Array.from({ length: 50 }, () => owner.post('/invites')));

  const response = await owner.post('/invites');

  assert.deepEqual([response.status, response.body.code], [409, 'invite_limit']);
});
