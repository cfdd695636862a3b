import { getButton, getField } from './browserTest.js';
import { GUEST_PASSWORD } from './factories.js';

/** Returns the path of the hostel's QR link, for `openApp`. */
export function getJoinPath(hostel) {
  return `join#${hostel.join_key}`;
}

export async function chooseHostel(page, hostelName) {
  await page.getByRole('button', { name: /^Hostel: / }).click();
  await getField(page, 'Search by name or city').fill(hostelName);
  await page.getByRole('dialog').getByText(hostelName, { exact: true }).click();
}

/** Fills and submits the rest of the Join form. After a QR link, this is the whole form. */
export async function submitGuestDetails(page, { name = 'Ana', departureDate, email } = {}) {
  await getField(page, 'Your name').fill(name);
  if (departureDate) await getField(page, 'When do you leave? (optional)').fill(departureDate);
  if (email) await getField(page, 'Email (optional)').fill(email);
  await getButton(page, 'Join').click();
}

/** Starts on Welcome. Does not wait for the result. */
export async function joinWithPassword(page, { hostelName, password = GUEST_PASSWORD, ...details }) {
  await getButton(page, "I'm a guest").click();
  await chooseHostel(page, hostelName);
  await getField(page, 'Hostel password').fill(password);
  await submitGuestDetails(page, details);
}
