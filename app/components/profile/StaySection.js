import { formatDayAndTime, formatRelativeDay } from '@bunkside/rules/time.js';
import { useState } from 'react';
import { useHostelNow } from '../../hooks/useHostelNow';
import { useLeaveHostel } from '../../hooks/useLeaveHostel';
import { meApi } from '../../services/api/meApi';
import Card from '../Card';
import ListRow from '../ListRow';
import DepartureSheet from '../Modal/DepartureSheet';
import Section from '../Section';

export default function StaySection({ me }) {
  const now = useHostelNow();
  const [updateMe] = meApi.useUpdateMeMutation();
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
          label="Access ends (hostel time)"
          title={formatDayAndTime(me.accessEndsAt, now)}
        />
        <ListRow icon="logout" tone="danger" title="Leave hostel" onPress={leaveHostel} />
      </Card>
      <DepartureSheet
        visible={isSheetOpen}
        title="When do you leave?"
        submitLabel="Save"
        initialDate={me.departureDate}
        onSubmit={(departure) => updateMe(departure).unwrap()}
        onClose={() => setIsSheetOpen(false)}
      />
    </Section>
  );
}
