import { getStateFromPath } from '@react-navigation/native';
import { captureJoinKey } from '../services/joinLink';
import { STACK_ROUTES } from './routes';

const TAB_PATHS = { Info: 'info', Activities: 'activities', Map: 'map', Chat: 'chat', Profile: 'profile' };

/** Maps /app/<path> and bunkside://app/<path> to screens. `rootRouteName` is put under a linked screen. */
export function createLinking(rootRouteName) {
  const stackPaths = Object.fromEntries(STACK_ROUTES.map(({ name, path }) => [name, path]));
  return {
    prefixes: ['bunkside://'],
    getStateFromPath(path, config) {
      captureJoinKey(path);
      const [pathWithoutFragment] = path.split('#');
      return getStateFromPath(pathWithoutFragment, config);
    },
    config: {
      path: 'app',
      initialRouteName: rootRouteName,
      screens: { Home: { screens: TAB_PATHS }, ...stackPaths },
    },
  };
}
