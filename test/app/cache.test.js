import AsyncStorage from '@react-native-async-storage/async-storage';
import { activityApi } from '../../app/services/api/activityApi';
import { placeApi } from '../../app/services/api/placeApi';
import { createStore } from '../../app/store/createStore';
import { storeSession } from '../../app/store/sessionPersistence';
import { ACTIVITY } from '../support/app/activityFixture';
import { installFakeApi } from '../support/app/fakeApi';
import { createFakeToken, GUEST, STAFF } from '../support/app/meFixtures';

const { getActivities } = activityApi.endpoints;
const { getPlaces } = placeApi.endpoints;
const CACHE_KEY = 'bunkside.cache.api';
const PLACES = [{ name: 'City Museum' }];

function signIn(me) {
  return storeSession({ token: createFakeToken(me), stayStatus: 'active' });
}

async function cacheResponse(endpoint, routes) {
  await AsyncStorage.clear();
  await signIn(GUEST);
  installFakeApi(routes);
  const store = await createStore();
  await store.dispatch(endpoint.initiate());
  await jest.advanceTimersByTimeAsync(2000);
}

function cachePlaces(places) {
  return cacheResponse(getPlaces, { 'GET /places': places });
}

async function readAfterRestart(endpoint) {
  const store = await createStore();
  return endpoint.select()(store.getState()).data;
}

async function editStoredCache(editText) {
  await AsyncStorage.setItem(CACHE_KEY, editText(await AsyncStorage.getItem(CACHE_KEY)));
}

test('a restart has the cached data before any request', async () => {
  await cachePlaces(PLACES);

  expect(await readAfterRestart(getPlaces)).toEqual(PLACES);
});

test('a damaged cache is dropped', async () => {
  await cachePlaces(PLACES);
  await editStoredCache((text) => text.slice(0, -20));

  expect(await readAfterRestart(getPlaces)).toBeUndefined();
});

test('a cache of an older version is dropped', async () => {
  await cachePlaces(PLACES);
  await editStoredCache((text) => text.replace(/"version":\d+/, '"version":0'));

  expect(await readAfterRestart(getPlaces)).toBeUndefined();
});

test('a chat draft that release 1.0.0 stored is kept', async () => {
  await cachePlaces(PLACES);
  const { owner } = JSON.parse(await AsyncStorage.getItem(CACHE_KEY));
  const draft = { body: 'See you at eight', replyTo: null };
  await AsyncStorage.setItem('bunkside.cache.chat', JSON.stringify({ version: 1, owner, data: { draft } }));

  expect((await createStore()).getState().chat.draft).toEqual(draft);
});

test('another session’s cache is dropped', async () => {
  await cachePlaces(PLACES);
  await signIn(STAFF);

  expect(await readAfterRestart(getPlaces)).toBeUndefined();
});

test('a result that exceeds the size bound is not stored', async () => {
  await cachePlaces([{ name: 'x'.repeat(700_000) }]);

  expect((await AsyncStorage.getItem(CACHE_KEY)).length).toBeLessThan(1000);
});

test('a board that exceeds the size bound keeps its soonest activities', async () => {
  const activities = Array.from({ length: 1000 }, (_, index) => ({
    ...ACTIVITY,
    id: index,
    description: 'x'.repeat(1000),
  }));
  await cacheResponse(getActivities, { 'GET /activities': activities });

  const cachedActivities = await readAfterRestart(getActivities);

  expect(cachedActivities.slice(0, 100)).toEqual(activities.slice(0, 100));
});
