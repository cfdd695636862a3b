import { useState } from 'react';
import Card from '../Card';
import ListRow from '../ListRow';
import RedeemInviteSheet from '../Modal/RedeemInviteSheet';

export default function InviteCodeRow() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card padded={false}>
      <ListRow
        icon="ticket-confirmation-outline"
        title="I have an invite code"
        subtitle="Join a hostel’s staff instead"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RedeemInviteSheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
