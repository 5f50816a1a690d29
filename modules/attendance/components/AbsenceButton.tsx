import type { AttendanceDay } from '@balam/contract/attendance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/Button';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';

export function AbsenceButton({
  childId,
  day,
}: {
  childId: string;
  day: AttendanceDay;
}): ReactNode {
  const { t } = useTranslation('attendance');
  const navigation = useMainNavigation();

  function getLabel(): string {
    if (day.status === 'plannedAbsence') return t('absence.change');
    return day.status === 'attended' ? t('absence.plan') : t('absence.open');
  }

  return (
    <Button
      variant="secondary"
      label={getLabel()}
      onPress={() => navigation.navigate('PlannedAbsence', { childId, date: day.date })}
    />
  );
}
