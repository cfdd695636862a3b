import { createLazyComponent } from '../../services/lazyComponent';
import { MEMBER_KINDS } from '../sessionKinds';

// A guest who becomes a volunteer opens the invite link on a device that still has their stay.
const KINDS_WITHOUT_ACCOUNT = ['signedOut', 'waitingGuest', 'guest', 'endedGuest'];

export const STAFF_ROUTES = [
  {
    name: 'StaffSignIn',
    path: 'staff-sign-in',
    title: 'Staff sign-in',
    kinds: KINDS_WITHOUT_ACCOUNT,
    component: createLazyComponent(() => import('../../screens/StaffSignInScreen')),
  },
  {
    name: 'StaffSignUp',
    path: 'staff-sign-up',
    title: 'Create your account',
    kinds: KINDS_WITHOUT_ACCOUNT,
    component: createLazyComponent(() => import('../../screens/StaffSignUpScreen')),
  },
  {
    name: 'NewPassword',
    path: 'reset-password',
    title: 'New password',
    // An emailed link opens in whichever session the browser has, even one that then proves to have ended.
    kinds: ['signedOut', 'waitingGuest', 'endedGuest', 'account', ...MEMBER_KINDS],
    survivesSessionChange: true,
    component: createLazyComponent(() => import('../../screens/NewPasswordScreen')),
  },
  {
    name: 'StaffManagement',
    path: 'staff',
    title: 'Staff',
    tab: 'Profile',
    kinds: ['owner'],
    component: createLazyComponent(() => import('../../screens/StaffManagementScreen')),
  },
  {
    name: 'Insights',
    path: 'insights',
    title: 'Insights',
    tab: 'Profile',
    kinds: ['owner'],
    component: createLazyComponent(() => import('../../screens/InsightsScreen')),
  },
];
