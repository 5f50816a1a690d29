import type { Child } from '@balam/contract/children';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodNavigator } from '@/common/components/PeriodNavigator';
import { QueryView } from '@/common/components/QueryView';
import { ScrollScreen } from '@/common/components/ScrollScreen';
import { TabScreen } from '@/common/components/TabScreen';
import { useAutoRefresh } from '@/common/hooks/useAutoRefresh';
import { useMonthSelection } from '@/common/hooks/useMonthSelection';
import { ChildPicker } from '@/modules/children/components/ChildPicker';
import { ChildScope } from '@/modules/children/components/ChildScope';
import { useSchoolToday } from '@/modules/children/hooks/useSchoolToday';
import { AttendanceTable } from '../components/AttendanceTable';
import { MonthStatistics } from '../components/MonthStatistics';
import { useGetAttendanceQuery } from '../services/attendanceApi';

function ChildAttendance({ child }: { child: Child }): ReactNode {
  const today = useSchoolToday(child);
  const { month, navigatorProps } = useMonthSelection(today);
  const query = useGetAttendanceQuery({ childId: child.id, month });
  useAutoRefresh(query.refetch);

  return (
    <ScrollScreen>
      <PeriodNavigator {...navigatorProps} />
      <QueryView query={query}>
        {(attendance) => (
          <>
            <MonthStatistics attendance={attendance} />
            <AttendanceTable
              child={child}
              days={attendance.days}
              today={today}
              fetchedAt={query.fulfilledTimeStamp ?? 0}
            />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

export function AttendanceScreen(): ReactNode {
  const { t } = useTranslation('attendance');
  return (
    <TabScreen title={t('title')} headerControls={<ChildPicker />}>
      <ChildScope>{(child) => <ChildAttendance child={child} />}</ChildScope>
    </TabScreen>
  );
}
