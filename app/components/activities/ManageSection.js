import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../hooks/useAction';
import { useUpdateActivity } from '../../hooks/useUpdateActivity';
import { activityApi } from '../../services/api/activityApi';
import { showToast } from '../../services/toast';
import Card from '../Card';
import ListRow from '../ListRow';
import Section from '../Section';
import { askDeleteOptions } from './activityPrompts';

export default function ManageSection({ activity }) {
  const navigation = useNavigation();
  const updateActivity = useUpdateActivity();
  const [deleteActivity] = activityApi.useDeleteActivityMutation();

  const [handleCancel, isCancelling] = useAction(() => updateActivity(activity, { status: 'cancelled' }));
  const [handleDelete, isDeleting] = useAction(async () => {
    const options = await askDeleteOptions(activity);
    if (!options) return;
    await deleteActivity({ id: activity.id, ...options }).unwrap();
    showToast('Activity deleted');
    navigation.goBack();
  });

  return (
    <Section title="Manage">
      <Card padded={false}>
        <ListRow
          icon="content-copy"
          title="Duplicate"
          onPress={() => navigation.navigate('ActivityEditor', { sourceId: activity.id })}
        />
        {activity.status === 'published' && (
          <ListRow
            icon="calendar-remove"
            tone="warning"
            title="Cancel activity"
            aria-busy={isCancelling}
            onPress={handleCancel}
          />
        )}
        {activity.hasPayments ? (
          <ListRow
            icon="lock-outline"
            tone="muted"
            title="Can’t be deleted"
            subtitle="Money has been taken for this activity."
          />
        ) : (
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title="Delete"
            aria-busy={isDeleting}
            onPress={handleDelete}
          />
        )}
      </Card>
    </Section>
  );
}
