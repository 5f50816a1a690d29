import type { DateRange } from '@balam/contract/dateRange';
import { shiftDate } from '@balam/contract/wallClock';
import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';
import { getWeekRange } from '@/common/utils/calendar';

export interface WeekSelection {
  /** Monday to Sunday. */
  range: DateRange;
  /** Set only for the week that contains it. */
  openingDate: string | null;
  stepWeek: (step: -1 | 1) => void;
}

/** Starts at the week of `openingDate`, and returns to it when the diary is opened on another day. */
export function useWeekSelection(openingDate: string): WeekSelection {
  const [choice, setChoice] = useState({ openingDate, weekOffset: 0 });
  const weekOffset = choice.openingDate === openingDate ? choice.weekOffset : 0;
  return {
    range: getWeekRange(shiftDate(openingDate, weekOffset * daysInWeek)),
    openingDate: weekOffset === 0 ? openingDate : null,
    stepWeek: (step) => setChoice({ openingDate, weekOffset: weekOffset + step }),
  };
}
