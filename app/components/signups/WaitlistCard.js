import { isFull, isOnBoard } from '@bunkside/rules/activityStates.js';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { signupApi } from '../../services/api/signupApi';
import { confirmAction } from '../../services/confirm';
import Avatar from '../Avatar';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';
import { describeOverbooking } from './signupTexts';

export default function WaitlistCard({ entry: { membershipId, name, position }, activity, now }) {
  const isOffline = useIsOffline();
  const [promoteGuest] = signupApi.usePromoteGuestMutation();

  const [giveSeat, isSaving] = useAction(async () => {
    const isConfirmed =
      !isFull(activity) ||
      (await confirmAction({
        title: `Give ${name} a seat?`,
        message: describeOverbooking(activity),
        confirmLabel: 'Give a seat anyway',
      }));
    if (isConfirmed) await promoteGuest({ activityId: activity.id, membershipId }).unwrap();
  });

  return (
    <Card padded={false} role="group" aria-label={`${name}, waiting`}>
      <ListRow
        leading={<Avatar id={membershipId} name={name} />}
        title={name}
        subtitle={`Number ${position} in line`}
        trailing={
          isOnBoard(activity, now) && (
            <Button
              compact
              label="Give seat"
              variant="secondary"
              busy={isSaving}
              disabled={isOffline}
              onPress={giveSeat}
            />
          )
        }
      />
    </Card>
  );
}
