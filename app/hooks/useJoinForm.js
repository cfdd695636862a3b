import { guestJoinSchema } from '@bunkside/rules/guestJoin.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { joinApi } from '../services/api/joinApi';
import { getDeviceId } from '../services/deviceId';
import { addEarlierStay } from '../services/earlierStays';
import { sendRequest } from '../services/httpClient';
import { clearJoinKey } from '../services/joinLink';
import { startSession } from '../store/sessionSlice';
import { useAppForm } from './useAppForm';
import { useSession } from './useSession';

async function leavePreviousStay(token) {
  await addEarlierStay(token);
  // A failure is ignored: the new stay has begun, and the previous one has ended or will expire.
  sendRequest({ url: '/me/leave', method: 'POST', token }).catch(() => {});
}

/**
 * Returns the Join `form`, and `lockoutEndMs` (device time) while the chosen hostel is locked.
 * `hostelId` and `joinKey` come from a scanned code.
 */
export function useJoinForm({ hostelId = null, joinKey = null } = {}) {
  const dispatch = useDispatch();
  const session = useSession();
  const [joinHostel] = joinApi.useJoinHostelMutation();
  const [lockout, setLockout] = useState(null);

  async function submitJoin(values) {
    const { data, error } = await joinHostel({ ...values, deviceUserId: await getDeviceId() });
    if (error?.retryAfter)
      setLockout({ hostelId: values.hostelId, endMs: Date.now() + error.retryAfter * 1000 });
    if (error) throw error;

    clearJoinKey();
    dispatch(startSession({ token: data.token, stayStatus: data.membership.status }));
    if (session.role === 'guest' && session.hostelId !== values.hostelId)
      await leavePreviousStay(session.token);
  }

  const form = useAppForm({
    schema: guestJoinSchema,
    defaultValues: { hostelId, joinKey, password: '', displayName: '', email: '', departureDate: null },
    onSubmit: submitJoin,
  });
  const chosenHostelId = useWatch({ control: form.control, name: 'hostelId' });

  function endLockout() {
    setLockout(null);
    form.clearErrors('password');
  }

  return { form, lockoutEndMs: lockout?.hostelId === chosenHostelId ? lockout.endMs : null, endLockout };
}
