import { formatDate, getTimePart } from '@bunkside/rules/time.js';
import { useSelector } from 'react-redux';
import { selectIsLive } from '../store/chat/selectors';
import { useIsOffline } from './useIsOffline';
import { useMe } from './useMe';

/** Returns the reason why the user cannot send a message at `now`, or null. */
export function useSendRestriction(now) {
  const mutedUntil = useMe().data?.mutedUntil;
  const isOffline = useIsOffline();
  const isLive = useSelector(selectIsLive);
  const isLoaded = useSelector((state) => state.chat.isLoaded);

  if (mutedUntil && Date.parse(mutedUntil) > Date.parse(now)) {
    return `Staff have muted you until ${getTimePart(mutedUntil)} on ${formatDate(mutedUntil)}.`;
  }
  if (isOffline) return 'You can send once you’re back online.';
  if (!isLoaded) return 'You can send once the chat has loaded.';
  return isLive ? null : 'You can send once the chat reconnects.';
}
