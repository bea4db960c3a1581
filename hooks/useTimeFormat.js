import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useCalendars } from 'expo-localization';
import { useMemo } from 'react';

const RECENT_DAY_NAMES = ['Today', 'Yesterday'];

/** Returns formatters that follow the device's 12 or 24 hour setting. */
export default function useTimeFormat() {
    const [{ uses24hourClock }] = useCalendars();

    return useMemo(() => {
        const dayFormat = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short' });
        const timeFormat = new Intl.DateTimeFormat(uses24hourClock ? 'en-GB' : 'en-US', {
            hour: uses24hourClock ? '2-digit' : 'numeric',
            minute: '2-digit',
        });

        /** Formats a Date, epoch milliseconds or an ISO string as "18:31" or "6:31 PM". */
        const formatTime = (time) => timeFormat.format(new Date(time));

        /** Formats the same inputs as "Today 18:31" or "3 Jan 18:31". */
        function formatDateTime(time) {
            const date = new Date(time);
            const dayName = RECENT_DAY_NAMES[differenceInCalendarDays(new Date(), date)];
            return `${dayName ?? dayFormat.format(date)} ${formatTime(date)}`;
        }

        return { uses24hourClock: Boolean(uses24hourClock), formatTime, formatDateTime };
    }, [uses24hourClock]);
}
