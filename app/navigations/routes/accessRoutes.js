import { lazy } from 'react';
import GuestJoinScreen from '../../screens/GuestJoinScreen';
import WelcomeScreen from '../../screens/WelcomeScreen';
import { MEMBER_KINDS, STAFF_KINDS } from '../sessionKinds';

export const ACCESS_ROUTES = [
  { name: 'Welcome', path: 'welcome', title: 'Welcome', kinds: ['signedOut'], component: WelcomeScreen },
  {
    name: 'Waiting',
    path: 'waiting',
    title: 'Waiting for reception',
    kinds: ['waitingGuest'],
    component: lazy(() => import('../../screens/WaitingScreen')),
  },
  {
    name: 'StayEnded',
    path: 'stay-ended',
    title: 'Your stay has ended',
    kinds: ['endedGuest'],
    component: lazy(() => import('../../screens/StayEndedScreen')),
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
    kinds: STAFF_KINDS,
    component: lazy(() => import('../../screens/GuestDeskScreen')),
  },
  {
    name: 'GuestAccess',
    path: 'guest-access',
    title: 'Guest access',
    kinds: ['owner'],
    component: lazy(() => import('../../screens/GuestAccessScreen')),
  },
];
