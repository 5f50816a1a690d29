import { useState } from 'react';
import { useNavigationEvent } from './useNavigationEvent';

/** Returns `today` as it was when the screen came into view, so an open period stays at midnight. */
export function useDateAtFocus(today: string): string {
  const [date, setDate] = useState(today);
  useNavigationEvent('focus', () => setDate(today));
  return date;
}
