import { useSelector } from 'react-redux';
import { selectSession } from '../store/sessionSlice';

/** Returns `{ kind, id, role, hostelId, token, hasOpenSession, isMember, isStaff, isOwner }`. */
export function useSession() {
  return useSelector(selectSession);
}
