import { useQueueCounts } from './useQueueCounts';

export function useProfileBadgeCount() {
  const { waitingCount, reportCount } = useQueueCounts();
  return waitingCount + reportCount;
}
