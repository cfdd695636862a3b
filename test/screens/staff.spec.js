import { DAY_MS } from '@bunkside/rules/time.js';
import { expect, getButton, getField, test } from '../support/browserTest.js';
import { captureScreen } from '../support/captureScreen.js';
import { createAccount, createHostel, createStaff } from '../support/factories.js';
import { createPaidSignup, recordInsight } from '../support/insightFactories.js';
import { requestResetLink } from '../support/staffRequests.js';

const WEEKLY_COUNTS = {
  guestsJoined: [14, 9, 6, 8, 11, 23, 19],
  reservationOpens: [5, 3, 2, 4, 3, 7, 6],
  extensions: [2, 1, 0, 1, 1, 3, 2],
  extensionNights: [4, 1, 0, 3, 2, 7, 3],
  reviewOpens: [3, 2, 1, 0, 2, 4, 5],
};

async function createStaffedHostel(server, name) {
  const hostel = await createHostel(server, { name });
  await createStaff(server, hostel, { name: 'Tiago', email: 'tiago@oldharbour.example' });
  await createStaff(server, hostel, {
    name: 'Maria da Conceição Albuquerque-Fernandes',
    email: 'maria.albuquerque.fernandes@reception.oldharbour.example',
  });
  await hostel.owner.post('/invites');
  return hostel;
}

async function recordMonthOfInsights(server, hostel) {
  for (let daysAgo = 0; daysAgo < 30; daysAgo += 1) {
    const now = new Date(server.clock.now() - daysAgo * DAY_MS);
    for (const [metric, counts] of Object.entries(WEEKLY_COUNTS)) {
      const amount = Math.round(counts[daysAgo % 7] * (1 - daysAgo / 50));
      await recordInsight(server, hostel, { metric, amount, now });
    }
    await createPaidSignup(server, hostel, { amount: '42.50', createdAt: now });
  }
  await createPaidSignup(server, hostel, { amount: '1500', currency: 'JPY' });
}

async function captureSheet(page, buttonName, captureName) {
  await getButton(page, buttonName).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, captureName);
  await getButton(page, 'Close').click();
}

test('staff sign-in and the reset request', async ({ openApp }) => {
  const page = await openApp(null, 'staff-sign-in');
  await getField(page, 'Email').fill('olivia@riverhouse.example');
  await captureScreen(page, 'staff-sign-in');

  await getButton(page, 'Forgotten your password?').click();
  await expect(getButton(page, 'Email me a link')).toBeVisible();
  await captureScreen(page, 'staff-reset-request');

  await getButton(page, 'Email me a link').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen(page, 'staff-reset-sent');
});

test('new password, and an invalid link', async ({ server, openApp }) => {
  const account = await createAccount(server, { email: 'olivia.reset@riverhouse.example' });
  const { token } = await requestResetLink(server, account.row.email);
  const page = await openApp(null, `reset-password#token=${token}`);
  await getField(page, 'New password').fill('a new password');
  await captureScreen(page, 'staff-new-password');

  server.clock.advance(DAY_MS);
  await getButton(page, 'Save and sign in').click();
  await expect(getButton(page, 'Get a new link')).toBeVisible();
  await captureScreen(page, 'staff-invalid-link');
});

test('staff management and its sheets', async ({ server, openApp }) => {
  const hostel = await createStaffedHostel(server, 'The Old Harbour Backpackers & Surf House');
  const page = await openApp(hostel.owner, 'staff');
  await expect(page.getByText(/^Expires/)).toBeVisible();
  await captureScreen(page, 'staff-management');
  await captureSheet(page, /^Tiago/, 'staff-member');
  await captureSheet(page, 'Invite someone', 'staff-invite');
  await captureSheet(page, /^Transfer ownership/, 'staff-transfer');
  await captureSheet(page, /^Close the hostel/, 'staff-close-hostel');
});

test('the transfer sheet with no other staff', async ({ server, openApp }) => {
  const page = await openApp((await createHostel(server)).owner, 'staff');
  await getButton(page, /^Transfer ownership/).click();
  await expect(page.getByText('It’s just you so far')).toBeVisible();
  await captureScreen(page, 'staff-transfer-empty');
});

test('account sheets', async ({ server, openApp }) => {
  const page = await openApp(await createStaff(server, await createHostel(server)), 'profile');
  await captureSheet(page, 'Change password', 'staff-change-password');
  await captureSheet(page, 'Delete my account', 'staff-delete-account');
});

test('invite code sheet', async ({ server, openApp }) => {
  const page = await openApp(await createAccount(server));
  await captureSheet(page, /^I have an invite code/, 'staff-redeem-invite');
});

test('insights with a month of data', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  await recordMonthOfInsights(server, hostel);
  const page = await openApp(hostel.owner, 'insights');
  await expect(page.getByRole('img', { name: /^Guests joined by day/ })).toBeVisible();
  await captureScreen(page, 'insights-week');

  await getButton(page, 'Last 30 days').click();
  await getButton(page, /^Extra nights/).click();
  await page.getByText(/^Counts only/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'insights-month');

  await getButton(page, 'Show as a list').click();
  await captureScreen(page, 'insights-list');
});
