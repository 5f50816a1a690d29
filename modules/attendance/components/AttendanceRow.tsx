import type { Child } from '@balam/contract/children';
import { getTimePart } from '@balam/contract/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/common/components/Touchable';
import { useFormatters } from '@/common/hooks/useFormatters';
import { createStylesHook, RADII, SPACING, TONES, useColors } from '@/common/theme';
import { MISSING_VALUE } from '@/common/utils/text';
import { usePresence, type FetchedDay } from '../hooks/usePresence';
import { describeOutcome, getCoverage, type DayOutcome } from '../utils/dayOutcome';
import { CellText, TableColumns } from './TableColumns';

interface AttendanceRowProps {
  child: Child;
  fetchedDay: FetchedDay;
  isToday: boolean;
  onPress: () => void;
}

function TimeCell({
  instant,
  warning,
}: {
  instant: string | null;
  warning: string | null;
}): ReactNode {
  if (!instant) {
    return (
      <CellText variant="detail" color="secondaryText">
        {MISSING_VALUE}
      </CellText>
    );
  }
  return (
    <>
      <CellText isTabular variant="bodyStrong" color={warning ? 'warning' : 'text'}>
        {getTimePart(instant)}
      </CellText>
      {warning && (
        <CellText variant="label" color="warning">
          {warning}
        </CellText>
      )}
    </>
  );
}

function OutcomeCell({ text, tone }: DayOutcome): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  if (!tone) {
    return (
      <CellText variant="caption" color="secondaryText" style={styles.outcome}>
        {text}
      </CellText>
    );
  }
  return (
    <View style={[styles.tag, { backgroundColor: colors[TONES[tone].fill] }]}>
      <CellText variant="label" color={TONES[tone].content} isCentered>
        {text}
      </CellText>
    </View>
  );
}

export function AttendanceRow({
  child,
  fetchedDay,
  isToday,
  onPress,
}: AttendanceRowProps): ReactNode {
  const { t } = useTranslation('attendance');
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const presence = usePresence(child, fetchedDay);
  const { date, firstEntryAt, lastExitAt, lateMinutes, earlyExitMinutes, events } = presence.day;

  const outcome = describeOutcome(t, presence);
  const coverageText = {
    none: t('row.notLoaded'),
    partial: t('row.asOf', { time: presence.freshness.knownTime }),
    full: null,
  }[getCoverage(presence)];
  const earlyExitText = earlyExitMinutes === null ? null : t('row.early');
  const hasExtraEvents = events.length > [firstEntryAt, lastExitAt].filter(Boolean).length;
  const eventCountText = hasExtraEvents ? t('row.eventCount', { count: events.length }) : null;
  const description = [
    firstEntryAt && t('row.entryAt', { time: getTimePart(firstEntryAt) }),
    lateMinutes && t('sheet.late', { minutes: lateMinutes }),
    lastExitAt && t('row.exitAt', { time: getTimePart(lastExitAt) }),
    earlyExitText,
    outcome?.text,
    coverageText,
    eventCountText,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      aria-label={`${formatDate(date, 'weekdayDayMonth')}, ${description || t('row.noEvents')}`}
      onPress={onPress}
      style={[styles.row, isToday && styles.today]}
    >
      <TableColumns
        day={
          <>
            <CellText
              variant={isToday ? 'bodyStrong' : 'body'}
              color={outcome || isToday ? 'text' : 'secondaryText'}
            >
              {formatDate(date, 'shortWeekdayDay')}
            </CellText>
            {eventCountText && (
              <CellText variant="caption" color="primary">
                {eventCountText}
              </CellText>
            )}
          </>
        }
        entry={
          <TimeCell
            instant={firstEntryAt}
            warning={lateMinutes === null ? null : t('row.late', { minutes: lateMinutes })}
          />
        }
        exit={<TimeCell instant={lastExitAt} warning={earlyExitText} />}
        duration={
          <>
            {outcome && <OutcomeCell {...outcome} />}
            {coverageText && <OutcomeCell text={coverageText} />}
          </>
        }
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { minHeight: 46, justifyContent: 'center', backgroundColor: colors.card },
  today: { backgroundColor: colors.primaryFill },
  outcome: { textAlign: 'right' },
  tag: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xxs, borderRadius: RADII.control },
}));
