/** Returns a function that refocuses the button that has the keyboard focus now. */
export function captureKeyboardFocus() {
  const button = document.querySelector('button:focus-visible');
  return () => button?.focus();
}

export function moveKeyboardFocus(element) {
  element.focus({ preventScroll: true });
}
