import type { Child } from '@balam/contract/children';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '@/common/components/BottomSheet';
import { ListRow } from '@/common/components/ListRow';
import { useFormatters } from '@/common/hooks/useFormatters';
import { SPACING } from '@/common/theme';
import { usePresence, type FetchedDay, type Presence } from '../hooks/usePresence';
import { formatDuration, formatEventTime } from '../utils/attendanceText';
import { getCoverage } from '../utils/dayOutcome';
import { PRESENCE_BADGES } from '../utils/presenceBadges';
import { AbsenceButton } from './AbsenceButton';
import { DayEvents } from './DayEvents';

interface DaySheetProps {
  child: Child;
  fetchedDay: FetchedDay;
  onClose: () => void;
}

function EmptyDayRow({ presence }: { presence: Presence }): ReactNode {
  const { t } = useTranslation('attendance');
  const { status } = presence.day;
  if (status === 'plannedAbsence') {
    return <ListRow {...PRESENCE_BADGES.atHome} title={t('sheet.atHome')} />;
  }
  if (status === 'missed') {
    return (
      <ListRow
        {...PRESENCE_BADGES.missed}
        title={t('status.missed')}
        subtitle={t('missedAdvice')}
      />
    );
  }
  return (
    getCoverage(presence) !== 'none' && (
      <ListRow icon="remove" tone="neutral" title={t('sheet.empty')} />
    )
  );
}

export function DaySheet({ child, fetchedDay, onClose }: DaySheetProps): ReactNode {
  const { t } = useTranslation('attendance');
  const { formatDate } = useFormatters();
  const presence = usePresence(child, fetchedDay);
  const { day, freshness } = presence;
  const coverage = getCoverage(presence);
  const subtitleLines = [
    day.lessonsStartAt &&
      t('lessons.hours', {
        start: formatEventTime(day.lessonsStartAt),
        end: formatEventTime(day.lessonsEndAt),
      }),
    day.durationMinutes !== null &&
      t('sheet.duration', { duration: formatDuration(t, day.durationMinutes) }),
    t('sheet.schoolClock'),
  ];

  return (
    <BottomSheet
      title={formatDate(day.date, 'weekdayDayMonth')}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      onClose={onClose}
    >
      {day.events.length === 0 ? (
        <EmptyDayRow presence={presence} />
      ) : (
        <DayEvents day={day} isDayOver={day.date < freshness.knownDate} />
      )}
      {coverage !== 'full' && (
        <ListRow
          icon="time-outline"
          tone="neutral"
          title={
            coverage === 'none'
              ? t('sheet.noData')
              : t('knownThrough', { time: freshness.knownTime })
          }
        />
      )}
      <View style={styles.action}>
        <AbsenceButton childId={child.id} day={day} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
