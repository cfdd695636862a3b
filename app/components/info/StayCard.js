import { getStayProgress } from '@bunkside/rules/extension.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useExtensionFlow } from '../../hooks/useExtensionFlow';
import Card from '../Card';
import ExtensionControls from './ExtensionControls';
import ExtensionQuestion from './ExtensionQuestion';
import StaySummary from './StaySummary';

/** The question after the reservation link replaces the extension controls. `compact` is for short screens. */
export default function StayCard({ hostel, stay, today, compact }) {
  const { departureDate } = stay;
  const progress = getStayProgress(stay, today);
  const [nightCount, setNightCount] = useState(1);
  const { openReservationLink, isQuestionDue, proposedDate, dismissQuestion } = useExtensionFlow({
    reservationUrl: hostel.reservationUrl,
    departureDate,
    today,
  });

  return (
    <Card style={compact && styles.compact}>
      <StaySummary stay={stay} progress={progress} compact={compact} />
      {isQuestionDue ? (
        <ExtensionQuestion proposedDate={proposedDate} today={today} onAnswered={dismissQuestion} />
      ) : (
        <ExtensionControls
          hostel={hostel}
          departureDate={departureDate}
          today={today}
          isEndingSoon={progress.phase !== 'staying'}
          compact={compact}
          nightCount={nightCount}
          onNightCountChange={setNightCount}
          onExtend={openReservationLink}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ compact: { gap: SPACING.sm, paddingVertical: SPACING.md } });
