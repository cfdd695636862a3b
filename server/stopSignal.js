/**
 * Resolves with the name of the first SIGINT or SIGTERM. Later ones are ignored: a terminal or a service
 * manager signals the whole process group, and npm then forwards the same signal again.
 */
export function waitForStopSignal() {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
