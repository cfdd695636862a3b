import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Modal, Platform, RefreshControl } from 'react-native';
import * as activityLabels from '../../app/components/activities/activityLabels';
import { ACTIVITY } from '../support/app/activityFixture';
import { GUEST, STAFF } from '../support/app/meFixtures';
import { fillField, pickDateTime, pressButton, renderApp } from '../support/app/renderApp';

const ACTIVITY_PATH = `/activities/${ACTIVITY.id}`;
const SERIES_ID = '00000000-0000-4000-8000-000000000012';
const TEN_PM = new Date('2020-01-15T22:00:00');

function renderBoard(activities) {
  return renderApp({ me: GUEST, path: 'activities', routes: { 'GET /activities': activities } });
}

function renderDetail(me, changes) {
  const activity = { ...ACTIVITY, ...changes };
  const routes = {
    [`GET ${ACTIVITY_PATH}`]: activity,
    [`PUT ${ACTIVITY_PATH}`]: activity,
    [`DELETE ${ACTIVITY_PATH}`]: '',
  };
  return renderApp({ me, path: `activities/${activity.id}`, routes });
}

async function publishNewActivity(postHandler) {
  const routes = { 'POST /activities': postHandler, [`GET ${ACTIVITY_PATH}`]: ACTIVITY };
  const api = await renderApp({ me: STAFF, path: 'activity-editor', routes });
  await fillField('Title', 'Pub crawl');
  await pickDateTime('Start time', TEN_PM);
  await pressButton('Publish');
  return api;
}

describe('the board', () => {
  const SURF_LESSON = { ...ACTIVITY, id: '00000000-0000-4000-8000-000000000011', title: 'Surf lesson' };

  test.each([
    ['Last minute', { lastMinute: true }],
    ['Happening now', { startAt: '2027-07-08T11:00:00+01:00' }],
    ['Full', { capacity: 3, signupCount: 3 }],
    ["You're going", { signedUp: true }],
  ])('shows the badge "%s"', async (label, changes) => {
    await renderBoard([{ ...ACTIVITY, ...changes }]);
    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  test('My activities hides what the guest has not joined', async () => {
    await renderBoard([ACTIVITY, { ...SURF_LESSON, signedUp: true }]);
    await pressButton('My activities');
    expect(await screen.findByText('Surf lesson')).toBeOnTheScreen();
    expect(screen.queryByText('Pub crawl')).toBeNull();
  });

  test('a count change re-renders only its own card', async () => {
    const api = await renderBoard([ACTIVITY, SURF_LESSON]);
    await screen.findByText('Surf lesson');
    const formatSpy = jest.spyOn(activityLabels, 'formatSignupCount');

    api.routes['GET /activities'] = [{ ...ACTIVITY }, { ...SURF_LESSON, signupCount: 4 }];
    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
    await screen.findByText('4/12 going');

    expect(formatSpy.mock.calls.map(([activity]) => activity.title)).toEqual(['Surf lesson']);
  });
});

describe('the detail', () => {
  test('falls back on the cached board when offline', async () => {
    const api = await renderBoard([{ ...ACTIVITY, description: 'Bring your ID.' }]);
    await screen.findByText('Pub crawl');
    api.isOffline = true;
    await pressButton(/Pub crawl/);
    expect(await screen.findByText('Bring your ID.')).toBeOnTheScreen();
  });

  test('Directions opens the maps app at the meeting point', async () => {
    await renderDetail(GUEST);
    await pressButton('Directions');
    const expectedUrl = Platform.select({
      ios: 'https://maps.apple.com/?daddr=38.71,-9.14',
      android: 'geo:0,0?q=38.71,-9.14(Reception)',
    });
    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  test('the system back action closes the photo viewer', async () => {
    await renderDetail(GUEST, { photos: ['/photos/first.jpg'] });
    await pressButton('Open photo 1 of 1');
    expect(screen.getByLabelText('Pub crawl, photo 1')).toBeOnTheScreen();
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(screen.queryByLabelText('Pub crawl, photo 1')).toBeNull();
  });

  test('cancelling offers to email the signers', async () => {
    const api = await renderDetail(STAFF);
    await pressButton('Cancel activity');
    await pressButton('Cancel and email them');
    expect(api.findRequests(`PUT ${ACTIVITY_PATH}`)[0].body).toEqual({
      status: 'cancelled',
      scope: 'single',
      emailSigners: true,
    });
  });

  test('an activity with payments has no Delete button', async () => {
    await renderDetail(STAFF, { hasPayments: true });
    expect(await screen.findByText('Can’t be deleted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('deleting a repeated activity sends the chosen scope', async () => {
    const api = await renderDetail(STAFF, { seriesId: SERIES_ID });
    await pressButton('Delete this and later dates');
    await pressButton('Delete for good');
    expect(api.findRequests(`DELETE ${ACTIVITY_PATH}`)[0].params).toEqual({ scope: 'following' });
  });
});

describe('the editor', () => {
  test('a title and a time publish an activity for today, as a wall time', async () => {
    const api = await publishNewActivity(() => ACTIVITY);
    expect(api.findRequests('POST /activities')[0].body).toMatchObject({
      title: 'Pub crawl',
      startAt: '2027-07-08T22:00',
      status: 'published',
    });
  });

  test('a start that the server refuses is explained beside the field', async () => {
    await publishNewActivity(() => {
      throw {
        status: 400,
        code: 'invalid',
        message: 'Refused',
        fields: { startAt: 'That time has already passed' },
      };
    });
    expect(await screen.findByText('That time has already passed')).toBeOnTheScreen();
  });

  test('a retry after a failed save sends the same body and clientId', async () => {
    const api = await publishNewActivity(() => {
      throw { status: 503, code: 'database_unavailable', message: 'Unavailable' };
    });
    await pressButton('Publish');
    const [firstRequest, secondRequest] = api.findRequests('POST /activities');
    expect(firstRequest.body.clientId).toEqual(expect.any(String));
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  test('the hint under the times follows an end that moved with the start', async () => {
    await renderDetail(STAFF, { startAt: '2027-07-10T09:00:00+01:00', endAt: '2027-07-10T10:00:00+01:00' });
    await pressButton('Edit');
    await pickDateTime('Start time', TEN_PM);
    expect(await screen.findByText('Ends the same day')).toBeOnTheScreen();
  });

  test('a capacity under the count is sent only after a warning', async () => {
    const api = await renderDetail(STAFF);
    await pressButton('Edit');
    await fillField('Capacity', '2');
    await pressButton('Save changes');
    expect(api.findRequests(`PUT ${ACTIVITY_PATH}`)).toEqual([]);
    await pressButton('Lower capacity');
    expect(api.findRequests(`PUT ${ACTIVITY_PATH}`)[0].body).toEqual({ capacity: 2, scope: 'single' });
  });

  test('editing a repeated activity sends the chosen scope', async () => {
    const api = await renderDetail(STAFF, { seriesId: SERIES_ID });
    await pressButton('Edit');
    await fillField('Title', 'Bar crawl');
    await pressButton('Save changes');
    await pressButton('This and all later dates');
    expect(api.findRequests(`PUT ${ACTIVITY_PATH}`)[0].body).toEqual({
      title: 'Bar crawl',
      scope: 'following',
    });
  });

  test('the currency is disabled once someone has paid', async () => {
    await renderDetail(STAFF, { hasPayments: true });
    await pressButton('Edit');
    expect(await screen.findByRole('button', { name: /^Currency/ })).toBeDisabled();
  });
});
