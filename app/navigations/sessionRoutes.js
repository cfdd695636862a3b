import { STACK_ROUTES } from './routes';

export const ROOT_ROUTE_NAMES = {
  signedOut: 'Welcome',
  waitingGuest: 'Waiting',
  endedGuest: 'StayEnded',
  account: 'CreateHostel',
  guest: 'Home',
  staff: 'Home',
  owner: 'Home',
};

/** The root route comes first, because the navigator falls back on its first screen when the session changes. */
export function listRoutes(kind) {
  const routes = STACK_ROUTES.filter(({ kinds }) => kinds.includes(kind));
  const isRoot = ({ name }) => name === ROOT_ROUTE_NAMES[kind];
  return [...routes.filter(isRoot), ...routes.filter((route) => !isRoot(route))];
}

/**
 * A browser's history keeps the screens of earlier sessions. `stackRouter` ignores a reset to one, which would
 * leave its address over another screen, so this override returns to the root screen instead.
 */
export function extendStackRouter(stackRouter) {
  return {
    getStateForAction(state, action, options) {
      const nextState = stackRouter.getStateForAction(state, action, options);
      const isRefusedReset = nextState === null && action.type === 'RESET';
      return isRefusedReset ? { ...state, index: 0, routes: state.routes.slice(0, 1) } : nextState;
    },
  };
}
