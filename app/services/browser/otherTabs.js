// Phones run one instance of the app.

export function subscribeToOtherTabs() {}
