/** A clock that runs at real speed and that tests can move. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set(timestamp) {
      offsetMs = new Date(timestamp).getTime() - Date.now();
    },
    advance(milliseconds) {
      offsetMs += milliseconds;
    },
    reset() {
      offsetMs = 0;
    },
  };
}
