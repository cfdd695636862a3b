import GuestJoinScreen from '../../screens/GuestJoinScreen';
import WelcomeScreen from '../../screens/WelcomeScreen';
import { createLazyComponent } from '../../services/lazyComponent';
import { MEMBER_KINDS, STAFF_KINDS } from '../sessionKinds';

export const ACCESS_ROUTES = [
  { name: 'Welcome', path: 'welcome', title: 'Welcome', kinds: ['signedOut'], component: WelcomeScreen },
  {
    name: 'Waiting',
    path: 'waiting',
    title: 'Waiting for reception',
    kinds: ['waitingGuest'],
    component: createLazyComponent(() => import('../../screens/WaitingScreen')),
  },
  {
    name: 'StayEnded',
    path: 'stay-ended',
    title: 'Your stay has ended',
    kinds: ['endedGuest'],
    component: createLazyComponent(() => import('../../screens/StayEndedScreen')),
  },
  {
    name: 'GuestJoin',
    path: 'join',
    title: 'Join your hostel',
    // A QR code can be scanned with any session.
    kinds: ['signedOut', 'endedGuest', 'waitingGuest', 'account', ...MEMBER_KINDS],
    component: GuestJoinScreen,
  },
  {
    name: 'GuestDesk',
    path: 'guests',
    title: 'Guests',
    tab: 'Profile',
    kinds: STAFF_KINDS,
    component: createLazyComponent(() => import('../../screens/GuestDeskScreen')),
  },
  {
    name: 'GuestAccess',
    path: 'guest-access',
    title: 'Guest access',
    tab: 'Profile',
    kinds: ['owner'],
    component: createLazyComponent(() => import('../../screens/GuestAccessScreen')),
  },
];
