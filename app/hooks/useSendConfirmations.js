import { formatCount } from '@bunkside/rules/text.js';
import { signupApi } from '../services/api/signupApi';
import { showToast } from '../services/toast';
import { useAction } from './useAction';

function describeResult({ sent, failed }) {
  const summary = `${formatCount(sent, 'confirmation')} sent`;
  if (failed > 0) return `${summary}, ${failed} failed. The list shows why.`;
  return sent > 0 ? summary : `${summary}. Nobody with an email is waiting for one.`;
}

/** Returns `[send, isSending]`. `send` takes the optional `{ resend, signupId }` and reports in a toast. */
export function useSendConfirmations(activityId) {
  const [sendConfirmations] = signupApi.useSendConfirmationsMutation();
  return useAction(async (options) => {
    showToast(describeResult(await sendConfirmations({ activityId, ...options }).unwrap()));
  });
}
