import { expect, getButton, getField, openPopup, test } from '../support/browserTest.js';
import { captureScreen } from '../support/captureScreen.js';
import {
  createAccount,
  createActivity,
  createGuest,
  createHostel,
  createStaff,
} from '../support/factories.js';
import { createDepartingGuest } from '../support/hostelInfo.js';
import { waitForMap } from '../support/mapSteps.js';
import { uploadTestPhoto } from '../support/photos.js';

const GUIDE_SECTIONS = [
  {
    title: 'Breakfast',
    body: 'Pancakes and coffee on the roof from 8:00 to 10:30. It’s free: just wash your plate.',
  },
  { title: 'Quiet hours', body: 'From 23:00 to 8:00 in the dorms. The bar stays open until late.' },
  { title: 'Laundry', body: 'Leave a bag at reception before noon and get it back the same evening.' },
];

async function createPopulatedHostel(server, columns) {
  server.clock.set('2027-07-08T12:00:00+01:00');
  const hostel = await createHostel(server, {
    address: '12 Harbour Street, 1100-148 Lisbon',
    phones: ['+351 210 000 000', '+351 910 000 000 (nights)'],
    website: 'https://www.riverhouse.example',
    reservation_url: 'https://book.riverhouse.example/?checkin={checkin}&checkout={checkout}',
    offer_text: '10% off every extra night',
    promo_code: 'STAY10',
    review_url: 'https://reviews.example/river-house',
    wifi_name: 'RiverHouse Guests',
    wifi_password: 'sardines2027',
    checkout_time: '11:00',
    guide_sections: JSON.stringify(GUIDE_SECTIONS),
    ...columns,
  });
  await createActivity(server, hostel, { title: 'Sunset walk', start_at: '2027-07-08T19:30:00+01:00' });
  return hostel;
}

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('Info for a guest', async ({ server, openApp }) => {
  const hostel = await createPopulatedHostel(server, { name: 'The River House' });
  const page = await openApp(await createDepartingGuest(server, hostel, '2027-07-12'));
  await getButton(page, 'More nights').click();
  await captureScreen(page, 'info-guest');

  await openPopup(page, getButton(page, 'Extend your stay'));
  await expect(page.getByText('Did you extend your stay?')).toBeVisible();
  await captureScreen(page, 'info-extension-question');

  await getButton(page, 'Yes, I extended').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'info-departure-sheet');
  await getButton(page, 'Close').click();

  await scrollToTop(getButton(page, 'Directions'));
  await captureScreen(page, 'info-contacts-and-guide');
});

test('Info on the last day, with a cover photo and a long name', async ({ server, openApp }) => {
  const hostel = await createPopulatedHostel(server, {
    name: 'The Old Harbour Master’s House Backpackers and Rooftop Bar',
  });
  await hostel.owner.put(`/hostels/${hostel.id}`, { coverPhotoUrl: await uploadTestPhoto(hostel.owner) });
  const page = await openApp(await createDepartingGuest(server, hostel, '2027-07-08'));
  await expect(getButton(page, 'Leave a review')).toBeVisible();
  await captureScreen(page, 'info-last-day');
});

test('Info with no guide and no departure date', async ({ server, openApp }) => {
  const page = await openApp(await createGuest(server, await createHostel(server)));
  await expect(getButton(page, 'Extend your stay')).toBeVisible();
  await captureScreen(page, 'info-minimal');
});

test('Info and the editor menu for a new owner', async ({ server, openApp }) => {
  const hostel = await createHostel(server, { checkout_time: '11:00' });
  const page = await openApp(hostel.owner);
  await expect(page.getByText('1 of 3 done')).toBeVisible();
  await captureScreen(page, 'info-owner');

  await getButton(page, 'Edit hostel').click();
  await expect(page.getByText('Owner only')).toBeVisible();
  await captureScreen(page, 'hostel-editor');
});

for (const formName of ['details', 'contacts', 'links', 'guide']) {
  test(`the ${formName} form`, async ({ server, openApp }) => {
    const hostel = await createPopulatedHostel(server);
    const page = await openApp(await createStaff(server, hostel), `hostel/${formName}`);
    await expect(getButton(page, 'Save')).toBeVisible();
    if (formName === 'details') await waitForMap(page);
    await captureScreen(page, `hostel-${formName}`);
  });
}

test('Create hostel', async ({ server, openApp }) => {
  const page = await openApp(await createAccount(server));
  await expect(getButton(page, /^Time zone:/)).toBeVisible();
  await captureScreen(page, 'hostel-create');

  await getButton(page, /^Time zone:/).click();
  await getField(page, 'Search').fill('austra');
  await captureScreen(page, 'hostel-timezones');

  await getField(page, 'Search').fill('qqqq');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'hostel-timezones-empty');
});
