import { formatDuration } from './formatting';

const DURATION_PATTERN = /^(\d*[.,]?\d+)\s*(s|secs?|seconds?|m|mins?|minutes?|h|hours?)?$/i;
const GROUPED_THOUSANDS_PATTERN = /^[1-9]\d*[.,]\d{3}$/;
const UNIT_SECONDS = { s: 1, m: 60, h: 3600 };

/**
 * Parses a typed duration such as "90", "1,5" or "2 min".
 *
 * @param {string} durationText
 * @param {{ min: number, max: number }} range The accepted seconds.
 * @param {number} defaultUnitSec The unit of a bare number, in seconds.
 * @returns {{ durationSec: number } | { error: string }}
 */
export function parseDuration(durationText, range, defaultUnitSec = 1) {
    const [, numberText, unitText] = DURATION_PATTERN.exec(durationText.trim()) ?? [];
    if (!numberText) return { error: 'Enter a number, such as 45.' };
    // "1,200" is 1200 in some regions and 1.2 in others.
    if (GROUPED_THOUSANDS_PATTERN.test(numberText)) {
        return { error: 'Leave out the thousands separator.' };
    }

    const unitSec = unitText ? UNIT_SECONDS[unitText[0].toLowerCase()] : defaultUnitSec;
    const durationSec = Math.round(Number(numberText.replace(',', '.')) * unitSec);
    if (durationSec < range.min || durationSec > range.max) {
        return {
            error: `Choose between ${formatDuration(range.min)} and ${formatDuration(range.max)}.`,
        };
    }
    return { durationSec };
}
