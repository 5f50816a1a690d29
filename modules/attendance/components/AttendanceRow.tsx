import type { AttendanceDay } from '@balam/contract/attendance';
import { getTimePart } from '@balam/contract/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/common/components/Touchable';
import { useFormatters } from '@/common/hooks/useFormatters';
import { createStylesHook } from '@/common/theme';
import { formatDuration, formatEventTime } from '../utils/attendanceText';
import { CellText, TableColumns } from './TableColumns';

interface AttendanceRowProps {
  day: AttendanceDay;
  /** The school's date when `day` was fetched. Only earlier days are complete. */
  fetchDate: string;
  isAtSchool: boolean;
  isToday: boolean;
  onPress: () => void;
}

function TimeCell({ instant }: { instant: string | null }): ReactNode {
  return (
    <CellText
      isTabular
      variant={instant ? 'bodyStrong' : 'detail'}
      color={instant ? 'text' : 'secondaryText'}
    >
      {formatEventTime(instant)}
    </CellText>
  );
}

export function AttendanceRow({
  day,
  fetchDate,
  isAtSchool,
  isToday,
  onPress,
}: AttendanceRowProps): ReactNode {
  const { t } = useTranslation('attendance');
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { date, firstEntryAt, lastExitAt, durationMinutes, events } = day;

  function describeOutcome(): string | null {
    const lastEvent = events.at(-1);
    if (!lastEvent) return date > fetchDate ? t('row.notLoaded') : null;
    if (isAtSchool) return t('row.atSchool');
    if (durationMinutes !== null) return formatDuration(t, durationMinutes);
    if (lastEvent.direction === 'out') return t('row.noEntry');
    return date >= fetchDate
      ? t('row.entryAt', { time: getTimePart(lastEvent.at) })
      : t('row.noExit');
  }

  const outcome = describeOutcome();
  const hasExtraEvents = events.length > [firstEntryAt, lastExitAt].filter(Boolean).length;
  const eventCountText = hasExtraEvents ? t('row.eventCount', { count: events.length }) : null;
  const sentenceParts = new Set([
    formatDate(date, 'weekdayDayMonth'),
    firstEntryAt && t('row.entryAt', { time: getTimePart(firstEntryAt) }),
    lastExitAt && t('row.exitAt', { time: getTimePart(lastExitAt) }),
    outcome ?? t('row.noEvents'),
    eventCountText,
  ]);

  return (
    <Touchable
      aria-label={[...sentenceParts].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, isToday && styles.today]}
    >
      <TableColumns
        day={
          <>
            <CellText
              variant={isToday ? 'bodyStrong' : 'body'}
              color={events.length > 0 || isToday ? 'text' : 'secondaryText'}
            >
              {formatDate(date, 'shortWeekdayDay')}
            </CellText>
            {eventCountText && (
              <CellText variant="label" color="primary">
                {eventCountText}
              </CellText>
            )}
          </>
        }
        entry={<TimeCell instant={firstEntryAt} />}
        exit={<TimeCell instant={lastExitAt} />}
        duration={
          <CellText
            variant={isAtSchool ? 'detailStrong' : 'detail'}
            color={isAtSchool ? 'success' : 'secondaryText'}
            style={styles.outcome}
          >
            {outcome}
          </CellText>
        }
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: 48,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  today: { backgroundColor: colors.primaryFill },
  outcome: { textAlign: 'right' },
}));
