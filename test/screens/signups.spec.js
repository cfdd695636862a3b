import { expect, getButton, getField, test } from '../support/browserTest.js';
import { captureScreen } from '../support/captureScreen.js';
import { createGuest } from '../support/factories.js';
import { createSignupFixture } from '../support/signups.js';

const ACTIVITY_COLUMNS = { title: 'Old town pub crawl', start_at: '2027-07-10T21:00:00Z', capacity: 5 };

test.beforeEach(({ server }) => server.clock.set('2027-07-10T17:20:00Z'));

/** Creates a full activity with payments, a refund, a failed email and a waiting list. */
async function createFullActivity(server) {
  const fixture = await createSignupFixture(server, ACTIVITY_COLUMNS);
  const { path, postEntry, addSignedUpGuest, addWaitingGuest } = fixture;
  const cancellingGuest = await addSignedUpGuest({ display_name: 'Noah', paid: true });
  await cancellingGuest.delete(`${path}/signup`);
  await postEntry({ name: 'Marta', email: 'marta@mail.example', paid: true, arrived: true });
  await addSignedUpGuest({ display_name: 'Kenji' });
  await postEntry({
    name: 'Maximiliana Featherstonehaugh',
    email: 'maximiliana.featherstonehaugh@rejected.example',
    note: 'Room 4. Pays at the first bar, and brings a friend if there is space.',
  });
  await addSignedUpGuest({ display_name: 'Priya', paid: true, access_ends_at: '2027-07-10T18:00:00Z' });
  await addSignedUpGuest({ display_name: 'Tomás', email: 'tomas@mail.example', paid: true });
  await addWaitingGuest({ display_name: 'Chloé' });
  await addWaitingGuest({ display_name: 'Oluwaseun Adeyemi-Clarke' });
  await fixture.postConfirmations();
  server.clock.set('2027-07-10T18:30:00Z');
  return fixture;
}

test('the list and its sheets', async ({ server, openApp }) => {
  const { owner, activity } = await createFullActivity(server);
  const page = await openApp(owner, `activities/${activity.id}/signups`);
  await expect(getButton(page, /^Marta/)).toBeVisible();
  await captureScreen(page, 'signups-list');

  await getButton(page, /^Marta/).click();
  await expect(getField(page, 'Name')).toBeVisible();
  await captureScreen(page, 'signups-edit');
  await getButton(page, 'Remove entry').click();
  await captureScreen(page, 'signups-remove');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close').click();

  await getButton(page, 'Add entry').click();
  await captureScreen(page, 'signups-add');
  await getButton(page, 'Close').click();

  await getButton(page, 'More options').click();
  await captureScreen(page, 'signups-options');
});

test('the end of the list, and a cancelled activity', async ({ server, openApp }) => {
  const { owner, activity, path } = await createFullActivity(server);
  const page = await openApp(owner, `activities/${activity.id}/signups`);
  await getButton(page, /^Marta/).hover();
  await page.mouse.wheel(0, 3000);
  await getButton(page, 'Refunded').scrollIntoViewIfNeeded();
  await captureScreen(page, 'signups-list-end');

  await owner.put(path, { status: 'cancelled' });
  await page.reload();
  await expect(page.getByText('Any money taken is now under Refunds.')).toBeVisible();
  await captureScreen(page, 'signups-cancelled');
});

test('the hostel’s refunds', async ({ server, openApp }) => {
  const { owner, path } = await createFullActivity(server);
  const page = await openApp(owner, 'activities');
  await expect(getButton(page, /Refunds due/)).toBeVisible();
  await captureScreen(page, 'signups-refunds-banner');

  await owner.put(path, { status: 'cancelled' });
  await getButton(page, /Refunds due: €40/).click();
  await getButton(page, 'Refunded').first().click();
  await expect(page.getByText('€30.00 to give back')).toBeVisible();
  await captureScreen(page, 'signups-refunds');
});

test('the guest’s bar', async ({ server, openApp }) => {
  const { hostel, owner, activity, path } = await createFullActivity(server);
  const guest = await createGuest(server, hostel);
  const page = await openApp(guest, `activities/${activity.id}`);
  await expect(getButton(page, 'Join waiting list')).toBeVisible();
  await captureScreen(page, 'signups-bar-full');

  await getButton(page, 'Join waiting list').click();
  await expect(getButton(page, 'Leave the list')).toBeEnabled();
  await captureScreen(page, 'signups-bar-waiting');

  await owner.post(`${path}/waitlist/${guest.id}/promote`);
  await expect(getButton(page, 'Cancel')).toBeEnabled();
  await captureScreen(page, 'signups-bar-going');

  await getButton(page, 'Add email').click();
  await captureScreen(page, 'signups-add-email');
});
