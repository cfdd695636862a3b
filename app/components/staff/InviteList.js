import { formatInviteCode, INVITE_LIFETIME_DAYS } from '@bunkside/rules/invites.js';
import { formatDayAndTime } from '@bunkside/rules/time.js';
import Card from '../Card';
import ListRow from '../ListRow';

export default function InviteList({ invites, now, onSelect }) {
  return (
    <Card padded={false}>
      {invites.length === 0 && (
        <ListRow
          icon="ticket-outline"
          tone="muted"
          title="No invites waiting"
          subtitle={`Invite someone to get a code. It works once, within ${INVITE_LIFETIME_DAYS} days.`}
        />
      )}
      {invites.map((invite) => (
        <ListRow
          key={invite.id}
          icon="ticket-confirmation-outline"
          title={formatInviteCode(invite.code)}
          subtitle={`Expires: ${formatDayAndTime(invite.expiresAt, now)}`}
          onPress={() => onSelect(invite)}
        />
      ))}
    </Card>
  );
}
