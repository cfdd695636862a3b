import { lazy } from 'react';
import { STAFF_KINDS } from '../sessionKinds';

export const MAP_ROUTES = [
  {
    name: 'PlaceEditor',
    path: 'place-editor',
    title: 'Place',
    kinds: STAFF_KINDS,
    component: lazy(() => import('../../screens/PlaceEditorScreen')),
  },
];
