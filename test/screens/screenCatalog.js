import { getButton, getField } from '../support/browserTest.js';
import { createAccount, createActivity } from '../support/factories.js';
import { chooseHostel, submitGuestDetails } from '../support/joinSteps.js';
import { requestResetLink } from '../support/staffRequests.js';

const MEMBER_ROLES = ['guest', 'owner'];

export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

const TAB_SCREENS = [
  {
    name: 'info',
    routeName: 'Info',
    roles: MEMBER_ROLES,
    path: 'info',
    requestPath: '/hostels/:hostelId',
    getMountIndicator: (page) => page.getByRole('heading', { name: 'Info' }),
    getContent: (page) => getButton(page, 'Directions'),
  },
  {
    name: 'activities',
    routeName: 'Activities',
    roles: MEMBER_ROLES,
    path: 'activities',
    requestPath: '/activities',
    getMountIndicator: (page) => getButton(page, 'Upcoming'),
    getContent: (page) => getButton(page, /Pub crawl/),
    emptyText: 'No activities yet',
  },
  {
    name: 'activities-drafts',
    routeName: 'Activities',
    roles: ['owner'],
    path: 'activities',
    buttonName: 'Drafts',
    requestPath: '/activities?status=draft',
    getContent: (page) => getButton(page, /Surf lesson/),
    emptyText: 'No drafts',
  },
  {
    name: 'map',
    routeName: 'Map',
    roles: MEMBER_ROLES,
    path: 'map',
    requestPath: '/places',
    getMountIndicator: (page) => getButton(page, 'Show list'),
    getContent: (page) => getButton(page, /^City Museum/),
    emptyText: /^Nothing here yet|^Press and hold the map/,
  },
  {
    name: 'chat',
    routeName: 'Chat',
    roles: MEMBER_ROLES,
    path: 'chat',
    requestPath: '/messages',
    getMountIndicator: (page) => getButton(page, 'Who’s here'),
    getContent: (page) => getVisibleText(page, 'Anyone up for dinner?'),
    getOfflineIndicator: (page) => getVisibleText(page, 'You can send once you’re back online.'),
    emptyText: 'No messages yet',
  },
  {
    name: 'profile',
    routeName: 'Profile',
    roles: MEMBER_ROLES,
    path: 'profile',
    requestPath: '/me',
    getMountIndicator: (page) => page.getByRole('heading', { name: 'Profile' }),
    getContent: (page) => getButton(page, 'Edit profile'),
  },
];

const ACCESS_SCREENS = [
  {
    name: 'welcome',
    routeName: 'Welcome',
    roles: ['visitor'],
    path: 'welcome',
    getContent: (page) => getButton(page, "I'm a guest"),
  },
  {
    name: 'join',
    routeName: 'GuestJoin',
    roles: ['visitor'],
    path: 'join',
    getContent: (page) => getButton(page, 'Join'),
    async submitInvalidForm(page, { hostel }) {
      await chooseHostel(page, hostel.name);
      await getField(page, 'Hostel password').fill('incorrect');
      await submitGuestDetails(page);
    },
    fieldErrorText: 'Incorrect hostel password',
  },
  {
    name: 'join-hostel-sheet',
    routeName: 'GuestJoin',
    roles: ['visitor'],
    path: 'join',
    buttonName: 'Hostel: Choose your hostel',
    requestPath: '/hostels',
    getContent: (page) => getVisibleText(page, '12 Harbour Street'),
  },
  {
    name: 'join-scan',
    routeName: 'GuestJoin',
    roles: ['visitor'],
    path: 'join#:joinKey',
    requestPath: '/guest/scan',
    getContent: (page) => getButton(page, 'Join'),
    notFoundText: 'This code no longer works',
    submitInvalidForm: (page) => submitGuestDetails(page, { email: 'ana@' }),
    fieldErrorText: 'Enter an email like',
  },
  {
    // GET /me only adds names to this screen, which has no loading or error state.
    name: 'waiting',
    routeName: 'Waiting',
    roles: ['waiting-guest'],
    path: 'waiting',
    getContent: (page) => getVisibleText(page, 'Your request is at the desk'),
  },
  {
    name: 'stay-ended',
    routeName: 'StayEnded',
    roles: ['ended-guest'],
    path: 'stay-ended',
    getContent: (page) => getButton(page, 'Join again'),
  },
  {
    name: 'desk',
    routeName: 'GuestDesk',
    roles: ['owner'],
    path: 'guests',
    requestPath: '/guests',
    getMountIndicator: (page) => getField(page, 'Search guests'),
    getContent: (page) => getButton(page, /^Kenji/),
    emptyText: 'No guests yet',
  },
  {
    name: 'desk-barred',
    routeName: 'GuestDesk',
    roles: ['owner'],
    path: 'guests',
    buttonName: /^Barred/,
    requestPath: '/bars',
    getContent: (page) => getVisibleText(page, 'Victor'),
    emptyText: 'Nobody is barred',
  },
  {
    name: 'guest-access',
    routeName: 'GuestAccess',
    roles: ['owner'],
    path: 'guest-access',
    requestPath: '/hostels/:hostelId/access',
    getContent: (page) => getButton(page, 'Print poster'),
  },
];

