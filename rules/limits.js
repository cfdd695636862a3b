export const MAX_JSON_BODY_BYTES = 100_000;
export const MAX_JSON_DEPTH = 8;
export const MAX_SOCKET_FRAME_BYTES = 16_000;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 120_000_000;
export const MAX_PLACES_PER_HOSTEL = 1000;
export const MAX_SIGNUPS_PER_ACTIVITY = 1000;
export const MAX_MAILS_PER_DAY = 2000;
