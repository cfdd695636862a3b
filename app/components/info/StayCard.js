import { getStayProgress } from '@bunkside/rules/extension.js';
import { useState } from 'react';
import { useExtensionFlow } from '../../hooks/useExtensionFlow';
import Card from '../Card';
import ExtensionControls from './ExtensionControls';
import ExtensionQuestion from './ExtensionQuestion';
import ReviewInvitation from './ReviewInvitation';
import StaySummary from './StaySummary';

/** The guest's only prompt. The question after the reservation link replaces the invitations. */
export default function StayCard({ hostel, stay, today }) {
  const { departureDate } = stay;
  const progress = getStayProgress(stay, today);
  const [nightCount, setNightCount] = useState(1);
  const { openReservationLink, proposedDate, dismissQuestion } = useExtensionFlow({
    reservationUrl: hostel.reservationUrl,
    departureDate,
    today,
  });

  return (
    <Card>
      <StaySummary departureDate={departureDate} progress={progress} />
      {proposedDate ? (
        <ExtensionQuestion proposedDate={proposedDate} today={today} onAnswered={dismissQuestion} />
      ) : (
        <>
          <ExtensionControls
            hostel={hostel}
            departureDate={departureDate}
            today={today}
            isEndingSoon={progress.phase !== 'staying'}
            nightCount={nightCount}
            onNightCountChange={setNightCount}
            onExtend={openReservationLink}
          />
          {progress.isReviewDue && Boolean(hostel.reviewUrl) && (
            <ReviewInvitation reviewUrl={hostel.reviewUrl} />
          )}
        </>
      )}
    </Card>
  );
}
