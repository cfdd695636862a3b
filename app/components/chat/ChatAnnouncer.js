import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { announceText } from '../../services/screenReader';
import { failMessage, receiveChatEvents } from '../../store/chatSlice';
import { selectSession } from '../../store/sessionSlice';

function announceMessages({ payload: events }, { getState }) {
  const isReplay = !getState().chat.isLive;
  if (isReplay) return;
  const viewerId = selectSession(getState()).id;
  for (const { type, message } of events) {
    if (type !== 'message:new' || message.deleted || message.authorId === viewerId) continue;
    announceText(message.notice ? message.body : `${message.authorName}: ${message.body}`);
  }
}

function announceFailure({ payload: { error } }) {
  announceText(`Not sent. ${error}`);
}

/** Announces incoming and refused messages to screen readers while the chat is visible. Renders nothing. */
export default function ChatAnnouncer() {
  const dispatch = useDispatch();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return undefined;
    const removeMessageListener = dispatch(
      addListener({ actionCreator: receiveChatEvents, effect: announceMessages }),
    );
    const removeFailureListener = dispatch(
      addListener({ actionCreator: failMessage, effect: announceFailure }),
    );
    return () => {
      removeMessageListener();
      removeFailureListener();
    };
  }, [dispatch, isVisible]);

  return null;
}
