/** Formats seconds as "45 s", "2 min 30 s" or "1 h". */
export function formatDuration(totalSec) {
    const parts = [
        [Math.floor(totalSec / 3600), 'h'],
        [Math.floor((totalSec % 3600) / 60), 'min'],
        [totalSec % 60, 's'],
    ].filter(([count]) => count > 0);
    return parts.flat().join(' ') || '0 s';
}

/** Formats milliseconds as "1.0 s" or "0.25 s", without rounding. */
export function formatFade(fadeMs) {
    return `${(fadeMs / 1000).toLocaleString('en-GB', { minimumFractionDigits: 1 })} s`;
}

/** Formats a fraction from 0 to 1 as "80%". */
export function formatPercent(fraction) {
    return `${Math.round(fraction * 100)}%`;
}

/** Formats a count with its regular noun, as "1 dashboard" or "3 dashboards". */
export function formatCount(count, noun) {
    return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
