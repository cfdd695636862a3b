// The topics of the socket's "changed" frame. The app names its cache tags after them.
export const MEMBER_TOPICS = ['me', 'hostel', 'activities', 'places', 'guests'];
export const ALL_TOPICS = [...MEMBER_TOPICS, 'signups', 'staff', 'reports'];
