import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { confirmBeforeUnload } from '../services/browser/history';
import { confirmDiscard } from '../services/confirm';

/** Asks before a back action or a reload removes a screen that has unsaved changes. */
export function useLeaveGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  useEffect(() => (hasUnsavedChanges ? confirmBeforeUnload() : undefined), [hasUnsavedChanges]);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
