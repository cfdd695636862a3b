import { getShiftedEnd } from '@bunkside/rules/activityForm.js';
import { isCalendarDate } from '@bunkside/rules/time.js';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';

/** Moves the activity form's end fields when its start fields change, so that the duration stays the same. */
export function useConstantDuration({ control, getValues, setValue }) {
  const [startDate, startTime] = useWatch({ control, name: ['startDate', 'startTime'] });
  const previousStartRef = useRef({ startDate, startTime });

  useEffect(() => {
    if (!isCalendarDate(startDate) || !startTime) return;
    const end = getShiftedEnd(previousStartRef.current, getValues());
    previousStartRef.current = { startDate, startTime };
    if (!end) return;
    setValue('endDate', end.endDate);
    setValue('endTime', end.endTime);
  }, [getValues, setValue, startDate, startTime]);
}
