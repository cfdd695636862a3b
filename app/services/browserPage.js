// Phones have no page to reload, no second tab and no tab order, and their Modal handles the back button.

const ignoreCall = () => {};

export const interceptHistoryNavigation = ignoreCall;
export const confirmBeforeUnload = ignoreCall;
export const subscribeToOtherTabs = ignoreCall;
export const captureKeyboardFocus = ignoreCall;
