import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import useTimeFormat from '../../../hooks/useTimeFormat';

/** Returns a formatter for times within a sentence: "18:50", "yesterday 18:50" or "3 Jan 18:50". */
export default function useInlineTimeFormat() {
    const { formatTime, formatDateTime } = useTimeFormat();
    return function formatInlineTime(time) {
        if (isToday(time)) return formatTime(time);
        return isYesterday(time) ? `yesterday ${formatTime(time)}` : formatDateTime(time);
    };
}
