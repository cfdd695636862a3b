// Browsers have no keychain. AsyncStorage is backed by this origin's localStorage.
export { default as secureStorage } from '@react-native-async-storage/async-storage';
