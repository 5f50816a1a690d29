import type { Child } from '@balam/contract/children';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDateAtFocus } from '@/common/hooks/useDateAtFocus';
import { getDateAtOffset } from '@/common/utils/calendar';
import { useSchoolToday } from '@/modules/children/hooks/useSchoolToday';

/** Returns the school's date when the screen last came into view, also from the background. */
export function useOpeningDate(child: Child): string {
  const focusDate = useDateAtFocus(useSchoolToday(child));
  const [resumeDate, setResumeDate] = useState(focusDate);
  const utcOffsetMinutes = child.schoolUtcOffsetMinutes;

  useEffect(() => {
    let previousState = AppState.currentState;
    const subscription = AppState.addEventListener('change', (state) => {
      if (previousState === 'background') {
        setResumeDate(getDateAtOffset(Date.now(), utcOffsetMinutes));
      }
      previousState = state;
    });
    return () => subscription.remove();
  }, [utcOffsetMinutes]);

  return resumeDate > focusDate ? resumeDate : focusDate;
}
