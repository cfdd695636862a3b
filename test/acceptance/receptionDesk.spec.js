import { expect, getButton, getField, test } from '../support/browserTest.js';
import { createGuest, createHostel, createStaff } from '../support/factories.js';
import { createSignupFixture } from '../support/signups.js';

const NARROW_PHONE_OPTIONS = { viewport: { width: 320, height: 844 } };

function getGroup(page, name) {
  return page.getByRole('group', { name, exact: true });
}

function getPaidSwitch(page, name) {
  return page.getByRole('switch', { name: `Paid: ${name}` });
}

function getListPath(activity) {
  return `activities/${activity.id}/signups`;
}

test.describe('a changed row', () => {
  test('keeps its position and height under Unpaid', async ({ server, openApp }) => {
    const { owner, activity, postEntry } = await createSignupFixture(server);
    await postEntry({ name: 'Ben' });
    await postEntry({ name: 'Cleo' });
    const page = await openApp(owner, getListPath(activity), NARROW_PHONE_OPTIONS);
    await getButton(page, 'Unpaid 2').click();
    const initialBox = await getGroup(page, 'Ben').boundingBox();

    await getPaidSwitch(page, 'Ben').click();

    await expect(getButton(page, 'Unpaid 1')).toBeVisible();
    expect(await getGroup(page, 'Ben').boundingBox()).toEqual(initialBox);
  });

  test('leaves Not arrived when the filter is chosen again', async ({ server, openApp }) => {
    const { owner, activity, postEntry } = await createSignupFixture(server);
    await postEntry();
    const page = await openApp(owner, getListPath(activity));
    await getButton(page, 'Not arrived 1').click();
    await getButton(page, 'Arrived: Ben').click();
    await expect(getButton(page, 'Arrived: Ben')).toHaveAttribute('aria-pressed', 'true');

    await getButton(page, 'Not arrived 0').click();

    await expect(page.getByText('Everyone is here')).toBeVisible();
  });

  for (const filterLabel of ['All', 'Waiting 2']) {
    test(`keeps its position after Give seat under ${filterLabel}`, async ({ server, openApp }) => {
      const { owner, activity, path, postEntry, addWaitingGuest } = await createSignupFixture(server, {
        capacity: 1,
      });
      await postEntry();
      await addWaitingGuest({ display_name: 'Chloé' });
      await addWaitingGuest({ display_name: 'Dan' });
      await owner.put(path, { signupOpen: false, capacity: 5 });
      const page = await openApp(owner, getListPath(activity), NARROW_PHONE_OPTIONS);
      await getButton(page, filterLabel).click();
      const initialBox = await getGroup(page, 'Chloé, waiting').boundingBox();

      await getButton(getGroup(page, 'Chloé, waiting'), 'Give seat').click();

      await expect(getPaidSwitch(page, 'Chloé')).toBeVisible();
      expect(await getGroup(page, 'Chloé, seated').boundingBox()).toEqual(initialBox);
    });
  }

  test('keeps its position after Let in', async ({ server, openApp }) => {
    const hostel = await createHostel(server, { approval_required: true });
    await createGuest(server, hostel, { display_name: 'Cleo', status: 'waiting' });
    server.clock.advance(1000);
    await createGuest(server, hostel, { display_name: 'Ben', status: 'waiting' });
    const page = await openApp(hostel.owner, 'guests');
    await getButton(page, 'In now 0').click();
    const initialBox = await getButton(page, 'Let in Cleo').boundingBox();

    await getButton(page, 'Let in Ben').click();

    await expect(getButton(page, 'They’re in: Ben')).toBeDisabled();
    expect(await getButton(page, 'Let in Cleo').boundingBox()).toEqual(initialBox);
  });
});

