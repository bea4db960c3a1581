import { z } from 'zod';

const MIN_CHECK_DELAY_MS = 60_000;
const MAX_CHECK_DELAY_MS = 24 * 60 * 60_000;

export const cachedEntitlementSchema = z.object({
    pro: z.boolean(),
    checkedAt: z.number(),
    expiresAt: z.number().nullable(),
});

/** Decides the tier without the app store. Google Play reports no expiry, hence a null one. */
export function isCachedProValid({ pro, expiresAt }, nowMs) {
    return pro && (expiresAt === null || nowMs < expiresAt);
}

/** A wall panel never leaves the foreground, so it checks at `expiresAt` and at least daily. */
export function getNextCheckDelay({ pro, expiresAt }, nowMs) {
    if (!pro || expiresAt === null) return MAX_CHECK_DELAY_MS;
    return Math.min(Math.max(expiresAt - nowMs, MIN_CHECK_DELAY_MS), MAX_CHECK_DELAY_MS);
}
