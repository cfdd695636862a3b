import { configure } from '@testing-library/react-native';
import { dismissConfirmation } from '../../../app/services/confirm';
import './fakeChatSocket';
import './fakeMapbox';

// Timers are fake, so this timeout costs no real time.
configure({ asyncUtilTimeout: 5000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-simple-toast', () => ({ show: jest.fn(), LONG: 1 }));
jest.mock('react-native-modal-datetime-picker', () => {
  const { View } = require('react-native');
  return function DateTimePickerModal(props) {
    return props.isVisible && <View testID="date-time-picker" {...props} />;
  };
});
// Silences the deprecation notice that @react-navigation/stack triggers by importing InteractionManager.
jest.mock('react-native/Libraries/Utilities/warnOnce');
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').getRandomValues }));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true, null] }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: { version: '1.0.0', scheme: 'bunkside', extra: { serverUrl: 'https://bunkside.example' } },
  },
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});
// Jest has no layout, so FlashList is given the measurements of a phone, as in the library's own jestSetup.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// Node's FormData would convert a `{ uri }` part to a string.
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;

beforeEach(dismissConfirmation);
afterEach(() => jest.clearAllMocks());
