import type { AttendanceMonth } from '@balam/contract/attendance';
import type { Child } from '@balam/contract/children';
import { getMonthPart } from '@balam/contract/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PeriodNavigator } from '@/common/components/PeriodNavigator';
import { QueryView } from '@/common/components/QueryView';
import { ScrollScreen } from '@/common/components/ScrollScreen';
import { TabScreen } from '@/common/components/TabScreen';
import { useAutoRefresh } from '@/common/hooks/useAutoRefresh';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { useMonthSelection } from '@/common/hooks/useMonthSelection';
import type { QueryResult } from '@/common/services/api';
import type { TabScreenProps } from '@/common/services/navigationTypes';
import { SCREEN_MARGIN } from '@/common/theme';
import { ChildPicker } from '@/modules/children/components/ChildPicker';
import { ChildScope } from '@/modules/children/components/ChildScope';
import { useSchoolToday } from '@/modules/children/hooks/useSchoolToday';
import { AttendanceTable } from '../components/AttendanceTable';
import { DaySheet } from '../components/DaySheet';
import { MonthStatistics } from '../components/MonthStatistics';
import { useListedDay, type FetchedDay } from '../hooks/usePresence';
import { useGetAttendanceQuery } from '../services/attendanceApi';

/** Lists the month's days, with `listedDay` where that is newer or the month is not loaded. */
function mergeDays(
  month: string,
  query: QueryResult<AttendanceMonth>,
  listedDay: FetchedDay,
): FetchedDay[] {
  const { currentData: attendance, fulfilledTimeStamp: fetchedAt = 0 } = query;
  if (!attendance) return getMonthPart(listedDay.day.date) === month ? [listedDay] : [];

  return attendance.days.map((day) =>
    day.date === listedDay.day.date && listedDay.fetchedAt > fetchedAt
      ? listedDay
      : { day, fetchedAt, syncedThrough: attendance.syncedThrough },
  );
}

function ChildAttendance({
  child,
  navigation,
  route,
}: TabScreenProps<'Attendance'> & { child: Child }): ReactNode {
  const today = useSchoolToday(child);
  const { month, navigatorProps } = useMonthSelection(today);
  const query = useGetAttendanceQuery({ childId: child.id, month });
  const days = mergeDays(month, query, useListedDay(child));
  const openDay = days.find(({ day }) => day.date === route.params?.date);
  const isMonthUnavailable = (useIsOffline() || query.isError) && !query.currentData;
  useAutoRefresh(query.refetch);

  const table = (
    <AttendanceTable
      child={child}
      days={days}
      today={today}
      onOpenDay={(date) => navigation.setParams({ date })}
    />
  );
  return (
    <>
      <View style={styles.navigator}>
        <PeriodNavigator {...navigatorProps} />
      </View>
      <ScrollScreen>
        {isMonthUnavailable && days.length > 0 && table}
        <QueryView query={query}>
          {(attendance) => (
            <>
              <MonthStatistics attendance={attendance} />
              {table}
            </>
          )}
        </QueryView>
      </ScrollScreen>
      {openDay && (
        <DaySheet
          child={child}
          fetchedDay={openDay}
          onClose={() => navigation.setParams({ date: undefined })}
        />
      )}
    </>
  );
}

export function AttendanceScreen(screenProps: TabScreenProps<'Attendance'>): ReactNode {
  const { t } = useTranslation('attendance');
  return (
    <TabScreen title={t('title')} headerControls={<ChildPicker />}>
      <ChildScope>{(child) => <ChildAttendance child={child} {...screenProps} />}</ChildScope>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  navigator: { paddingHorizontal: SCREEN_MARGIN },
});
