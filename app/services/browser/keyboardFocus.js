// Phones have no document whose focus needs restoring.

export function captureKeyboardFocus() {}
