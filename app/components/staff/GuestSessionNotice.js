import { useSession } from '../../hooks/useSession';
import Notice from '../Notice';

export default function GuestSessionNotice() {
  const { role, hasOpenSession } = useSession();
  if (role !== 'guest' || !hasOpenSession) return null;
  return <Notice message="Your staff account replaces your guest profile on this device." />;
}
