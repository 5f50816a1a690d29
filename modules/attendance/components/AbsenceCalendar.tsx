import type { AttendanceDay } from '@balam/contract/attendance';
import { listDates, type DateRange } from '@balam/contract/dateRange';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/common/components/Card';
import { Icon } from '@/common/components/Icon';
import { Touchable } from '@/common/components/Touchable';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useIsNarrow } from '@/common/hooks/useIsNarrow';
import { createStylesHook, ICON_SIZES, RADII, SCREEN_MARGIN, SPACING } from '@/common/theme';
import { getWeekRange } from '@/common/utils/calendar';
import { joinDetails } from '@/common/utils/text';
import { CellText } from './TableColumns';

interface AbsenceCalendarProps {
  /** Every day of one month, in ascending order. */
  days: AttendanceDay[];
  selection: DateRange;
  onSelectDate: (date: string) => void;
}

function DayCell({
  day,
  isSelected,
  onPress,
}: {
  day: AttendanceDay;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('attendance');
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const isAtHome = day.status === 'plannedAbsence';

  return (
    <Touchable
      aria-label={joinDetails(formatDate(day.date, 'dayMonth'), isAtHome && t('row.atHome'))}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.cell, isSelected && styles.selected]}
    >
      <CellText color={isSelected ? 'textOnPrimary' : 'text'}>
        {formatDate(day.date, 'day')}
      </CellText>
      <View style={styles.mark}>
        {isAtHome && (
          <Icon name="home" size="xs" color={isSelected ? 'textOnPrimary' : 'primary'} />
        )}
      </View>
    </Touchable>
  );
}

export function AbsenceCalendar({
  days,
  selection,
  onSelectDate,
}: AbsenceCalendarProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { formatDate } = useFormatters();
  const mondays = new Set(days.map(({ date }) => getWeekRange(date).from));
  const weeks = [...mondays].map((monday) => listDates(getWeekRange(monday)));

  function renderDate(date: string): ReactNode {
    const day = days.find((candidate) => candidate.date === date);
    if (!day) return <View key={date} style={styles.cell} />;
    return (
      <DayCell
        key={date}
        day={day}
        isSelected={date >= selection.from && date <= selection.to}
        onPress={() => onSelectDate(date)}
      />
    );
  }

  return (
    <Card style={[styles.card, isNarrow && styles.fullWidth]}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <View key={date} style={styles.cell}>
            <CellText variant="label" color="secondaryText">
              {formatDate(date, 'shortWeekday')}
            </CellText>
          </View>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(renderDate)}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.xxs, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  // Seven 44-point targets need the screen's margins too.
  fullWidth: { marginHorizontal: -SCREEN_MARGIN },
  week: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', paddingTop: SPACING.sm, borderRadius: RADII.control },
  selected: { backgroundColor: colors.primary },
  mark: { height: ICON_SIZES.sm },
}));
