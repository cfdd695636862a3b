import { useState } from 'react';
import { useFragmentParameter } from '../../hooks/useFragmentParameter';
import Card from '../Card';
import ListRow from '../ListRow';
import RedeemInviteSheet from '../Modal/RedeemInviteSheet';

export default function InviteCodeRow() {
  const linkedInviteCode = useFragmentParameter('invite');
  const [isSheetOpen, setIsSheetOpen] = useState(linkedInviteCode !== null);
  return (
    <Card padded={false}>
      <ListRow
        icon="ticket-confirmation-outline"
        title="I have an invite code"
        subtitle="Join a hostel’s staff instead"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <RedeemInviteSheet initialCode={linkedInviteCode ?? ''} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}
