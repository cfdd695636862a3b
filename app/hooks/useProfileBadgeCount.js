export function useProfileBadgeCount() {
  return 0;
}
