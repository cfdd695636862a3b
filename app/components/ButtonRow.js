import { StyleSheet } from 'react-native';
import Button from './Button';
import Row from './Row';

/** Compact buttons of equal width, two to a line. `buttons` lists their props; falsy items are skipped. */
export default function ButtonRow({ buttons, disabled }) {
  return (
    <Row wrap style={styles.row}>
      {buttons.filter(Boolean).map((button) => (
        <Button
          key={button.label}
          variant="secondary"
          compact
          disabled={disabled}
          style={styles.button}
          {...button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: { flexGrow: 1, flexBasis: '40%' },
});
