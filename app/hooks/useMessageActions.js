import { PIN_DURATION_MS } from '@bunkside/rules/chat.js';
import { HOUR_MS } from '@bunkside/rules/time.js';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { callChatEndpoint } from '../services/api/messageApi';
import { confirmAction } from '../services/confirm';
import { showErrorToast } from '../services/errorToast';
import { refreshStaleHistory } from '../store/chat/history';
import { saveReaction } from '../store/chat/reactions';
import { useSession } from './useSession';

export const PIN_EXPLANATION = `It will be pinned for everyone for ${PIN_DURATION_MS / HOUR_MS} hours.`;

const BROADCAST_CONFIRMATION = {
  title: 'Make this a broadcast?',
  message: PIN_EXPLANATION,
  confirmLabel: 'Broadcast',
};

export function confirmMessageDeletion() {
  return confirmAction({
    title: 'Delete this message?',
    message: 'It disappears from the chat, and can’t be brought back.',
    confirmLabel: 'Delete for everyone',
    destructive: true,
  });
}

/** Returns the server actions on a message. The object is stable, so passing it to rows re-renders none. */
export function useMessageActions() {
  const dispatch = useDispatch();
  const { id: viewerId } = useSession();

  return useMemo(() => {
    // The result arrives as a socket event, or with the refreshed history while the socket is down.
    function handleResponse(response) {
      return response.then(() => dispatch(refreshStaleHistory()), showErrorToast);
    }
    const callEndpoint = (endpointName, id) => handleResponse(dispatch(callChatEndpoint(endpointName, id)));

    return {
      toggleReaction({ id: messageId, reactions }, pressedEmoji) {
        const emoji = reactions[viewerId] === pressedEmoji ? null : pressedEmoji;
        return handleResponse(dispatch(saveReaction({ messageId, personId: viewerId, emoji })).unwrap());
      },
      unpinMessage: ({ id }) => callEndpoint('unpinMessage', id),
      async broadcastMessage({ id }) {
        if (await confirmAction(BROADCAST_CONFIRMATION)) await callEndpoint('broadcastMessage', id);
      },
      async deleteMessage({ id }) {
        if (await confirmMessageDeletion()) await callEndpoint('deleteMessage', id);
      },
    };
  }, [dispatch, viewerId]);
}
