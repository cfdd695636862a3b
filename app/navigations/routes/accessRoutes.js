import { lazy } from 'react';
import WelcomeScreen from '../../screens/WelcomeScreen';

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
];
