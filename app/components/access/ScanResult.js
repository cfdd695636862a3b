import { useEffect } from 'react';
import { useSession } from '../../hooks/useSession';
import { joinApi } from '../../services/api/joinApi';
import { clearJoinKey } from '../../services/joinLink';
import AuthScreen from '../AuthScreen';
import Button from '../Button';
import QueryState from '../QueryState';
import Skeleton from '../Skeleton';
import ScannedJoin from './ScannedJoin';

/** Chooses what a scanned `joinKey` leads to, given its validity and the current session. */
export default function ScanResult({ joinKey }) {
  const { role, hostelId, hasOpenSession } = useSession();
  const hostelQuery = joinApi.useGetScannedHostelQuery(joinKey);
  const hostel = hostelQuery.data;
  const dismissButton = (
    <Button label={hasOpenSession ? 'Back to Bunkside' : 'Join with the password'} onPress={clearJoinKey} />
  );

  if ([400, 404].includes(hostelQuery.error?.status)) {
    return (
      <AuthScreen
        title="This code no longer works"
        subtitle="Ask reception for the new one, or for the hostel password."
      >
        {dismissButton}
      </AuthScreen>
    );
  }
  if (hostelQuery.error?.code === 'hostel_unlisted') {
    return (
      <AuthScreen
        title="This hostel isn’t available"
        subtitle="New guests can’t join it on Bunkside. Please ask at reception."
      >
        <Button
          label={hasOpenSession ? 'Back to Bunkside' : 'Choose another hostel'}
          onPress={clearJoinKey}
        />
      </AuthScreen>
    );
  }
  if (!hostel) {
    return (
      <AuthScreen compact title="Finding your hostel">
        <QueryState query={hostelQuery} />
      </AuthScreen>
    );
  }
  if (hasOpenSession && role !== 'guest') {
    return (
      <AuthScreen
        title="This code works"
        subtitle={`Guests who scan it join ${hostel.name}. You’re signed in as staff, so sign out first to join as a guest.`}
      >
        {dismissButton}
      </AuthScreen>
    );
  }
  if (hasOpenSession && hostelId === hostel.id) return <OwnHostelScan joinKey={joinKey} />;
  return <ScannedJoin hostel={hostel} joinKey={joinKey} hasOtherStay={hasOpenSession} />;
}

function OwnHostelScan({ joinKey }) {
  const [recordOwnScan] = joinApi.useRecordOwnScanMutation();
  useEffect(() => {
    recordOwnScan(joinKey).then(({ error }) => {
      // An ended session answers 401 or aborts the request. The key is then still needed, to join again.
      const hasSessionEnded = error?.status === 401 || error?.name === 'AbortError';
      if (!hasSessionEnded) clearJoinKey();
    });
  }, [joinKey, recordOwnScan]);

  return (
    <AuthScreen compact title="Welcome back">
      <Skeleton />
    </AuthScreen>
  );
}
