import { PIN_DURATION_MS } from '@bunkside/rules/chat.js';
import { HOUR_MS } from '@bunkside/rules/time.js';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { callChatEndpoint } from '../services/api/chatApi';
import { confirmAction } from '../services/confirm';
import { showToast } from '../services/toast';
import { refreshStaleHistory } from '../store/chat/history';
import { useSession } from './useSession';

export const PIN_EXPLANATION = `It will be pinned for everyone for ${PIN_DURATION_MS / HOUR_MS} hours.`;

const DELETE_CONFIRMATION = {
  title: 'Delete this message?',
  message: 'It disappears for everyone, and can’t be brought back.',
  confirmLabel: 'Delete message',
  destructive: true,
};
const BROADCAST_CONFIRMATION = {
  title: 'Make this a broadcast?',
  message: PIN_EXPLANATION,
  confirmLabel: 'Broadcast',
};

/** Returns the server actions on a message. The object is stable, so passing it to rows re-renders none. */
export function useMessageActions() {
  const dispatch = useDispatch();
  const { id: viewerId } = useSession();

  return useMemo(() => {
    // The result arrives as a socket event, or with the refreshed history while the socket is down.
    function callEndpoint(endpointName, argument) {
      return dispatch(callChatEndpoint(endpointName, argument)).then(
        () => dispatch(refreshStaleHistory()),
        (error) => showToast(error.message),
      );
    }
    return {
      toggleReaction: ({ id, reactions }, emoji) =>
        callEndpoint('setReaction', { id, emoji: reactions[viewerId] === emoji ? null : emoji }),
      unpinMessage: ({ id }) => callEndpoint('unpinMessage', id),
      async broadcastMessage({ id }) {
        if (await confirmAction(BROADCAST_CONFIRMATION)) await callEndpoint('broadcastMessage', id);
      },
      async deleteMessage({ id }) {
        if (await confirmAction(DELETE_CONFIRMATION)) await callEndpoint('deleteMessage', id);
      },
    };
  }, [dispatch, viewerId]);
}