const STAFF_SCREENS = [
  {
    name: 'sign-in',
    routeName: 'StaffSignIn',
    roles: ['visitor'],
    path: 'staff-sign-in',
    getContent: (page) => getButton(page, 'Sign in'),
    async submitInvalidForm(page, { hostel }) {
      await getField(page, 'Email').fill(hostel.owner.row.email);
      await getField(page, 'Password').fill('incorrect password');
      await getButton(page, 'Sign in').click();
    },
    fieldErrorText: 'Incorrect email or password',
  },
  {
    name: 'sign-up',
    routeName: 'StaffSignUp',
    roles: ['visitor'],
    path: 'staff-sign-up',
    getContent: (page) => getButton(page, 'Create account'),
    async submitInvalidForm(page) {
      await getField(page, 'Your name').fill('Tiago');
      await getField(page, 'Email').fill('tiago@riverhouse');
      await getButton(page, 'Create account').click();
    },
    fieldErrorText: 'Enter an email like',
  },
  {
    name: 'new-password',
    routeName: 'NewPassword',
    roles: ['visitor'],
    path: 'reset-password#token=:token',
    async createParameters(server) {
      const account = await createAccount(server);
      return requestResetLink(server, account.row.email);
    },
    requestPath: '/staff/check-reset-link',
    getContent: (page) => getButton(page, 'Save and sign in'),
    async submitInvalidForm(page) {
      await getField(page, 'New password').fill('short');
      await getButton(page, 'Save and sign in').click();
    },
    fieldErrorText: 'New password needs at least',
  },
  {
    name: 'staff-management',
    routeName: 'StaffManagement',
    roles: ['owner'],
    path: 'staff',
    requestPath: '/staff',
    getContent: (page) => getVisibleText(page, 'No invites waiting'),
    emptyText: 'No invites waiting',
  },
  {
    name: 'insights',
    routeName: 'Insights',
    roles: ['owner'],
    path: 'insights',
    requestPath: '/insights',
    getContent: (page) => getButton(page, /^Extra nights/),
    emptyText: 'None in the last 7 days',
  },
];

const HOSTEL_FORM_DEFAULTS = {
  roles: ['owner'],
  requestPath: '/hostels/:hostelId',
  getContent: (page) => getButton(page, 'Save'),
};

const HOSTEL_SCREENS = [
  {
    name: 'hostel-create',
    routeName: 'CreateHostel',
    roles: ['account'],
    path: 'create-hostel',
    getContent: (page) => getButton(page, 'Create hostel'),
    async submitInvalidForm(page) {
      await getField(page, 'Reservation link').fill('http://book.example');
      await getButton(page, 'Create hostel').click();
    },
    fieldErrorText: '“http:” links aren’t allowed',
  },
  {
    name: 'hostel-editor',
    routeName: 'HostelEditor',
    roles: ['owner'],
    path: 'hostel',
    getContent: (page) => getVisibleText(page, 'Owner only'),
  },
  { ...HOSTEL_FORM_DEFAULTS, name: 'hostel-details', routeName: 'HostelDetails', path: 'hostel/details' },
  { ...HOSTEL_FORM_DEFAULTS, name: 'hostel-contacts', routeName: 'HostelContacts', path: 'hostel/contacts' },
  { ...HOSTEL_FORM_DEFAULTS, name: 'hostel-links', routeName: 'HostelLinks', path: 'hostel/links' },
  { ...HOSTEL_FORM_DEFAULTS, name: 'hostel-guide', routeName: 'HostelGuide', path: 'hostel/guide' },
];

const ACTIVITY_SCREENS = [
  {
    name: 'activity-detail',
    routeName: 'ActivityDetail',
    roles: MEMBER_ROLES,
    path: 'activities/:activityId',
    requestPath: '/activities/:activityId',
    fallbackRequestPath: '/activities',
    getContent: (page) => page.getByRole('heading', { name: 'Meeting point' }),
    notFoundText: 'No longer here',
  },
  {
    name: 'activity-new',
    routeName: 'ActivityEditor',
    roles: ['owner'],
    path: 'activity-editor',
    requestPath: '/hostels/:hostelId',
    getMountIndicator: (page) => page.getByRole('heading', { name: 'New activity' }),
    getContent: (page) => getField(page, 'Title'),
    submitInvalidForm: (page) => getButton(page, 'Publish').click(),
    fieldErrorText: 'Title is required',
  },
  {
    name: 'activity-edit',
    routeName: 'ActivityEditor',
    roles: ['owner'],
    path: 'activity-editor?activityId=:activityId',
    requestPath: '/activities/:activityId',
    fallbackRequestPath: '/activities',
    getContent: (page) => getField(page, 'Title'),
    notFoundText: 'No longer here',
  },
  {
    name: 'signups',
    routeName: 'Signups',
    roles: ['owner'],
    path: 'activities/:activityId/signups',
    requestPath: '/signups',
    getContent: (page) => getButton(page, /^Kenji/),
    getOfflineIndicator: (page) => page.getByRole('button', { name: 'Refunded', disabled: true }),
    emptyText: 'No sign-ups yet',
    async createEmptyParameters(server, hostel) {
      const activity = await createActivity(server, hostel);
      return { activityId: activity.id };
    },
    notFoundText: 'No longer here',
  },
  {
    name: 'refunds',
    routeName: 'Refunds',
    roles: ['owner'],
    path: 'refunds',
    requestPath: '/refunds',
    getContent: (page) => getButton(page, 'Refunded'),
    getOfflineIndicator: (page) => page.getByRole('button', { name: 'Refunded', disabled: true }),
    emptyText: 'All settled',
  },
];

