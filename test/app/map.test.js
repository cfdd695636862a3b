import Mapbox from '@rnmapbox/maps';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { DeviceEventEmitter, Linking, Platform, View } from 'react-native';
import Toast from 'react-native-simple-toast';
import { chooseMarkerAnchor } from '../../app/services/mapGeometry';
import { createClusterFinder } from '../../app/services/pinClusters';
import { HOSTEL } from '../support/app/hostelFixture';
import { GUEST, STAFF } from '../support/app/meFixtures';
import { fillField, pressButton, renderApp } from '../support/app/renderApp';
import { CITY_MUSEUM, generateCrowdedPlaces } from '../support/places';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'undetermined', granted: false })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 38.712, longitude: -9.138 } })),
  watchPositionAsync: jest.fn(async () => ({ remove() {} })),
}));

const MAP_CONFIG = {
  enabled: true,
  accessToken: 'pk.test',
  light: { mapboxStyleUrl: 'mapbox://styles/mapbox/streets-v12' },
};
const MUSEUM = { ...CITY_MUSEUM, id: 'museum-id', address: null, note: '', staffPick: false };
// The payloads of onMapIdle, and of onPress and onLongPress, as typed in @rnmapbox/maps.
const MAP_STATE = {
  properties: {
    center: [-9.14, 38.71],
    bounds: { ne: [-9.135, 38.716], sw: [-9.145, 38.704] },
    zoom: 15,
    heading: 0,
    pitch: 0,
  },
  gestures: { isGestureActive: false },
};
const PRESS_FEATURE = {
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [-9.1385, 38.7075] },
  properties: { screenPointX: 260, screenPointY: 500 },
};

function renderMap(me, routes, path = 'map') {
  return renderApp({
    me,
    path,
    routes: { 'GET /map/config': MAP_CONFIG, 'GET /places': [MUSEUM], ...routes },
  });
}

async function fireMapEvent(eventName, payload) {
  const mapView = await screen.findByTestId('mapbox-view');
  await act(async () => {
    fireEvent(mapView, eventName, payload);
  });
}

test('check 8: a place added by long-press gets a pin, which the restaurant filter hides', async () => {
  const api = await renderMap(STAFF, {
    'GET /places': [],
    'POST /places': ({ body }) => {
      const place = { ...body, id: MUSEUM.id };
      api.routes['GET /places'] = [place];
      return place;
    },
  });
  await fireMapEvent('mapIdle', MAP_STATE);
  await fireMapEvent('longPress', PRESS_FEATURE);
  await fillField('Name', 'City Museum');
  await pressButton('Museum');
  await pressButton('Add to map');

  expect(api.findRequests('POST /places')[0].body).toMatchObject({
    ...CITY_MUSEUM,
    lat: 38.7075,
    lng: -9.1385,
  });
  expect(await screen.findByRole('button', { name: 'City Museum, Museum' })).toBeOnTheScreen();
  await pressButton('Restaurants 0');
  expect(screen.queryByRole('button', { name: 'City Museum, Museum' })).toBeNull();
});

test('Mapbox gets the server’s token and style, with telemetry off', async () => {
  await renderMap(GUEST);
  expect(await screen.findByTestId('mapbox-view')).toHaveProp(
    'styleURL',
    'mapbox://styles/mapbox/streets-v12',
  );
  expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('Directions on a pin’s card opens the device’s maps app', async () => {
  Linking.openURL.mockResolvedValue();
  await renderMap(GUEST);
  await fireMapEvent('mapIdle', MAP_STATE);
  await pressButton('City Museum, Museum');
  await pressButton('Directions');
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=38.7125,-9.141',
      android: 'geo:0,0?q=38.7125,-9.141(City%20Museum)',
    }),
  );
});

if (Platform.OS === 'android') {
  test('the back button closes a pin’s card and stays on the map', async () => {
    await renderMap(GUEST, {}, `map?pinId=${MUSEUM.id}`);
    await screen.findByRole('button', { name: 'Directions' });
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(await screen.findByRole('button', { name: 'Locate me' })).toBeOnTheScreen();
  });
}

test('a filter whose places are out of view zooms out', async () => {
  const distantBar = { ...MUSEUM, id: 'bar-id', category: 'bar', lat: 38.75 };
  await renderMap(GUEST, { 'GET /places': [MUSEUM, distantBar] });
  await fireMapEvent('mapIdle', MAP_STATE);
  await screen.findByRole('button', { name: 'City Museum, Museum' });
  await pressButton('Bars 1');
  expect(Mapbox.Camera.setCamera.mock.lastCall[0].zoomLevel).toBeCloseTo(10.9, 1);
});

