import { createLazyComponent } from '../../services/lazyComponent';
import { STAFF_KINDS } from '../sessionKinds';

export const MAP_ROUTES = [
  {
    name: 'PlaceEditor',
    path: 'place-editor',
    title: 'Place',
    tab: 'Map',
    kinds: STAFF_KINDS,
    component: createLazyComponent(() => import('../../screens/PlaceEditorScreen')),
  },
];
