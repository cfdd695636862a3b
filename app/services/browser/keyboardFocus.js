// Phones have no document whose focus needs moving.

export function captureKeyboardFocus() {}

export function moveKeyboardFocus() {}
