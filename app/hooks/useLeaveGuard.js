import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '../services/confirm';

/** Asks before a back action removes a screen that has unsaved changes. */
export function useLeaveGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
