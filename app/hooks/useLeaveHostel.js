import { useDispatch } from 'react-redux';
import { joinApi } from '../services/api/joinApi';
import { confirmAction } from '../services/confirm';
import { setStayStatus } from '../store/sessionSlice';
import { useAction } from './useAction';

/** Returns `[leaveHostel, isLeaving]`. `leaveHostel` asks for confirmation and ends the guest's stay. */
export function useLeaveHostel() {
  const dispatch = useDispatch();
  const [leaveHostel] = joinApi.useLeaveHostelMutation();
  return useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Leave this hostel?',
      message:
        'You’ll leave the chat, and your upcoming sign-ups will be cancelled. ' +
        'If you paid for any, ask reception for your refund. ' +
        'To come back, you’ll need the password or the QR code.',
      confirmLabel: 'Leave hostel',
      destructive: true,
    });
    if (!isConfirmed) return;
    await leaveHostel().unwrap();
    dispatch(setStayStatus('ended'));
  });
}
