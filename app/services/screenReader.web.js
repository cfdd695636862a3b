// react-native-web's announceForAccessibility does nothing. Browsers without ariaNotify stay silent too.
export function announceText(text) {
  document.ariaNotify?.(text);
}
