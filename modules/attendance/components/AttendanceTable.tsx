import type { AttendanceDay } from '@balam/contract/attendance';
import type { Child } from '@balam/contract/children';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/common/components/Card';
import { SPACING } from '@/common/theme';
import { getDateAtOffset } from '@/common/utils/calendar';
import { usePresenceStatus } from '../hooks/usePresenceStatus';
import { AttendanceRow } from './AttendanceRow';
import { DaySheet } from './DaySheet';
import { CellText, TableColumns } from './TableColumns';

interface AttendanceTableProps {
  child: Child;
  days: AttendanceDay[];
  today: string;
  fetchedAt: number;
}

function ColumnTitle({ column }: { column: 'day' | 'entry' | 'exit' | 'duration' }): ReactNode {
  const { t } = useTranslation('attendance');
  return (
    <CellText variant="label" color="secondaryText">
      {t(`columns.${column}`)}
    </CellText>
  );
}

export function AttendanceTable({
  child,
  days,
  today,
  fetchedAt,
}: AttendanceTableProps): ReactNode {
  const [openDate, setOpenDate] = useState<string>();
  const openDay = days.find((day) => day.date === openDate);
  const visibleDays = days.filter((day) => day.date <= today).reverse();
  const fetchDate = getDateAtOffset(fetchedAt, child.schoolUtcOffsetMinutes);
  const presenceStatus = usePresenceStatus(
    child,
    days.find((day) => day.date === today),
    fetchedAt,
  );

  return (
    <Card style={styles.table}>
      <View aria-hidden style={styles.header}>
        <TableColumns
          day={<ColumnTitle column="day" />}
          entry={<ColumnTitle column="entry" />}
          exit={<ColumnTitle column="exit" />}
          duration={<ColumnTitle column="duration" />}
        />
      </View>
      {visibleDays.map((day) => (
        <AttendanceRow
          key={day.date}
          day={day}
          fetchDate={fetchDate}
          isAtSchool={day.date === today && presenceStatus === 'atSchool'}
          isToday={day.date === today}
          onPress={() => setOpenDate(day.date)}
        />
      ))}
      {openDay && <DaySheet day={openDay} onClose={() => setOpenDate(undefined)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { padding: 0, gap: 0, overflow: 'hidden' },
  header: { paddingVertical: SPACING.sm },
});
