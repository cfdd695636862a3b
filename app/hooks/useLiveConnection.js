export function useLiveConnection() {}
