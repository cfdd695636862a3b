import { screen } from '@testing-library/react-native';
import { ACTIVITY } from '../support/app/activityFixture';
import { GUEST } from '../support/app/meFixtures';
import { pressButton, renderApp } from '../support/app/renderApp';

const CANCEL_ROUTE = `DELETE /activities/${ACTIVITY.id}/signup`;

function renderSeat(activityFields, me = GUEST) {
  return renderApp({
    me,
    path: `activities/${ACTIVITY.id}`,
    routes: {
      [`GET /activities/${ACTIVITY.id}`]: { ...ACTIVITY, signedUp: true, ...activityFields },
      [CANCEL_ROUTE]: '',
    },
  });
}

describe('Cancel', () => {
  test('check 5: takes one tap on a full activity that nobody waits for', async () => {
    const api = await renderSeat({ signupCount: ACTIVITY.capacity });
    await pressButton('Cancel');
    expect(api.findRequests(CANCEL_ROUTE)).toHaveLength(1);
  });

  test('names the refund of a paid seat', async () => {
    await renderSeat({ amountPaid: '10.00' });
    await pressButton('Cancel');
    expect(screen.getByText('You paid €10.00. Ask reception for your refund.')).toBeOnTheScreen();
  });

  test('keeps a seat that others wait for when the guest declines', async () => {
    const api = await renderSeat({ othersWaiting: true });
    await pressButton('Cancel');
    await pressButton('Keep my seat');
    expect(api.findRequests(CANCEL_ROUTE)).toEqual([]);
  });

  test('releases the seat when the guest confirms', async () => {
    const api = await renderSeat({ othersWaiting: true });
    await pressButton('Cancel');
    await pressButton('Give up my seat');
    expect(api.findRequests(CANCEL_ROUTE)).toHaveLength(1);
  });
});

test('a payment that differs from the price shows its amount', async () => {
  await renderSeat({ amountPaid: '4.00' });
  expect(await screen.findByText('Paid €4.00')).toBeOnTheScreen();
});

test('a guest with no departure date is warned of a seat after the end of access', async () => {
  await renderSeat({}, { ...GUEST, departureDate: null, accessEndsAt: '2027-07-10T15:00:00+01:00' });
  expect(await screen.findByText('Starts after your access ends')).toBeOnTheScreen();
});
