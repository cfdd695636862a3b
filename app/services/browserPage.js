// Phones have no page history, reload, second tab or font download. See browserPage.web.js.

const ignoreCall = () => {};

export const interceptHistoryNavigation = ignoreCall;
export const confirmBeforeUnload = ignoreCall;
export const subscribeToOtherTabs = ignoreCall;
export const captureKeyboardFocus = ignoreCall;
export const retryFailedFonts = ignoreCall;
