import { expect, getButton, test } from '../support/browserTest.js';
import { createHostel } from '../support/factories.js';
import { createDepartingGuest } from '../support/hostelInfo.js';

test('on the last day, a 320x568 phone shows the phone number above the tab bar', async ({
  server,
  openApp,
}) => {
  server.clock.set('2027-07-08T12:00:00Z');
  const hostel = await createHostel(server, { review_url: 'https://reviews.example/river' });
  const guest = await createDepartingGuest(server, hostel, '2027-07-08');
  const page = await openApp(guest, 'info', { viewport: { width: 320, height: 568 } });
  await expect(getButton(page, 'Extend your stay')).toBeVisible();

  const phoneBox = await page.getByText(hostel.phones[0]).boundingBox();
  const tabBox = await page.getByRole('tab', { name: 'Info' }).boundingBox();

  expect(phoneBox.y + phoneBox.height).toBeLessThan(tabBox.y);
});
