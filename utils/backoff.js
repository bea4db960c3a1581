/** Returns the delay after `failureCount` consecutive failures: `initialMs`, doubling to `maxMs`. */
export function getBackoffDelay(failureCount, { initialMs, maxMs }) {
    return Math.min(initialMs * 2 ** (failureCount - 1), maxMs);
}
