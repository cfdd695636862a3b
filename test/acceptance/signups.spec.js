import { readFile } from 'node:fs/promises';
import { expect, getButton, getField, getToast, test } from '../support/browserTest.js';
import { createGuest, createStaff } from '../support/factories.js';
import { createSignupFixture, createUniqueEmail } from '../support/signups.js';

function getGroup(page, name) {
  return page.getByRole('group', { name, exact: true });
}

function getPaidSwitch(page, name) {
  return page.getByRole('switch', { name: `Paid: ${name}` });
}

function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

async function readDownload(page, locator) {
  const [download] = await Promise.all([page.waitForEvent('download'), locator.click()]);
  return readFile(await download.path(), 'utf8');
}

test('check 4: a third guest gets "Activity full" and the count stays 2/2', async ({ server, openApp }) => {
  const { hostel, activity, addSignedUpGuest } = await createSignupFixture(server, { capacity: 2 });
  await addSignedUpGuest();
  await addSignedUpGuest();
  const page = await openApp(await createGuest(server, hostel), `activities/${activity.id}`);

  await getButton(page, 'Sign up').click();

  await expect(getToast(page)).toHaveText('Activity full');
  await expect(getVisibleText(page, '2/2')).toBeVisible();
});

test('check 5: Cancel lowers the count by 1 and restores Sign up', async ({ server, openApp }) => {
  const { hostel, activity, addSignedUpGuest } = await createSignupFixture(server, { capacity: 2 });
  await addSignedUpGuest();
  const page = await openApp(await createGuest(server, hostel), `activities/${activity.id}`);
  await getButton(page, 'Sign up').click();
  await expect(getVisibleText(page, '2/2')).toBeVisible();

  await getButton(page, 'Cancel').click();

  await expect(getVisibleText(page, '1/2')).toBeVisible();
  await expect(getButton(page, 'Sign up')).toBeEnabled();
});

test('check 6: two entries paid at 10 give a paid total of 20.00', async ({ server, openApp }) => {
  const { owner, activity, addSignedUpGuest } = await createSignupFixture(server);
  await addSignedUpGuest();
  const page = await openApp(owner, `activities/${activity.id}`);
  await page.getByRole('button', { name: 'Sign-ups' }).click();

  await getButton(page, 'Add entry').click();
  await getField(page, 'Name').fill('Ben');
  await getButton(page, 'Add').click();
  await getPaidSwitch(page, 'Ben').click();
  await getPaidSwitch(page, 'Ana').click();

  await expect(getGroup(page, 'Paid total: €20.00')).toBeVisible();
});

test('check 7: Send confirmations emails 2 of 3 entries, and then nobody', async ({ server, openApp }) => {
  const { owner, activity, postEntry } = await createSignupFixture(server);
  const emails = [createUniqueEmail(), createUniqueEmail()];
  for (const email of [...emails, null]) await postEntry({ email });
  const page = await openApp(owner, `activities/${activity.id}/signups`);

  await getButton(page, 'Send confirmations').click();
  await expect(getToast(page)).toHaveText('2 confirmations sent');
  await expect(page.getByText(/^Sent · \w+, \d\d:\d\d$/)).toHaveCount(2);
  await getButton(page, 'Send confirmations').click();

  await expect(getToast(page)).toContainText('0 confirmations sent');
  expect(emails.map((email) => server.mailbox.findMessages(email).length)).toEqual([1, 1]);
});

test('a waiting guest who adds an email is given the freed seat and emailed', async ({ server, openApp }) => {
  const { hostel, activity, path, addSignedUpGuest } = await createSignupFixture(server, { capacity: 1 });
  const seatedGuest = await addSignedUpGuest();
  const email = createUniqueEmail();
  const page = await openApp(await createGuest(server, hostel), `activities/${activity.id}`);
  await getButton(page, 'Join waiting list').click();
  await getButton(page, 'Add email').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Save').click();
  await expect(getToast(page)).toHaveText('Email saved');

  await seatedGuest.delete(`${path}/signup`);

  await expect(page.getByText('Your seat is saved')).toBeVisible();
  expect((await server.mailbox.waitForMessage(email)).subject).toBe('You’re in: Pub crawl');
});

test('two staff see each other’s changes, and neither overwrites the other’s', async ({
  server,
  openApp,
}) => {
  const { hostel, owner, activity, postEntry } = await createSignupFixture(server);
  await postEntry();
  const ownerPage = await openApp(owner, `activities/${activity.id}/signups`);
  const staffPage = await openApp(await createStaff(server, hostel), `activities/${activity.id}/signups`);
  await getButton(ownerPage, /^Ben/).click();
  await getField(ownerPage, 'Note (optional)').fill('Room 4');

  await getPaidSwitch(staffPage, 'Ben').click();
  await expect(ownerPage.getByText('Paid €10.00')).toBeVisible();
  await getButton(ownerPage, 'Save').click();

  await expect(getGroup(staffPage, 'Ben')).toContainText('Room 4');
  await expect(getPaidSwitch(staffPage, 'Ben')).toBeChecked();
});

test('money from a removed entry stays due until staff mark it refunded', async ({ server, openApp }) => {
  const { owner, activity, postEntry } = await createSignupFixture(server);
  await postEntry({ paid: true, amountPaid: '8,50' });
  const page = await openApp(owner, `activities/${activity.id}/signups`);

  await getButton(page, /^Ben/).click();
  await getButton(page, 'Remove entry').click();
  await getButton(page, 'We still owe it').click();
  await expect(getVisibleText(page, 'Refunds due: €8.50')).toBeVisible();
  await page.goto(`${server.url}/app/activities`);
  await getButton(page, 'Refunds due: €8.50').click();
  await getButton(page, 'Refunded').click();

  await expect(getGroup(page, 'Refund for Ben')).toContainText('€8.50 refunded');
  await expect(page.getByText('Nothing to give back')).toBeVisible();
});

test('the downloaded CSV is UTF-8 with a byte order mark', async ({ server, openApp }) => {
  const { owner, activity, postEntry } = await createSignupFixture(server);
  await postEntry({ name: 'Zoë 田中' });
  const page = await openApp(owner, `activities/${activity.id}/signups`);

  await getButton(page, 'More options').click();

  expect(await readDownload(page, getButton(page, /Export as CSV/))).toMatch(/^\uFEFFName,.*\r\nZoë 田中,/);
});

test('a list that staff opened earlier stays current and is readable offline', async ({
  server,
  openApp,
}) => {
  const { owner, activity, postEntry } = await createSignupFixture(server);
  const page = await openApp(owner, `activities/${activity.id}`);
  await getButton(page, 'Sign-ups').click();
  await expect(page.getByText('No sign-ups yet')).toBeVisible();
  await page.goBack();
  await expect(page.getByText('No sign-ups yet')).toHaveCount(0);
  await postEntry({ name: 'Benedikt' });
  await page.waitForFunction(() => localStorage.getItem('bunkside.cache.api')?.includes('Benedikt'));

  await page.context().setOffline(true);
  await getButton(page, 'Sign-ups').click();

  await expect(getPaidSwitch(page, 'Benedikt')).toBeDisabled();
});
