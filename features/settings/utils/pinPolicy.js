import { getBackoffDelay } from '../../../utils/backoff';

export const PIN_LENGTH = 4;

const UNDELAYED_FAILURE_COUNT = 4;
const LOCKOUT_BACKOFF = { initialMs: 30_000, maxMs: 15 * 60_000 };

/** Returns how long the keypad refuses input after `failureCount` consecutive wrong PINs. */
export function getLockoutMs(failureCount) {
    const delayedFailureCount = failureCount - UNDELAYED_FAILURE_COUNT;
    return delayedFailureCount > 0 ? getBackoffDelay(delayedFailureCount, LOCKOUT_BACKOFF) : 0;
}
