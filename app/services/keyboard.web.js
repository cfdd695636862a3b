// A browser resizes or scrolls the page for its keyboard and reports no keyboard events, so plain views suffice.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  ScrollView as KeyboardChatScrollView,
  Keyboard as KeyboardEvents,
  View as KeyboardStickyView,
} from 'react-native';

export function useKeyboardState(selectValue) {
  return selectValue({ isVisible: false });
}
