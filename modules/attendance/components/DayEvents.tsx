import {
  isRecordMissingBefore,
  type AttendanceDay,
  type AttendanceEvent,
  type Direction,
} from '@balam/contract/attendance';
import { getTimePart } from '@balam/contract/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/common/components/ListRow';
import { Text } from '@/common/components/Text';
import { formatDuration } from '../utils/attendanceText';

function MissingRecordRow({ direction }: { direction: Direction }): ReactNode {
  const { t } = useTranslation('attendance');
  return (
    <ListRow
      icon="help"
      tone="warning"
      title={t('sheet.recordMissing')}
      subtitle={t(`sheet.missing.${direction}`)}
    />
  );
}

function EventRow({
  event: { direction, at, gate },
  note,
}: {
  event: AttendanceEvent;
  note: string | null;
}): ReactNode {
  const { t } = useTranslation('attendance');
  return (
    <View accessible>
      <ListRow
        icon={direction === 'in' ? 'log-in-outline' : 'log-out-outline'}
        tone={direction === 'in' ? 'success' : 'primary'}
        title={direction === 'in' ? t('columns.entry') : t('columns.exit')}
        subtitle={gate}
        trailing={
          <Text variant="heading" isTabular>
            {getTimePart(at)}
          </Text>
        }
      >
        {note && (
          <Text variant="detailStrong" color="warning">
            {note}
          </Text>
        )}
      </ListRow>
    </View>
  );
}

/** Lists a day's events, with a row wherever one is missing. */
export function DayEvents({
  day,
  isDayOver,
}: {
  day: AttendanceDay;
  isDayOver: boolean;
}): ReactNode {
  const { t } = useTranslation('attendance');
  const { events, lateMinutes, earlyExitMinutes, lastDirection } = day;

  function getNote(index: number): string | null {
    if (index === 0 && lateMinutes) return t('sheet.late', { minutes: lateMinutes });
    if (index < events.length - 1 || !earlyExitMinutes) return null;
    return t('sheet.early', { duration: formatDuration(t, earlyExitMinutes) });
  }

  return (
    <>
      {events[0]?.direction === 'out' && <MissingRecordRow direction="in" />}
      {events.map((event, index) => (
        <View key={event.direction + event.at}>
          {isRecordMissingBefore(events, index) && (
            <MissingRecordRow direction={event.direction === 'in' ? 'out' : 'in'} />
          )}
          <EventRow event={event} note={getNote(index)} />
        </View>
      ))}
      {isDayOver && lastDirection === 'in' && <MissingRecordRow direction="out" />}
    </>
  );
}
