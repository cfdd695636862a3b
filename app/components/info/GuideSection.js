import { useState } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import Section from '../Section';

function GuideEntry({ title, body, isFirst }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(isFirst);
  return (
    <View style={!isFirst && styles.divided}>
      <ListRow
        title={title}
        aria-expanded={isExpanded}
        actionIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText selectable variant="small" color="muted" style={styles.body}>
          {body}
        </AppText>
      )}
    </View>
  );
}

export default function GuideSection({ sections }) {
  if (sections.length === 0) return null;
  return (
    <Section title="House guide">
      <Card padded={false}>
        {sections.map(({ title, body }, index) => (
          <GuideEntry key={`${index}:${title}`} title={title} body={body} isFirst={index === 0} />
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  body: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));