test.describe('Add entry', () => {
  test('opens the entry that has the same name', async ({ server, openApp }) => {
    const { owner, activity, postEntry } = await createSignupFixture(server);
    await postEntry({ name: 'Tomás', note: 'Room 4' });
    const page = await openApp(owner, getListPath(activity));
    await getButton(page, 'Add entry').click();
    await getField(page, 'Name').fill('tomas');

    await getButton(page, 'Open their entry').click();

    await expect(getField(page, 'Note (optional)')).toHaveValue('Room 4');
  });

  test('seats the waiting guest who has the same email', async ({ server, openApp }) => {
    const { owner, activity, postEntry, addWaitingGuest } = await createSignupFixture(server, {
      capacity: 1,
    });
    await postEntry();
    await addWaitingGuest({ display_name: 'Chloé', email: 'chloe@mail.example' });
    const page = await openApp(owner, getListPath(activity));
    await getButton(page, 'Add entry').click();
    await getField(page, 'Email (optional)').fill('Chloe@mail.example');

    await getButton(page, 'Give them a seat').click();
    await getButton(page, 'Give a seat anyway').click();

    await expect(getPaidSwitch(page, 'Chloé')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('adds a namesake after a confirmation', async ({ server, openApp }) => {
    const { owner, activity, postEntry } = await createSignupFixture(server);
    await postEntry();
    const page = await openApp(owner, getListPath(activity));
    await getButton(page, 'Add entry').click();
    await getField(page, 'Name').fill('Ben');

    await getButton(page, 'Add anyway').click();
    await getButton(page, 'Add as someone else').click();

    await expect(getGroup(page, 'Ben')).toHaveCount(2);
  });

  test('starts with the name of an unmatched search', async ({ server, openApp }) => {
    const { owner, activity, postEntry } = await createSignupFixture(server);
    await postEntry();
    const page = await openApp(owner, getListPath(activity));
    await getField(page, 'Search sign-ups').fill('Cleo');

    await getButton(page, 'Add entry').click();

    await expect(getField(page, 'Name')).toHaveValue('Cleo');
  });

  test('is filled in and submitted with Enter', async ({ server, openApp }) => {
    const { owner, activity } = await createSignupFixture(server);
    const page = await openApp(owner, getListPath(activity));
    const valuesByLabel = {
      Name: 'Cleo',
      'Email (optional)': 'cleo@mail.example',
      'Amount paid (EUR)': '10 euros',
      'Note (optional)': 'Room 4',
    };
    await getButton(page, 'Add entry').click();

    for (const [label, value] of Object.entries(valuesByLabel)) {
      await expect(getField(page, label)).toBeFocused();
      await page.keyboard.type(value);
      await page.keyboard.press('Enter');
    }

    await expect(getPaidSwitch(page, 'Cleo')).toBeChecked();
  });
});

test('a partial payment is listed under Unpaid until the rest is paid', async ({ server, openApp }) => {
  const { owner, activity, postEntry } = await createSignupFixture(server, { price: '8.50' });
  await postEntry({ paid: true, amountPaid: '5' });
  const page = await openApp(owner, getListPath(activity));
  await getButton(page, 'Unpaid 1').click();
  await expect(getGroup(page, 'Ben')).toContainText('€5.00 of €8.50');

  await getPaidSwitch(page, 'Ben').click();
  await getButton(page, 'They paid the rest').click();

  await expect(getGroup(page, 'Paid total: €8.50')).toBeVisible();
  await expect(getButton(page, 'Unpaid 0')).toBeVisible();
});

test('the header shows arrivals together with refunds due', async ({ server, openApp }) => {
  const { owner, activity, postEntry } = await createSignupFixture(server);
  await postEntry({ name: 'Cleo', arrived: true });
  const { body: removedSignup } = await postEntry({ paid: true });
  await owner.delete(`/signups/${removedSignup.id}`);

  const page = await openApp(owner, getListPath(activity));

  await expect(getGroup(page, 'Arrived: 1')).toBeVisible();
  await expect(page.getByText('Refunds due: €10.00').filter({ visible: true })).toBeVisible();
});

for (const actionLabel of ['Check out', 'Remove']) {
  test(`${actionLabel} states the amount owed and opens Refunds`, async ({ server, openApp }) => {
    const { owner, addSignedUpGuest } = await createSignupFixture(server, { price: '15.00' });
    await addSignedUpGuest({ paid: true });
    const page = await openApp(owner, 'guests');
    await getButton(page, /^Ana/).click();

    await getButton(page, actionLabel).click();
    await expect(page.getByText('Give back €15.00')).toBeVisible();
    await getButton(page, `${actionLabel} and open Refunds`).click();

    await getButton(getGroup(page, 'Refund for Ana'), 'Refunded').click();
    await expect(page.getByText('Nothing to give back')).toBeVisible();
  });
}

test('Remove does not advise approval when it is already on', async ({ server, openApp }) => {
  const hostel = await createHostel(server, { approval_required: true });
  await createGuest(server, hostel);
  const page = await openApp(await createStaff(server, hostel), 'guests');
  await getButton(page, /^Ana/).click();

  await getButton(page, 'Remove').click();

  await expect(page.getByText('Approval is on')).toBeVisible();
  await expect(page.getByText('switch on approval')).toHaveCount(0);
});
