import { formatAccessEnd } from '@bunkside/rules/stays.js';
import { formatRelativeDay } from '@bunkside/rules/time.js';
import { useState } from 'react';
import { useHostelNow } from '../../hooks/useHostelNow';
import { useLeaveHostel } from '../../hooks/useLeaveHostel';
import Card from '../Card';
import ListRow from '../ListRow';
import EditDepartureSheet from '../Modal/EditDepartureSheet';
import Section from '../Section';

export default function StaySection({ me }) {
  const now = useHostelNow();
  const [leaveHostel] = useLeaveHostel();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section title="Your stay">
      <Card padded={false}>
        <ListRow
          icon="calendar-outline"
          label="Your departure date"
          title={me.departureDate ? formatRelativeDay(me.departureDate, now) : 'Not set'}
          subtitle="Only you and staff see this"
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          icon="clock-outline"
          label="Your access (hostel time)"
          title={`Until ${formatAccessEnd(me.accessEndsAt)}`}
        />
        <ListRow icon="logout" tone="danger" title="Leave hostel" onPress={leaveHostel} />
      </Card>
      <EditDepartureSheet
        visible={isSheetOpen}
        initialDate={me.departureDate}
        onClose={() => setIsSheetOpen(false)}
      />
    </Section>
  );
}
