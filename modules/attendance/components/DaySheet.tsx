import type { AttendanceDay } from '@balam/contract/attendance';
import { getTimePart } from '@balam/contract/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '@/common/components/BottomSheet';
import { ListRow } from '@/common/components/ListRow';
import { Text } from '@/common/components/Text';
import { useFormatters } from '@/common/hooks/useFormatters';
import { formatDuration } from '../utils/attendanceText';

export function DaySheet({ day, onClose }: { day: AttendanceDay; onClose: () => void }): ReactNode {
  const { t } = useTranslation('attendance');
  const { formatDate } = useFormatters();
  const subtitle =
    day.durationMinutes === null
      ? t('sheet.schoolClock')
      : t('sheet.duration', { duration: formatDuration(t, day.durationMinutes) });

  return (
    <BottomSheet
      title={formatDate(day.date, 'weekdayDayMonth')}
      subtitle={subtitle}
      onClose={onClose}
    >
      {day.events.length === 0 && <ListRow icon="remove" tone="neutral" title={t('sheet.empty')} />}
      {day.events.map(({ direction, at, gate }) => (
        <View key={direction + at} accessible>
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
          />
        </View>
      ))}
    </BottomSheet>
  );
}
