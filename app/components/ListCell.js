// FlashList's cell container. Screen readers on phones order views by position, so a View suffices.
export { View as default } from 'react-native';
