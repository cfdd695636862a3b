import { groupReportsByTarget } from '@bunkside/rules/safety.js';
import { guestApi } from '../services/api/guestApi';
import { safetyApi } from '../services/api/safetyApi';
import { useSession } from './useSession';

/** Returns the numbers of waiting guests and reported messages and profiles. Both are 0 for a guest. */
export function useQueueCounts() {
  const { isStaff } = useSession();
  const { waitingCount } = guestApi.useGetGuestsQuery(undefined, {
    skip: !isStaff,
    selectFromResult: ({ data = [] }) => ({
      waitingCount: data.filter(({ status }) => status === 'waiting').length,
    }),
  });
  const { reportCount } = safetyApi.useGetReportsQuery(undefined, {
    skip: !isStaff,
    selectFromResult: ({ data = [] }) => ({ reportCount: groupReportsByTarget(data).length }),
  });
  return { waitingCount, reportCount };
}
