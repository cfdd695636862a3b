import { expect, getButton, getField, openTab, test } from '../support/browserTest.js';
import { createActivity, createGuest, createHostel } from '../support/factories.js';
import { getJoinPath } from '../support/joinSteps.js';

/** Presses the browser's Back button. `page.goBack` would wait for a navigation that the app may cancel. */
async function pressBrowserBack(page) {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test('Back closes a sheet, then asks about the form, and the focus returns each time', async ({
  server,
  openApp,
}) => {
  const { owner } = await createHostel(server);
  const page = await openApp(owner, 'activities');
  await getButton(page, 'New activity').first().press('Enter');
  await getField(page, 'Title').fill('Quiz night');
  await getButton(page, 'Add photo').press('Enter');
  await expect(getButton(page, 'Close')).toBeFocused();

  await pressBrowserBack(page);
  await expect(getButton(page, 'Add photo')).toBeFocused();

  await pressBrowserBack(page);
  await expect(getButton(page, 'Discard')).toBeVisible();
  await expect(page).toHaveURL(/activity-editor$/);

  await getButton(page, 'Discard').press('Enter');
  await expect(page).toHaveURL(/activities$/);
  await expect(getButton(page, 'New activity').first()).toBeFocused();
});

test('a sign-out reaches the other tabs, and Back stays on Welcome', async ({ server, openApp }) => {
  const { owner } = await createHostel(server);
  const page = await openApp(owner);
  const otherPage = await page.context().newPage();
  await otherPage.goto(page.url());
  await openTab(otherPage, 'Profile');

  await getButton(otherPage, 'Sign out').click();
  await getButton(otherPage, 'Yes, sign out').click();
  await expect(getButton(page, 'Staff sign-in')).toBeVisible();

  await otherPage.goBack();
  await expect(otherPage).toHaveURL(/welcome$/);
});

test('a screen whose download failed opens on a retry', async ({ openApp }) => {
  const page = await openApp(null);
  await page.route('**/StaffSignInScreen-*.js', (route) => route.abort(), { times: 1 });

  await getButton(page, 'Staff sign-in').click();

  await expect(getField(page, 'Email')).toBeVisible();
});

for (const path of ['chat%', '%E0%A4%A', 'info?from=100%', 'info.', 'no/such.screen']) {
  test(`the damaged address "${path}" opens Info`, async ({ server, openApp }) => {
    const page = await openApp((await createHostel(server)).owner, path);

    await expect(page.getByRole('tab', { name: 'Info' })).toHaveAttribute('aria-selected', 'true');
  });
}

test('a join link works in a tab that already shows Join', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  const page = await openApp(null);
  await getButton(page, "I'm a guest").click();
  await expect(page).toHaveURL(/join$/);

  await page.goto(`${server.url}/app/${getJoinPath(hostel)}`);

  await expect(page.getByText(`Welcome to ${hostel.name}`)).toBeVisible();
});

test('Sign-ups opened by its address goes back to its activity', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  const activity = await createActivity(server, hostel);
  const page = await openApp(hostel.owner, `activities/${activity.id}/signups`);
  await expect(getButton(page, 'Add entry').first()).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(page).toHaveURL(new RegExp(`${activity.id}$`));
});

test('Enter keeps the focus in a text field', async ({ server, openApp }) => {
  const page = await openApp((await createHostel(server)).owner, 'activity-editor');

  await getField(page, 'Title').press('Enter');
  await page.keyboard.type('Quiz', { delay: 50 });

  await expect(getField(page, 'Title')).toHaveValue('Quiz');
});

const CLOSE_ACTIONS = { Escape: (page) => page.keyboard.press('Escape'), Back: pressBrowserBack };

for (const [actionName, closeCard] of Object.entries(CLOSE_ACTIONS)) {
  test(`a pin’s card takes the focus, and ${actionName} closes it`, async ({ server, openApp }) => {
    const page = await openApp((await createHostel(server)).owner);
    await openTab(page, 'Map');
    await getButton(page, /, Your hostel$/).press('Enter');
    await expect(getButton(page, 'Close')).toBeFocused();

    await closeCard(page);

    await expect(getButton(page, 'Close')).toBeHidden();
    await expect(page).toHaveURL(/map$/);
  });
}

test('a sheet that focuses its own field returns the focus to its opener', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  const activity = await createActivity(server, hostel);
  const page = await openApp(hostel.owner, `activities/${activity.id}/signups`);
  await getButton(page, 'Add entry').press('Enter');
  await expect(getField(page, 'Name')).toBeFocused();

  await getButton(page, 'Close').press('Enter');

  await expect(getButton(page, 'Add entry')).toBeFocused();
});

test('the focus stays on the button after signing up', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  const activity = await createActivity(server, hostel);
  const page = await openApp(await createGuest(server, hostel), `activities/${activity.id}`);

  await getButton(page, 'Sign up').press('Enter');

  await expect(getButton(page, 'Cancel')).toBeEnabled();
  await expect(getButton(page, 'Cancel')).toBeFocused();
});
