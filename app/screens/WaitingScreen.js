import receptionPicture from '../assets/reception.svg';
import HeroScreen from '../components/access/HeroScreen';
import Button from '../components/Button';
import Notice from '../components/Notice';
import { useAction } from '../hooks/useAction';
import { useSessionMutation } from '../hooks/useSessionMutation';
import { meApi } from '../services/api/meApi';
import { confirmAction } from '../services/confirm';

// The socket reports the approval. Polling covers networks that block WebSockets.
const POLLING_INTERVAL_MS = 20_000;

export default function WaitingScreen() {
  const { data: me } = meApi.useGetMeQuery(undefined, { pollingInterval: POLLING_INTERVAL_MS });
  const deleteMyData = useSessionMutation(meApi.endpoints.deleteMyData);
  const [withdrawRequest, isWithdrawing] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Stop waiting?',
      message: 'We’ll delete the details you gave. You can ask to join again at any time.',
      confirmLabel: 'Withdraw my request',
      cancelLabel: 'Keep waiting',
      destructive: true,
    });
    if (isConfirmed) await deleteMyData({ thisStayOnly: true });
  });

  return (
    <HeroScreen
      picture={receptionPicture}
      title="Waiting for reception"
      message={`${me?.hostelName ?? 'Your hostel'} checks each new guest. You’ll go straight in as soon as they say yes.`}
    >
      {me && (
        <Notice
          tone="primary"
          icon="room-service-outline"
          title="Your request is at the desk"
          message={`In a hurry? Tell reception that you joined as ${me.displayName}.`}
        />
      )}
      <Button label="Stop waiting" variant="text" disabled={isWithdrawing} onPress={withdrawRequest} />
    </HeroScreen>
  );
}
