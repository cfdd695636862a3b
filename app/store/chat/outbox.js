import { sendSchema } from '@bunkside/rules/chat.js';
import { generateRandomId } from '../../services/randomId';
import { showToast } from '../../services/toast';
import { discardMessage, enqueueMessage, updateDraft } from '../chatSlice';

function parseBody(body) {
  try {
    return sendSchema.validateSync({ body }).body;
  } catch (error) {
    showToast(error.message);
    return null;
  }
}

/** Thunk that moves the draft to the outbox, from which the live connection sends it. */
export function submitDraft() {
  return (dispatch, getState) => {
    const { draft } = getState().chat;
    // The second press of a double tap finds the draft empty.
    const body = draft.body.trim() && parseBody(draft.body);
    if (body) dispatch(enqueueMessage({ ...draft, body, clientId: generateRandomId() }));
  };
}

/** Thunk that moves a refused outbox `entry` back into the draft, ahead of any text typed since. */
export function restoreToDraft(entry) {
  return (dispatch, getState) => {
    const body = [entry.body, getState().chat.draft.body].filter(Boolean).join('\n');
    dispatch(discardMessage(entry));
    dispatch(updateDraft({ body, broadcast: entry.broadcast, replyTo: entry.replyTo }));
  };
}
