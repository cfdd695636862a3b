import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import Card from '../Card';
import Section from '../Section';

/** A titled card of fields. */
export default function FormSection({ title, children }) {
  return (
    <Section title={title}>
      <Card style={styles.card}>{children}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg } });
