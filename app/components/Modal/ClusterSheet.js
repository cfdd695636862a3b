import { formatDayAndTime } from '@bunkside/rules/time.js';
import { PIN_STYLES } from '../../constants/map';
import { useHostelNow } from '../../hooks/useHostelNow';
import IconDisc from '../IconDisc';
import ListRow from '../ListRow';
import Sheet from './Sheet';

/** Lists pins that are too close together to separate at any zoom. */
export default function ClusterSheet({ pins, onSelect, onClose }) {
  const now = useHostelNow();
  return (
    <Sheet visible title="At this spot" padded={false} onClose={onClose}>
      {pins.map((pin) => {
        const { label, icon, tone } = PIN_STYLES[pin.category];
        return (
          <ListRow
            key={pin.id}
            leading={<IconDisc icon={icon} tone={tone} />}
            title={pin.name}
            subtitle={pin.startAt ? formatDayAndTime(pin.startAt, now) : label}
            onPress={() => {
              onClose();
              onSelect(pin);
            }}
          />
        );
      })}
    </Sheet>
  );
}
