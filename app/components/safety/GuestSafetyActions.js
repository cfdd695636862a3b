import { useAction } from '../../hooks/useAction';
import { useBlockGuest } from '../../hooks/useBlockGuest';
import ButtonRow from '../ButtonRow';

/** What one guest can do about another. */
export default function GuestSafetyActions({ guest, onReport, onBlocked }) {
  const blockGuest = useBlockGuest();
  const [handleBlock, isBlocking] = useAction(async () => {
    if (await blockGuest(guest)) onBlocked();
  });
  const buttons = [
    { label: 'Report', icon: 'flag-outline', onPress: onReport },
    { label: 'Block', icon: 'cancel', variant: 'danger', busy: isBlocking, onPress: handleBlock },
  ];
  return <ButtonRow buttons={buttons} />;
}
