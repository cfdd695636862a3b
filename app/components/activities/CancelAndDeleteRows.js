import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../hooks/useAction';
import { useUpdateActivity } from '../../hooks/useUpdateActivity';
import { activityApi } from '../../services/api/activityApi';
import { showToast } from '../../services/toast';
import ListRow from '../ListRow';
import { confirmDeletion } from './activityPrompts';

export default function CancelAndDeleteRows({ activity, scope, cancelLabel, deleteLabel }) {
  const navigation = useNavigation();
  const updateActivity = useUpdateActivity();
  const [deleteActivity] = activityApi.useDeleteActivityMutation();

  const [handleCancel, isCancelling] = useAction(() =>
    updateActivity(activity, { status: 'cancelled' }, scope),
  );
  const [handleDelete, isDeleting] = useAction(async () => {
    if (!(await confirmDeletion(activity, scope))) return;
    await deleteActivity({ id: activity.id, scope }).unwrap();
    showToast('Activity deleted');
    navigation.goBack();
  });

  return (
    <>
      {activity.status === 'published' && (
        <ListRow
          icon="calendar-remove"
          tone="warning"
          title={cancelLabel}
          aria-busy={isCancelling}
          onPress={handleCancel}
        />
      )}
      {!activity.hasPayments && (
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={deleteLabel}
          aria-busy={isDeleting}
          onPress={handleDelete}
        />
      )}
    </>
  );
}
