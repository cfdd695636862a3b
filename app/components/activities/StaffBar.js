import { isEditableStatus } from '@bunkside/rules/activityStates.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useUpdateActivity } from '../../hooks/useUpdateActivity';
import Button from '../Button';
import Row from '../Row';

/** The content of the staff's StickyBar on the activity detail. */
export default function StaffBar({ activity }) {
  const navigation = useNavigation();
  const updateActivity = useUpdateActivity();
  const [publishActivity, isPublishing] = useAction(() => updateActivity(activity, { status: 'published' }));
  const openScreen = (screenName) => navigation.navigate(screenName, { activityId: activity.id });

  return (
    <Row wrap gap="md">
      {isEditableStatus(activity.status) && (
        <Button
          label="Edit"
          icon="pencil-outline"
          variant="secondary"
          style={styles.editButton}
          onPress={() => openScreen('ActivityEditor')}
        />
      )}
      {activity.status === 'draft' ? (
        <Button
          label="Publish"
          icon="send-outline"
          busy={isPublishing}
          style={styles.mainButton}
          onPress={publishActivity}
        />
      ) : (
        <Button
          label="Sign-ups"
          icon="clipboard-list-outline"
          style={styles.mainButton}
          onPress={() => openScreen('Signups')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ editButton: { flexGrow: 1 }, mainButton: { flexGrow: 3 } });
