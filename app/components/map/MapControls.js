import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { PIN_STYLES } from '../../constants/map';
import { useAction } from '../../hooks/useAction';
import Chip from '../Chip';
import IconButton from '../IconButton';

/** `meetingPoints` is `{ count, isShown, toggle }`. */
export default function MapControls({ meetingPoints, onLocateUser, onShowHostel }) {
  const [locateUser, isLocating] = useAction(onLocateUser);
  return (
    <View style={styles.controls}>
      {meetingPoints.count > 0 && (
        <Chip
          label={`Meeting points ${meetingPoints.count}`}
          icon={PIN_STYLES.activity.icon}
          selected={meetingPoints.isShown}
          onPress={meetingPoints.toggle}
        />
      )}
      <View style={styles.discs}>
        <IconButton
          icon={isLocating ? 'timer-sand' : 'crosshairs-gps'}
          label="Locate me"
          variant="frosted"
          aria-busy={isLocating}
          onPress={locateUser}
        />
        <IconButton
          icon={PIN_STYLES.hostel.icon}
          label="Back to the hostel"
          variant="frosted"
          onPress={onShowHostel}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', pointerEvents: 'box-none' },
  discs: { gap: SPACING.sm, marginLeft: 'auto' },
});
