import { act, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { GUEST } from '../support/app/meFixtures';
import { pressButton, renderApp } from '../support/app/renderApp';

const HEIC_ASSET = { uri: 'file:///photo.heic', width: 3024, height: 4032 };
const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async ({ format }) => ({ uri: `file:///converted.${format}` }) };
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => ({ resize: mockResize, renderAsync: async () => image }) },
  };
});

async function choosePhotoSource(title) {
  const api = await renderApp({
    me: GUEST,
    path: 'edit-profile',
    routes: { 'POST /photos': { url: '/photos/1' } },
  });
  await pressButton('Add photo');
  await pressButton(title);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return api;
}

beforeEach(() => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [HEIC_ASSET] });
});

test('a HEIC photo is uploaded as a JPEG file part', async () => {
  const api = await choosePhotoSource('Choose from library');
  expect(api.findRequests('POST /photos')[0].body.getParts()).toMatchObject([
    { fieldName: 'photo', uri: 'file:///converted.jpeg', type: 'image/jpeg' },
  ]);
});

test('a large photo is resized by its longer edge', async () => {
  await choosePhotoSource('Choose from library');
  expect(mockResize).toHaveBeenCalledWith({ height: 2000 });
});

test('the sheet is closed while the picker is open', async () => {
  ImagePicker.launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
  await choosePhotoSource('Choose from library');
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalled();
  expect(screen.queryByText('Add a photo')).not.toBeOnTheScreen();
});

test('denied camera access offers to open Settings', async () => {
  await choosePhotoSource('Take a photo');
  await pressButton('Open Settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
});
