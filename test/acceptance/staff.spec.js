import { DAY_MS } from '@bunkside/rules/time.js';
import { expect, getButton, getField, getToast, test } from '../support/browserTest.js';
import {
  createAccount,
  createGuest,
  createHostel,
  createStaff,
  STAFF_PASSWORD,
} from '../support/factories.js';
import { extractResetLink, requestResetLink, signInStaff } from '../support/staffRequests.js';

const NEW_PASSWORD = 'a new password';

function expectHome(page) {
  return expect(page.getByRole('tab', { name: 'Info' })).toBeVisible();
}

function expectSignedOut(page) {
  return expect(page).toHaveURL(/\/app\/welcome$/);
}

async function submitNewPassword(page) {
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save and sign in').click();
}

test('an invited person signs up from the shared link, and is signed out when removed', async ({
  server,
  openApp,
}) => {
  const { owner } = await createHostel(server);
  const ownerPage = await openApp(owner, 'staff', { permissions: ['clipboard-read', 'clipboard-write'] });
  await getButton(ownerPage, 'Invite someone').click();
  // Without a share sheet, as in desktop Linux browsers, the invitation is copied.
  await ownerPage.evaluate(() => delete Navigator.prototype.share);
  await getButton(ownerPage, 'Share invite').click();
  await expect(getToast(ownerPage)).toHaveText('Copied, ready to paste');
  const invitation = await ownerPage.evaluate(() => navigator.clipboard.readText());
  await getButton(ownerPage, 'Close').click();

  const staffPage = await openApp(null, invitation.split('/app/')[1]);
  await getField(staffPage, 'Your name').fill('Tiago');
  await getField(staffPage, 'Email').fill('tiago@riverhouse.example');
  await getField(staffPage, 'Password').fill(STAFF_PASSWORD);
  await getButton(staffPage, 'Create account').click();
  await expectHome(staffPage);
  await expect(ownerPage.getByText('No invites waiting')).toBeVisible();

  await getButton(ownerPage, /^Tiago/).click();
  await getButton(ownerPage, 'Remove from staff').click();
  await getButton(ownerPage, 'Yes, remove them').click();
  await expectSignedOut(staffPage);
});

test('an invitee who has an account signs in without retyping the code', async ({ server, openApp }) => {
  const { owner } = await createHostel(server);
  const { body: invite } = await owner.post('/invites');
  const account = await createAccount(server);
  const page = await openApp(null, invite.url.split('/app/')[1]);

  await getButton(page, 'I already have an account').click();
  await getField(page, 'Email').fill(account.row.email);
  await getField(page, 'Password').fill(STAFF_PASSWORD);
  await getButton(page, 'Sign in').click();

  await expectHome(page);
});

test('an account without a hostel signs in and enters an invite code', async ({ server, openApp }) => {
  const { owner } = await createHostel(server);
  const { body: invite } = await owner.post('/invites');
  const account = await createAccount(server);
  const page = await openApp(null);

  await getButton(page, 'Staff sign-in').click();
  await getField(page, 'Email').fill(account.row.email);
  await getField(page, 'Password').fill(STAFF_PASSWORD);
  await page.keyboard.press('Enter');
  await getButton(page, /^I have an invite code/).click();
  await getField(page, 'Invite code').fill(invite.code.toLowerCase());
  await getButton(page, 'Join the team').click();

  await expectHome(page);
});

test('a forgotten password is reset by email, which signs other devices out', async ({ server, openApp }) => {
  const { owner } = await createHostel(server);
  const otherDevicePage = await openApp(owner);
  await expectHome(otherDevicePage);
  const page = await openApp(null, 'staff-sign-in');

  await getField(page, 'Email').fill(owner.row.email);
  await getButton(page, 'Forgotten your password?').click();
  await getButton(page, 'Email me a link').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.goto(extractResetLink(await server.mailbox.waitForMessage(owner.row.email)).url);
  await submitNewPassword(page);

  await expect(page).toHaveURL(/\/app\/info$/);
  await expectSignedOut(otherDevicePage);
});

test('a reset link works in a browser that has a guest session', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  const { token } = await requestResetLink(server, hostel.owner.row.email);
  const page = await openApp(await createGuest(server, hostel), `reset-password#token=${token}`);

  await submitNewPassword(page);

  await expect(page).toHaveURL(/\/app\/info$/);
  await page.goto(`${server.url}/app/staff`);
  await expect(getButton(page, 'Invite someone')).toBeVisible();
});

test('a reset link works in a browser whose stored session has ended', async ({ server, openApp }) => {
  const { owner } = await createHostel(server);
  server.clock.advance(31 * DAY_MS);
  const { token } = await requestResetLink(server, owner.row.email);
  const page = await openApp(owner, `reset-password#token=${token}`);
  await expect(getToast(page)).toHaveText('You’ve been signed out');

  await submitNewPassword(page);

  await expect(page).toHaveURL(/\/app\/info$/);
});

test('changing the password keeps this device signed in and signs the other out', async ({
  server,
  openApp,
}) => {
  const staff = await createStaff(server, await createHostel(server));
  const otherDevicePage = await openApp(staff);
  await expectHome(otherDevicePage);
  const page = await openApp(staff, 'profile');
  // Holds the response until the sockets have reported that the old token ended.
  await page.route('**/me/password', async (route) => {
    const response = await route.fetch();
    await expectSignedOut(otherDevicePage);
    await route.fulfill({ response });
  });

  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(STAFF_PASSWORD);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();

  await expect(getToast(page)).toHaveText('Password changed');
  await page.reload();
  await expect(getButton(page, 'Change password')).toBeVisible();
});

test('an owner transfers the hostel before deleting their account', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  const staffPage = await openApp(await createStaff(server, hostel), 'profile');
  const page = await openApp(hostel.owner, 'profile');

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Transfer or close').click();
  await getButton(page, /^Transfer ownership/).click();
  await getButton(page.getByRole('dialog'), /^Sam/).click();
  await getButton(page, 'Make them the owner').click();
  await expect(getButton(staffPage, /^Insights/)).toBeVisible();

  await expect(page).toHaveURL(/\/app\/profile$/);
  await getButton(page, 'Delete my account').click();
  await getField(page, 'Password').fill(STAFF_PASSWORD);
  await getButton(page, 'Delete for good').click();
  await expectSignedOut(page);
  expect((await signInStaff(server, hostel.owner.row.email)).status).toBe(401);
});

test('closing the hostel takes its typed name and signs its guests out', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  const guestPage = await openApp(await createGuest(server, hostel));
  await expectHome(guestPage);
  const page = await openApp(hostel.owner, 'staff');

  await getButton(page, /^Close the hostel/).click();
  await getField(page, 'Hostel name').fill(hostel.name);
  await getButton(page, 'Close and erase everything').click();

  await expect(page).toHaveURL(/\/app\/create-hostel$/);
  await expectSignedOut(guestPage);
});
