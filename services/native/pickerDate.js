import { lightFormat } from 'date-fns/lightFormat';

import { setTimeOfDay } from '../../utils/nightWindow';

// The pickers take a whole date. Today may be a daylight saving change, which skips an hour.
const REFERENCE_DAY = new Date(2020, 0, 15);

export const parsePickerDate = (timeText) => setTimeOfDay(REFERENCE_DAY, timeText);

export const formatPickerDate = (date) => lightFormat(date, 'HH:mm');
