import type { Child } from '@balam/contract/children';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, RADII, SPACING } from '@/common/theme';
import { getWeekRange } from '@/common/utils/calendar';
import { groupIntoSections } from '@/common/utils/sections';
import type { FetchedDay } from '../hooks/usePresence';
import { AttendanceRow } from './AttendanceRow';
import { CellText, TableColumns } from './TableColumns';

interface AttendanceTableProps {
  child: Child;
  /** In ascending order. */
  days: FetchedDay[];
  today: string;
  onOpenDay: (date: string) => void;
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
  onOpenDay,
}: AttendanceTableProps): ReactNode {
  const styles = useStyles();
  const visibleDays = days.filter(({ day }) => day.date <= today).reverse();
  const weeks = groupIntoSections(visibleDays, ({ day }) => getWeekRange(day.date).from);

  return (
    <View>
      <View aria-hidden>
        <TableColumns
          day={<ColumnTitle column="day" />}
          entry={<ColumnTitle column="entry" />}
          exit={<ColumnTitle column="exit" />}
          duration={<ColumnTitle column="duration" />}
        />
      </View>
      <View style={styles.weeks}>
        {weeks.map((week) => (
          <View key={week.key} style={styles.week}>
            {week.data.map((fetchedDay) => (
              <AttendanceRow
                key={fetchedDay.day.date}
                child={child}
                fetchedDay={fetchedDay}
                isToday={fetchedDay.day.date === today}
                onPress={() => onOpenDay(fetchedDay.day.date)}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  weeks: { gap: SPACING.md, paddingTop: SPACING.xs },
  week: {
    gap: StyleSheet.hairlineWidth,
    overflow: 'hidden',
    borderRadius: RADII.tile,
    backgroundColor: colors.divider,
  },
}));
