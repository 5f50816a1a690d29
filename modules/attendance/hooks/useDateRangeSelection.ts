import { getEnclosingRange, type DateRange } from '@balam/contract/dateRange';
import { useState } from 'react';

/** A first tap selects one date, and a second one extends the selection to a range. */
export function useDateRangeSelection(initialDate: string): [DateRange, (date: string) => void] {
  const [range, setRange] = useState({ from: initialDate, to: initialDate });
  const [firstDate, setFirstDate] = useState<string>();

  function selectDate(date: string): void {
    setRange(getEnclosingRange([firstDate ?? date, date]));
    setFirstDate(firstDate ? undefined : date);
  }

  return [range, selectDate];
}
