import type { AttendanceMonth } from '@balam/contract/attendance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/common/components/Card';
import { Text } from '@/common/components/Text';
import { useIsNarrow } from '@/common/hooks/useIsNarrow';
import { SPACING } from '@/common/theme';
import { MISSING_VALUE } from '@/common/utils/text';

export function MonthStatistics({ attendance }: { attendance: AttendanceMonth }): ReactNode {
  const { t } = useTranslation('attendance');
  const isNarrow = useIsNarrow();
  const statistics = [
    {
      label: t('statistics.attended'),
      value: t('statistics.dayCount', { count: attendance.attendedDayCount }),
    },
    { label: t('statistics.missed'), value: attendance.missedDayCount },
    { label: t('statistics.late'), value: attendance.lateDayCount },
    { label: t('statistics.medianEntry'), value: attendance.medianEntryTime ?? MISSING_VALUE },
  ];

  return (
    <Card style={styles.card}>
      {statistics.map(({ label, value }) => (
        <View key={label} accessible style={isNarrow && styles.halfWidth}>
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
          <Text variant="heading">{value}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: SPACING.md,
  },
  halfWidth: { width: '47%' },
});
