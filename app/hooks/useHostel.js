import { skipToken } from '@reduxjs/toolkit/query';
import { hostelApi } from '../services/api/hostelApi';
import { useSession } from './useSession';

/** Returns the query result for the session's hostel. SessionEffects keeps it fresh. */
export function useHostel() {
  const { hostelId, isMember } = useSession();
  return hostelApi.useGetHostelQuery(isMember ? hostelId : skipToken, { refetchOnMountOrArgChange: false });
}
