import { isOnBoard } from '@bunkside/rules/activityStates.js';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useGiveSeat } from '../../hooks/useGiveSeat';
import { useIsOffline } from '../../hooks/useIsOffline';
import Avatar from '../Avatar';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';

export default function WaitlistCard({ entry, activity, now }) {
  const { membershipId, name, position, isSeated = false } = entry;
  const isOffline = useIsOffline();
  const [giveSeat, isSaving] = useAction(useGiveSeat(activity));

  return (
    <Card padded={false} role="group" aria-label={`${name}, ${isSeated ? 'seated' : 'waiting'}`}>
      <ListRow
        leading={<Avatar id={membershipId} name={name} />}
        title={name}
        subtitle={isSeated ? 'Has a seat now' : `Number ${position} in line`}
        trailing={
          isOnBoard(activity, now) && (
            <Button
              compact
              label={isSeated ? 'Seated' : 'Give seat'}
              variant="secondary"
              busy={isSaving}
              disabled={isOffline || isSeated}
              style={styles.button}
              onPress={() => giveSeat(entry)}
            />
          )
        }
      />
    </Card>
  );
}

// One width for both labels, so that a long name wraps the same way and the row keeps its height.
const styles = StyleSheet.create({ button: { minWidth: 100 } });
