import { getStateFromPath } from '@react-navigation/native';
import { Platform } from 'react-native';
import { captureJoinKey } from '../services/joinLink';
import { STACK_ROUTES } from './routes';
import { MEMBER_KINDS } from './sessionKinds';
import { ROOT_ROUTE_NAMES } from './sessionRoutes';

const TAB_PATHS = { Info: 'info', Activities: 'activities', Map: 'map', Chat: 'chat', Profile: 'profile' };
const STACK_PATHS = Object.fromEntries(STACK_ROUTES.map(({ name, path }) => [name, path]));
const PATH_CONFIG = { path: 'app', screens: { Home: { screens: TAB_PATHS }, ...STACK_PATHS } };

// The last link that was opened while signed out and needs a session.
let deferredRoute = null;

/** Returns the stack that shows `route` over its parent and the root, or undefined if `kind` may not open it. */
function buildLinkedState(route, kind) {
  const { kinds = MEMBER_KINDS, tab, parent } = STACK_ROUTES.find(({ name }) => name === route.name) ?? {};
  if (!kinds.includes(kind)) return undefined;
  const rootRoute = { name: ROOT_ROUTE_NAMES[kind], ...(tab && { state: { routes: [{ name: tab }] } }) };
  if (route.name === rootRoute.name) return { routes: [route] };
  const routes = [rootRoute, parent && { name: parent, params: route.params }, route].filter(Boolean);
  return { index: routes.length - 1, routes };
}

/** Maps /app/<path> and bunkside://app/<path> to the screens of the session `kind`. */
export function createLinking(kind) {
  const rootRouteName = ROOT_ROUTE_NAMES[kind];
  // Phones ignore a link that they cannot open. A browser's address has already changed, and must be replaced.
  const fallbackState = Platform.OS === 'web' ? { routes: [{ name: rootRouteName }] } : undefined;
  return {
    prefixes: ['bunkside://'],
    config: { ...PATH_CONFIG, initialRouteName: rootRouteName },
    getStateFromPath(path) {
      captureJoinKey(path);
      const [pathWithoutFragment] = path.split('#');
      const route = getStateFromPath(pathWithoutFragment, PATH_CONFIG)?.routes[0];
      const linkedState = route && buildLinkedState(route, kind);
      if (!linkedState && kind === 'signedOut') deferredRoute = route;
      return linkedState ?? fallbackState;
    },
  };
}

/** Returns the stack of the deferred link if the session `kind` may open it, and forgets the link. */
export function takeDeferredState(kind) {
  const linkedState = deferredRoute && buildLinkedState(deferredRoute, kind);
  deferredRoute = null;
  return linkedState;
}
