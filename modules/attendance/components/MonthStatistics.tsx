import type { AttendanceMonth } from '@balam/contract/attendance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/common/components/Card';
import { Text } from '@/common/components/Text';
import { SPACING } from '@/common/theme';
import { MISSING_VALUE } from '@/common/utils/text';

export function MonthStatistics({ attendance }: { attendance: AttendanceMonth }): ReactNode {
  const { t } = useTranslation('attendance');
  const statistics = [
    { label: t('attendedDayCount'), value: attendance.attendedDayCount },
    { label: t('medianEntryTime'), value: attendance.medianEntryTime ?? MISSING_VALUE },
  ];

  return (
    <View style={styles.row}>
      {statistics.map(({ label, value }) => (
        <Card key={label} accessible style={styles.card}>
          <Text variant="label" color="secondaryText">
            {label}
          </Text>
          <Text variant="title" isTabular>
            {value}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  card: { flex: 1, justifyContent: 'space-between', gap: SPACING.xxs, paddingVertical: SPACING.md },
});
