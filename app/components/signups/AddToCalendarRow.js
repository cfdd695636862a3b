import { useAction } from '../../hooks/useAction';
import { useAddToCalendar } from '../../hooks/useAddToCalendar';
import ListRow from '../ListRow';

export default function AddToCalendarRow({ activity }) {
  const [addToCalendar, isAdding] = useAction(useAddToCalendar(activity));
  return <ListRow icon="calendar-plus" title="Add to calendar" disabled={isAdding} onPress={addToCalendar} />;
}
