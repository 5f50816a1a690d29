import type { TFunction } from 'i18next';
import type { Tone } from '@/common/theme';
import type { Presence } from '../hooks/usePresence';
import { formatDuration } from './attendanceText';

export interface DayOutcome {
  text: string;
  /** Set for an outcome that is drawn as a tag. */
  tone?: Tone;
}

/** Returns how much of the day, up to now, the data covers. */
export function getCoverage({
  day,
  status,
  freshness: { level, knownDate },
}: Presence): 'none' | 'partial' | 'full' {
  if (day.date < knownDate || level === 'complete') return 'full';
  if (status === 'atSchool' || status === 'left') return 'full';
  return day.date === knownDate ? 'partial' : 'none';
}

export function describeOutcome(
  t: TFunction<'attendance'>,
  { day, status, freshness }: Presence,
): DayOutcome | null {
  if (day.status === 'plannedAbsence') return { text: t('row.atHome'), tone: 'neutral' };
  if (day.status === 'missed') return { text: t('row.noEntry'), tone: 'error' };
  if (status === 'atSchool') return { text: t('row.atSchool'), tone: 'success' };
  if (day.durationMinutes !== null) return { text: formatDuration(t, day.durationMinutes) };
  if (day.lastDirection === 'out') return { text: t('row.recordMissing') };

  const lacksFinalExit = day.lastDirection === 'in' && day.date < freshness.knownDate;
  return lacksFinalExit ? { text: t(day.lastExitAt ? 'row.noFinalExit' : 'row.noExit') } : null;
}
