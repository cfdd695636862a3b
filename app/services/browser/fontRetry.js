// Phones load their fonts from the app bundle.

export function retryFailedFonts() {}
