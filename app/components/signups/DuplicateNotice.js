import { isOnBoard } from '@bunkside/rules/activityStates.js';
import { useAction } from '../../hooks/useAction';
import Button from '../Button';
import Notice from '../Notice';
import { describeDuplicate } from './signupTexts';

/** Warns that a new entry matches `duplicate`. `onSelect` continues with that record instead. */
export default function DuplicateNotice({ duplicate, activity, now, onSelect }) {
  const [selectDuplicate, isSelecting] = useAction(() => onSelect(duplicate));
  // The server seats no waiting guest once the activity has ended.
  const hasAction = !duplicate.isWaiting || isOnBoard(activity, now);
  return (
    <Notice tone="warning" icon="alert-outline" {...describeDuplicate(duplicate)}>
      {hasAction && (
        <Button
          compact
          label={duplicate.isWaiting ? 'Give them a seat' : 'Open their entry'}
          busy={isSelecting}
          onPress={selectDuplicate}
        />
      )}
    </Notice>
  );
}
