import AsyncStorage from '@react-native-async-storage/async-storage';
import { placeApi } from '../../app/services/api/placeApi';
import { createStore } from '../../app/store/createStore';
import { storeSession } from '../../app/store/sessionPersistence';
import { installFakeApi } from '../support/app/fakeApi';
import { createFakeToken, GUEST, STAFF } from '../support/app/meFixtures';

const CACHE_KEY = 'bunkside.cache.api';
const PLACES = [{ name: 'City Museum' }];

function signIn(me) {
  return storeSession({ token: createFakeToken(me), stayStatus: 'active' });
}

async function cachePlaces(places) {
  await AsyncStorage.clear();
  await signIn(GUEST);
  installFakeApi({ 'GET /places': places });
  const store = await createStore();
  await store.dispatch(placeApi.endpoints.getPlaces.initiate());
  await jest.advanceTimersByTimeAsync(2000);
}

async function readPlacesAfterRestart() {
  const store = await createStore();
  return placeApi.endpoints.getPlaces.select()(store.getState()).data;
}

async function editStoredCache(editText) {
  await AsyncStorage.setItem(CACHE_KEY, editText(await AsyncStorage.getItem(CACHE_KEY)));
}

test('a restart has the cached data before any request', async () => {
  await cachePlaces(PLACES);

  expect(await readPlacesAfterRestart()).toEqual(PLACES);
});

test('a damaged cache is dropped', async () => {
  await cachePlaces(PLACES);
  await editStoredCache((text) => text.slice(0, -20));

  expect(await readPlacesAfterRestart()).toBeUndefined();
});

test('a cache of an older version is dropped', async () => {
  await cachePlaces(PLACES);
  await editStoredCache((text) => text.replace(/"version":\d+/, '"version":0'));

  expect(await readPlacesAfterRestart()).toBeUndefined();
});

test('another session’s cache is dropped', async () => {
  await cachePlaces(PLACES);
  await signIn(STAFF);

  expect(await readPlacesAfterRestart()).toBeUndefined();
});

test('a result that exceeds the size bound is not stored', async () => {
  await cachePlaces([{ name: 'x'.repeat(700_000) }]);

  expect((await AsyncStorage.getItem(CACHE_KEY)).length).toBeLessThan(1000);
});
