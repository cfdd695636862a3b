import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import PasswordJoin from '../components/access/PasswordJoin';
import ScanResult from '../components/access/ScanResult';
import { useJoinKey } from '../hooks/useJoinKey';
import { useSession } from '../hooks/useSession';
import { clearJoinKey } from '../services/joinLink';

// In a browser, a join link opened over this screen resets the stack to a new GuestJoin, which needs the key.
function clearJoinKeyOnLeave({ data: { action } }) {
  const isReplacedByJoin = action.payload?.routes?.some(({ name }) => name === 'GuestJoin');
  if (!isReplacedByJoin) clearJoinKey();
}

export default function GuestJoinScreen({ navigation }) {
  const { kind, hasOpenSession } = useSession();
  const [initialKind] = useState(kind);
  const joinKey = useJoinKey();
  const shouldClose = hasOpenSession && !joinKey;

  useEffect(() => navigation.addListener('beforeRemove', clearJoinKeyOnLeave), [navigation]);
  useFocusEffect(
    useCallback(() => {
      // When the session kind changes, AppStack removes this screen itself.
      if (shouldClose && kind === initialKind) navigation.popToTop();
    }, [navigation, shouldClose, kind, initialKind]),
  );

  if (shouldClose) return null;
  return joinKey ? <ScanResult key={joinKey} joinKey={joinKey} /> : <PasswordJoin />;
}