const MAP_SCREENS = [
  {
    name: 'place-new',
    routeName: 'PlaceEditor',
    roles: ['owner'],
    path: 'place-editor',
    getContent: (page) => getButton(page, 'Add to map'),
    submitInvalidForm: (page) => getButton(page, 'Add to map').click(),
    fieldErrorText: 'Name is required',
  },
  {
    name: 'place-edit',
    routeName: 'PlaceEditor',
    roles: ['owner'],
    path: 'place-editor?placeId=:placeId',
    requestPath: '/places',
    getMountIndicator: (page) => page.getByRole('heading', { name: 'Edit place' }),
    getContent: (page) => getButton(page, 'Save'),
    notFoundText: 'This place has been deleted.',
  },
];

const PEOPLE_SCREENS = [
  {
    name: 'profile-editor',
    routeName: 'ProfileEditor',
    roles: MEMBER_ROLES,
    path: 'edit-profile',
    requestPath: '/me',
    getContent: (page) => getButton(page, 'Save'),
    async submitInvalidForm(page) {
      await page.getByRole('textbox', { name: /name/i }).clear();
      await getButton(page, 'Save').click();
    },
    fieldErrorText: 'name is required',
  },
  {
    name: 'whos-here',
    routeName: 'WhosHere',
    roles: MEMBER_ROLES,
    path: 'whos-here',
    requestPath: '/guests',
    getMountIndicator: (page) => getField(page, 'Search guests'),
    getContent: (page) => getVisibleText(page, 'Cycling'),
    emptyText: 'Nobody else yet',
  },
  {
    name: 'guest-preview-sheet',
    routeName: 'Chat',
    roles: ['guest'],
    path: 'chat',
    buttonName: 'Kenji’s profile',
    requestPath: '/guests/:guestId',
    getContent: (page) => getVisibleText(page, 'Cycling'),
  },
  {
    name: 'blocked-guests',
    routeName: 'BlockedGuests',
    roles: ['guest'],
    path: 'blocked-guests',
    requestPath: '/blocks',
    getContent: (page) => getVisibleText(page, 'Noah'),
    emptyText: 'Nobody is blocked',
  },
  {
    name: 'reports',
    routeName: 'Reports',
    roles: ['owner'],
    path: 'reports',
    requestPath: '/reports',
    getContent: (page) => getButton(page, 'View Noah’s profile'),
    emptyText: 'All quiet',
  },
  {
    name: 'blocked-words',
    routeName: 'BlockedWords',
    roles: ['owner'],
    path: 'blocked-words',
    requestPath: '/blocked-words',
    getContent: (page) => getVisibleText(page, '1 blocked word'),
    emptyText: 'No blocked words',
  },
];

/**
 * One row per screen, and per sheet or filter with a request of its own. states.spec.js runs each row for
 * each of its `roles`. Every row has the offline state, and optional fields add the other states.
 *
 * - `path` is under /app/. A `:name` in any path is a parameter of the fixture or of `createParameters`.
 * - `buttonName` is the button that opens the sheet or filter.
 * - `getContent` locates an element that exists only once the data has loaded.
 * - `getOfflineIndicator` locates an element that the offline state must show besides the banner.
 * - `requestPath` adds loading, error and offline-uncached. `fallbackRequestPath` is a second source of the data.
 * - `getMountIndicator` tells the screen's own skeleton from that of its script download, where they differ.
 * - `emptyText` adds empty. `createEmptyParameters` creates the parent record of an empty list.
 * - `notFoundText` adds not-found.
 * - `submitInvalidForm` and `fieldErrorText` add invalid.
 */
export const SCREEN_CATALOG = [
  ...TAB_SCREENS,
  ...ACCESS_SCREENS,
  ...STAFF_SCREENS,
  ...HOSTEL_SCREENS,
  ...ACTIVITY_SCREENS,
  ...MAP_SCREENS,
  ...PEOPLE_SCREENS,
];
