import { formatCount } from '@bunkside/rules/text.js';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { safetyApi } from '../../services/api/safetyApi';
import { showToast } from '../../services/toast';
import AppText from '../AppText';
import Card from '../Card';
import Chip from '../Chip';
import EmptyState from '../EmptyState';
import Row from '../Row';
import Section from '../Section';

export default function BlockedWordList({ words }) {
  const [removeBlockedWord] = safetyApi.useRemoveBlockedWordMutation();
  const [handleRemove] = useAction(async (word) => {
    await removeBlockedWord(word).unwrap();
    showToast(`“${word}” is allowed again`);
  });

  if (words.length === 0) {
    return (
      <EmptyState
        icon="chat-outline"
        title="No blocked words"
        message="Add one, and messages and profiles that use it are refused."
      />
    );
  }
  return (
    <Section title={formatCount(words.length, 'blocked word')}>
      <Card>
        <Row wrap style={styles.chips}>
          {words.map((word) => (
            <Chip
              key={word}
              label={word}
              aria-label={`Remove ${word}`}
              icon="close"
              onPress={() => handleRemove(word)}
            />
          ))}
        </Row>
        <AppText variant="caption" color="muted">
          Messages and profiles that use one are refused, and the writer is told why. Only staff see this
          list.
        </AppText>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
