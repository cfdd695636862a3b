import { useNavigation } from '@react-navigation/native';
import Card from '../Card';
import ListRow from '../ListRow';
import Section from '../Section';
import CancelAndDeleteRows from './CancelAndDeleteRows';

// Each scope has its own rows. With a scope sheet before the confirmation, a double tap would answer both.
export default function ManageSection({ activity }) {
  const navigation = useNavigation();
  const isInSeries = activity.seriesId !== null;
  return (
    <Section title="Manage">
      <Card padded={false}>
        <ListRow
          icon="content-copy"
          title="Duplicate"
          onPress={() => navigation.navigate('ActivityEditor', { sourceId: activity.id })}
        />
        <CancelAndDeleteRows
          activity={activity}
          scope="single"
          cancelLabel={isInSeries ? 'Cancel this date' : 'Cancel activity'}
          deleteLabel={isInSeries ? 'Delete this date' : 'Delete'}
        />
        {isInSeries && (
          <CancelAndDeleteRows
            activity={activity}
            scope="following"
            cancelLabel="Cancel this and later dates"
            deleteLabel="Delete this and later dates"
          />
        )}
        {activity.hasPayments && (
          <ListRow
            icon="lock-outline"
            tone="muted"
            title="Can’t be deleted"
            subtitle="Money has been taken for this activity."
          />
        )}
      </Card>
    </Section>
  );
}
