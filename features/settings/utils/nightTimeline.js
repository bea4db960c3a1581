import { getMinuteOfDay } from '../../../utils/nightWindow';

const MINUTES_PER_DAY = 24 * 60;

function getFractionSinceNoon(timeText) {
    return (getMinuteOfDay(timeText) / MINUTES_PER_DAY + 0.5) % 1;
}

/**
 * Maps the night window to `{ start, end }` fractions of a noon-to-noon axis. A window that
 * includes noon wraps around, and so has two segments.
 */
export function getNightSegments(nightStart, nightEnd) {
    const start = getFractionSinceNoon(nightStart);
    const end = getFractionSinceNoon(nightEnd);
    if (start < end) return [{ start, end }];
    return [
        { start: 0, end },
        { start, end: 1 },
    ].filter((segment) => segment.start < segment.end);
}
