// Phones have no page history and no reload.

export function interceptHistoryNavigation() {}

export function confirmBeforeUnload() {}
