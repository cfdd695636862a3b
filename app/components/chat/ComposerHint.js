import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../Row';

export default function ComposerHint({ icon, tone = 'muted', text }) {
  return (
    <Row aria-live="polite" style={styles.hint}>
      <Icon name={icon} size={16} color={tone} />
      <AppText variant="caption" weight="medium" color={tone} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: SPACING.sm }, text: { flex: 1 } });
