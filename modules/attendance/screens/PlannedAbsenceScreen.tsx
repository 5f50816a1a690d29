import type { Child } from '@balam/contract/children';
import { listDates } from '@balam/contract/dateRange';
import { MAX_PLANNED_ABSENCE_DAY_COUNT } from '@balam/contract/limits';
import { getMonthPart } from '@balam/contract/wallClock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/common/components/Button';
import { ErrorBanner } from '@/common/components/ErrorBanner';
import { FieldNote } from '@/common/components/FieldNote';
import { FormScreen } from '@/common/components/FormScreen';
import { OfflineNotice } from '@/common/components/OfflineNotice';
import { PeriodNavigator } from '@/common/components/PeriodNavigator';
import { QueryView } from '@/common/components/QueryView';
import { Text } from '@/common/components/Text';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { useWrite } from '@/common/hooks/useWrite';
import type { MainScreenProps } from '@/common/services/navigationTypes';
import { shiftMonth } from '@/common/utils/calendar';
import { joinDetails } from '@/common/utils/text';
import { ChildScope } from '@/modules/children/components/ChildScope';
import { useChildSelection } from '@/modules/children/hooks/useChildSelection';
import { AbsenceCalendar } from '../components/AbsenceCalendar';
import { useDateRangeSelection } from '../hooks/useDateRangeSelection';
import {
  useCancelAbsenceMutation,
  useGetAttendanceQuery,
  usePlanAbsenceMutation,
} from '../services/attendanceApi';

function AbsenceForm({ child, initialDate }: { child: Child; initialDate: string }): ReactNode {
  const { t } = useTranslation('attendance');
  const { formatDate } = useFormatters();
  const { getChildName } = useChildSelection();
  const navigation = useMainNavigation();
  const isOffline = useIsOffline();
  const [month, setMonth] = useState(getMonthPart(initialDate));
  const [range, selectDate] = useDateRangeSelection(initialDate);
  const query = useGetAttendanceQuery({ childId: child.id, month });
  const [planAbsence] = usePlanAbsenceMutation();
  const [cancelAbsence] = useCancelAbsenceMutation();

  // A date of another month has no loaded status, so it can need either write.
  const statuses = listDates(range).map(
    (date) => query.currentData?.days.find((day) => day.date === date)?.status,
  );
  const isPlanned = statuses.every(
    (status) => status === 'plannedAbsence' || status === 'attended',
  );
  const isUnplanned = statuses.every((status) => status && status !== 'plannedAbsence');
  const planning = useWrite({ input: range, isApplied: isPlanned, isErrorInline: true });
  const cancelling = useWrite({ input: range, isApplied: isUnplanned, isErrorInline: true });

  const isTooLong = statuses.length > MAX_PLANNED_ABSENCE_DAY_COUNT;
  const isDisabled = isOffline || isTooLong;
  const dates = [...new Set([range.from, range.to])]
    .map((date) => formatDate(date, 'dayMonth'))
    .join(' – ');
  const values = { name: getChildName(child), dates };

  async function saveRange(mutate: typeof planAbsence): Promise<void> {
    await mutate({ childId: child.id, range }).unwrap();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <FormScreen
      isSending={planning.isSending || cancelling.isSending}
      footer={
        <>
          <ErrorBanner error={planning.error ?? cancelling.error} />
          <OfflineNotice text={t('absence.offline')} />
          {isTooLong && (
            <FieldNote error={t('absence.tooLong', { max: MAX_PLANNED_ABSENCE_DAY_COUNT })} />
          )}
          <Button
            label={t('absence.submit')}
            isDisabled={isDisabled || isPlanned}
            isBusy={planning.isSending}
            onPress={() =>
              planning.sendWrite(() => saveRange(planAbsence), t('absence.planned', values))
            }
          />
          <Button
            variant="secondary"
            label={t('absence.cancel')}
            isDisabled={isDisabled || isUnplanned}
            isBusy={cancelling.isSending}
            onPress={() =>
              cancelling.sendWrite(() => saveRange(cancelAbsence), t('absence.cancelled', values))
            }
          />
        </>
      }
    >
      <View>
        <Text role="heading" variant="heading">
          {joinDetails(values.name, dates)}
        </Text>
        <Text variant="detail" color="secondaryText">
          {t('absence.description')}
        </Text>
      </View>
      <View>
        <PeriodNavigator
          unit="month"
          title={formatDate(month, 'monthYear')}
          onStep={(step) => setMonth(shiftMonth(month, step))}
        />
        <QueryView query={query}>
          {({ days }) => (
            <AbsenceCalendar days={days} selection={range} onSelectDate={selectDate} />
          )}
        </QueryView>
      </View>
    </FormScreen>
  );
}

export function PlannedAbsenceScreen({
  route: { params },
}: MainScreenProps<'PlannedAbsence'>): ReactNode {
  return (
    <ChildScope childId={params.childId}>
      {(child) => <AbsenceForm child={child} initialDate={params.date} />}
    </ChildScope>
  );
}