test.each([
  ['at a pointer’s tip', { lat: 0, lng: 0 }, 'top'],
  ['behind a pointer’s head', { lat: 0.0007, lng: 0.0001 }, 'left'],
  ['clear of every pointer', { lat: 0, lng: 0.001 }, 'center'],
])('a marker %s gets an anchor that keeps it visible', (description, point, expectedAnchor) => {
  expect(chooseMarkerAnchor(point, [{ lat: 0, lng: 0 }], 15)).toBe(expectedAnchor);
});

test('location is requested only by Locate me, which moves the camera', async () => {
  await renderMap(GUEST);
  await fireMapEvent('mapIdle', MAP_STATE);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await pressButton('Locate me');
  expect(await screen.findByLabelText('You are here')).toBeOnTheScreen();
  expect(Mapbox.Camera.setCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({ centerCoordinate: [-9.138, 38.712] }),
  );
});

test('denied location says how to allow it', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: false });
  await renderMap(GUEST);
  await pressButton('Locate me');
  await waitFor(() => expect(Toast.show.mock.lastCall[0]).toMatch(/Allow location in your settings/));
});

test('the list takes over when the map fails to load', async () => {
  await renderMap(GUEST);
  await fireMapEvent('mapLoadingError');
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(await screen.findByText('The map didn’t load')).toBeOnTheScreen();
  expect(screen.getByText('City Museum')).toBeOnTheScreen();
});

test('a loading error beside a successful load keeps the map', async () => {
  await renderMap(GUEST);
  await fireMapEvent('mapLoadingError');
  await fireMapEvent('didFinishLoadingMap');
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(screen.getByTestId('mapbox-view')).toBeOnTheScreen();
});

test('moving a pin saves only its coordinates', async () => {
  const route = `PUT /places/${MUSEUM.id}`;
  const api = await renderMap(
    STAFF,
    { [route]: MUSEUM, 'GET /geocode/reverse': [] },
    `place-editor?placeId=${MUSEUM.id}`,
  );
  await pressButton('Move pin');
  await fireMapEvent('press', PRESS_FEATURE);
  await pressButton('Use this pin');
  await pressButton('Save');
  expect(api.findRequests(route)[0].body).toEqual({ lat: 38.7075, lng: -9.1385 });
});

describe('a form’s map preview', () => {
  const FORM_PATH = `place-editor?placeId=${MUSEUM.id}`;

  async function renderPreview({ top, place = MUSEUM }) {
    View.prototype.measureInWindow.mockImplementation((callback) => callback(0, top, 300, 150));
    await renderMap(STAFF, { 'GET /places': [place] }, FORM_PATH);
    await fillField('Name', 'Town Museum');
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }

  afterEach(() => {
    View.prototype.measureInWindow.mockReset();
    Mapbox.setAccessToken.mockResolvedValue();
  });

  test('starts once it lies in the window', async () => {
    await renderPreview({ top: 200 });
    expect(await screen.findByTestId('mapbox-view')).toBeOnTheScreen();
  });

  test('does not start below the window', async () => {
    await renderPreview({ top: 5000 });
    expect(screen.getByTestId('map-preview')).toBeEmptyElement();
  });

  test('is omitted for a pin at the hostel', async () => {
    await renderPreview({ top: 200, place: { ...MUSEUM, lat: HOSTEL.lat, lng: HOSTEL.lng } });
    expect(screen.queryByTestId('map-preview')).toBeNull();
  });

  test('is removed when Mapbox fails to start, and the form keeps its text', async () => {
    Mapbox.setAccessToken.mockRejectedValue(new Error('Native module unavailable'));
    await renderPreview({ top: 200 });
    await act(() => jest.advanceTimersByTimeAsync(3000));
    expect(screen.queryByTestId('map-preview')).toBeNull();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Town Museum');
  });
});

test('pressing clusters reaches each of 449 crowded places, and two at one spot', () => {
  const pins = [...generateCrowdedPlaces(449), CITY_MUSEUM, CITY_MUSEUM].map((place, id) => ({
    ...place,
    id,
  }));
  const findClusters = createClusterFinder(pins);
  const reachedPins = new Set();
  const pressedIds = new Set();

  function pressVisibleClusters({ lat, lng }, zoom) {
    // The bounds of a map that is 320 pixels square.
    const lngRadius = (160 * 360) / (512 * 2 ** zoom);
    const latRadius = lngRadius * Math.cos((lat * Math.PI) / 180);
    const bounds = [lng - lngRadius, lat - latRadius, lng + lngRadius, lat + latRadius];
    for (const cluster of findClusters({ bounds, zoom })) {
      if (pressedIds.has(cluster.id)) continue;
      pressedIds.add(cluster.id);
      if (cluster.expansionZoom === null) cluster.pins.forEach((pin) => reachedPins.add(pin));
      else pressVisibleClusters(cluster, cluster.expansionZoom);
    }
  }

  pressVisibleClusters(pins[0], 10);
  expect(reachedPins.size).toBe(451);
});
