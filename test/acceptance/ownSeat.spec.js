import { expect, getButton, getField, test } from '../support/browserTest.js';
import { createDepartingGuest } from '../support/hostelInfo.js';
import { createSignupFixture } from '../support/signups.js';

test('a guest sees Paid live when staff record the payment', async ({ server, openApp }) => {
  const { owner, activity, addSignedUpGuest } = await createSignupFixture(server);
  const guest = await addSignedUpGuest();
  const page = await openApp(guest, `activities/${activity.id}`);
  await expect(page.getByText('Pay in person')).toBeVisible();
  // The app reads again when its socket connects, which would show the payment without a "changed" frame.
  await page.waitForLoadState('networkidle');

  await owner.put(`/signups/${guest.signupId}`, { paid: true });

  await expect(page.getByText('Paid', { exact: true })).toBeVisible();
  await expect(page.getByText('Pay in person')).toBeHidden();
});

test('a seat after the departure counts as saved once the date is moved', async ({ server, openApp }) => {
  server.clock.set('2027-07-08T12:00:00Z');
  const { hostel, activity } = await createSignupFixture(server, { start_at: '2027-07-14T19:00:00Z' });
  const page = await openApp(
    await createDepartingGuest(server, hostel, '2027-07-10'),
    `activities/${activity.id}`,
  );
  await expect(page.getByText('Starts after you leave')).toBeVisible();
  await getButton(page, 'Sign up').click();
  await expect(page.getByText('Your seat is released when your stay ends')).toBeVisible();
  await expect(page.getByText('Your seat is saved')).toBeHidden();

  await getButton(page, 'Change date').click();
  await getField(page, 'Departure date').fill('2027-07-15');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Your seat is saved')).toBeVisible();
});
