import { expect, getButton, getField, test } from '../support/browserTest.js';
import { captureScreen } from '../support/captureScreen.js';
import { createActivity, createGuest, createHostel } from '../support/factories.js';
import { createDepartingGuest } from '../support/hostelInfo.js';
import { createSignupFixture } from '../support/signups.js';
import { getVisibleText } from './screenCatalog.js';

test.beforeEach(({ server }) => server.clock.set('2027-07-08T12:00:00+01:00'));

async function capturePrompt(page, text, name) {
  await getVisibleText(page, text).scrollIntoViewIfNeeded();
  await captureScreen(page, `prompt-${name}`);
  await expect(getVisibleText(page, text)).toBeVisible();
}

test('a partial payment', async ({ server, openApp }) => {
  const { owner, activity, postEntry } = await createSignupFixture(server, { price: '8.50' });
  await postEntry({ paid: true, amountPaid: '5' });
  const page = await openApp(owner, `activities/${activity.id}/signups`);
  await capturePrompt(page, '€5.00 of €8.50', 'part-paid-row');
  await page.getByRole('switch', { name: 'Paid: Ben' }).click();
  await capturePrompt(page, 'still owes €3.50', 'part-paid');
});

test('a duplicate entry', async ({ server, openApp }) => {
  const { owner, activity, postEntry } = await createSignupFixture(server);
  await postEntry();
  const page = await openApp(owner, `activities/${activity.id}/signups`);
  await getButton(page, 'Add entry').click();
  await getField(page, 'Name').fill('ben');
  await capturePrompt(page, 'Ben already has a seat', 'duplicate');
});

test('a check-out with a refund', async ({ server, openApp }) => {
  const { owner, addSignedUpGuest } = await createSignupFixture(server);
  await addSignedUpGuest({ paid: true });
  const page = await openApp(owner, 'guests');
  await getButton(page, /^Ana/).click();
  await getButton(page, 'Check out').click();
  await capturePrompt(page, 'Give back €10.00', 'checkout');
});

test('a guest who was just let in', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  await createGuest(server, hostel, { status: 'waiting' });
  const page = await openApp(hostel.owner, 'guests');
  await getButton(page, 'Let in Ana').click();
  await capturePrompt(page, 'They’re in', 'let-in');
});

test('cancelling a paid seat', async ({ server, openApp }) => {
  const { activity, addSignedUpGuest } = await createSignupFixture(server);
  const page = await openApp(await addSignedUpGuest({ paid: true }), `activities/${activity.id}`);
  await capturePrompt(page, /^Paid$/, 'paid-seat');
  await getButton(page, 'Cancel').click();
  await capturePrompt(page, 'Give up your seat?', 'cancel-seat');
});

test('an activity after the guest’s departure', async ({ server, openApp }) => {
  const { hostel, activity } = await createSignupFixture(server, { start_at: '2027-07-14T19:00:00Z' });
  const page = await openApp(
    await createDepartingGuest(server, hostel, '2027-07-10'),
    `activities/${activity.id}`,
  );
  await capturePrompt(page, 'Starts after you leave', 'after-stay');
});

test('a colleague’s conflicting edit', async ({ server, openApp }) => {
  const buildSections = (body) => [{ title: 'Breakfast', body }];
  const hostel = await createHostel(server, { guide_sections: JSON.stringify(buildSections('From 8.')) });
  const page = await openApp(hostel.owner, 'hostel/guide');
  await getField(page, 'Text of section 1').fill('From 7.');
  await hostel.owner.put(`/hostels/${hostel.id}`, { guideSections: buildSections('From 9.') });
  await getButton(page, 'Save').click();
  await capturePrompt(page, 'A colleague changed this too', 'edit-conflict');
});

test('a new time zone', async ({ server, openApp }) => {
  const hostel = await createHostel(server);
  await createActivity(server, hostel);
  const page = await openApp(hostel.owner, 'hostel/details');
  await getButton(page, /^Time zone:/).click();
  await getField(page, 'Search').fill('Madrid');
  await getButton(page, /^Madrid, Spain/).click();
  await getButton(page, 'Save').click();
  await capturePrompt(page, 'Activity times may change', 'timezone');
});

test('a meeting point that does not move the pin', async ({ server, openApp }) => {
  const page = await openApp((await createHostel(server)).owner, 'activity-editor');
  await getField(page, 'Meeting point').fill('Surf hut');
  await capturePrompt(page, 'The pin is still at the hostel', 'stale-pin');
  await getField(page, 'Meeting point').fill('https://maps.app.goo.gl/a1B2');
  await capturePrompt(page, 'That link has no coordinates', 'short-link');
});

test('signing in with an invite', async ({ openApp }) => {
  const page = await openApp(null, 'staff-sign-up#invite=ABCD2345');
  await getButton(page, 'I already have an account').click();
  await capturePrompt(page, 'Sign in to accept your invite', 'invite-sign-in');
});
