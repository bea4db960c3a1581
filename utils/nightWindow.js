import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { set } from 'date-fns/set';

// A day with no daylight saving change, on which every time of day exists.
const REFERENCE_DATE = new Date(2020, 0, 15);

/** Converts "HH:mm" to minutes since midnight. */
export function getMinuteOfDay(timeText) {
    const [hours, minutes] = timeText.split(':').map(Number);
    return hours * 60 + minutes;
}

/** Returns `date` with its local time replaced by `timeText` ("HH:mm"). */
export function setTimeOfDay(date, timeText) {
    const [hours, minutes] = timeText.split(':').map(Number);
    return set(date, { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** Converts "HH:mm" to a Date with that local time, for formatters and pickers. */
export function parseTimeOfDay(timeText) {
    return setTimeOfDay(REFERENCE_DATE, timeText);
}

/** Formats the local time of `date` as "HH:mm". */
export function formatTimeOfDay(date) {
    return lightFormat(date, 'HH:mm');
}

/** The window includes `nightStart`, excludes `nightEnd`, and may cross midnight. */
export function isInNightWindow(date, nightStart, nightEnd) {
    const minute = date.getHours() * 60 + date.getMinutes();
    const startMinute = getMinuteOfDay(nightStart);
    const endMinute = getMinuteOfDay(nightEnd);
    return startMinute > endMinute
        ? minute >= startMinute || minute < endMinute
        : minute >= startMinute && minute < endMinute;
}

/** Returns the milliseconds from `date` until the window next starts or ends. */
export function getDelayToNightBoundary(date, nightStart, nightEnd) {
    const delays = [date, addDays(date, 1)]
        .flatMap((day) => [setTimeOfDay(day, nightStart), setTimeOfDay(day, nightEnd)])
        .map((boundary) => boundary - date);
    return Math.min(...delays.filter((delay) => delay > 0));
}
