export const MAX_ACTIVITY_PHOTOS = 10;
export const MAX_UPCOMING_ACTIVITIES = 1000;
export const MAX_REPEAT_DAYS = 180;
export const ACTIVITY_PAGE_SIZE = 30;
