import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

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
