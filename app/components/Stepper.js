import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

/** `unitLabel` names the buttons, as in "More nights". */
export default function Stepper({ value, min, max, unitLabel, onChange }) {
  useAnnouncement(String(value));
  return (
    <Row>
      <IconButton
        icon="minus"
        label={`Fewer ${unitLabel}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText aria-live="polite" weight="bold" centered style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="plus"
        label={`More ${unitLabel}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 32, flexGrow: 1, flexShrink: 1 } });
