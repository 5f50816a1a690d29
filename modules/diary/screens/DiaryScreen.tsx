import type { Child } from '@balam/contract/children';
import { getMonthPart, shiftDate } from '@balam/contract/wallClock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '@/common/components/ChipGroup';
import { PeriodNavigator } from '@/common/components/PeriodNavigator';
import { SegmentedTabs } from '@/common/components/SegmentedTabs';
import { TabScreen } from '@/common/components/TabScreen';
import { useDateAtFocus } from '@/common/hooks/useDateAtFocus';
import { useFormatters } from '@/common/hooks/useFormatters';
import { SCREEN_MARGIN, SPACING } from '@/common/theme';
import { getWeekRange } from '@/common/utils/calendar';
import { ChildPicker } from '@/modules/children/components/ChildPicker';
import { ChildScope } from '@/modules/children/components/ChildScope';
import { useSchoolToday } from '@/modules/children/hooks/useSchoolToday';
import { GradesBySubject } from '../components/GradesBySubject';
import { GradesByDay, HomeworkList, Schedule } from '../components/weekLists';
import { GRADES_VIEWS, useGradesView } from '../hooks/useGradesView';
import { getSchoolYearRange } from '../utils/periods';

const TABS = ['grades', 'schedule', 'homework'] as const;
type DiaryTab = (typeof TABS)[number];

function ChildDiary({ child, tab }: { child: Child; tab: DiaryTab }): ReactNode {
  const { t } = useTranslation('diary');
  const { formatDate } = useFormatters();
  const today = useSchoolToday(child);
  const defaultDate = useDateAtFocus(today);
  const [chosenDate, setChosenDate] = useState<string>();
  const [gradesView, setGradesView] = useGradesView();

  const week = getWeekRange(chosenDate ?? defaultDate);
  const firstDateStyle = getMonthPart(week.from) === getMonthPart(week.to) ? 'day' : 'dayMonth';
  const weekNavigator = (
    <PeriodNavigator
      unit="week"
      title={`${formatDate(week.from, firstDateStyle)} – ${formatDate(week.to, 'dayMonth')}`}
      onStep={(step) => setChosenDate(shiftDate(week.from, step * 7))}
    />
  );
  if (tab === 'schedule') {
    return <Schedule childId={child.id} range={week} header={weekNavigator} />;
  }
  if (tab === 'homework') {
    return <HomeworkList childId={child.id} range={week} header={weekNavigator} />;
  }
  if (gradesView === null) return null;

  const viewPicker = (
    <ChipGroup
      label={t('tabs.grades')}
      options={GRADES_VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
      selectedValue={gradesView}
      onSelect={setGradesView}
    />
  );
  if (gradesView === 'bySubject') {
    return (
      <GradesBySubject childId={child.id} range={getSchoolYearRange(today)} header={viewPicker} />
    );
  }
  return (
    <GradesByDay
      childId={child.id}
      range={week}
      header={
        <>
          {viewPicker}
          {weekNavigator}
        </>
      }
    />
  );
}

export function DiaryScreen(): ReactNode {
  const { t } = useTranslation(['diary', 'navigation']);
  const [tab, setTab] = useState<DiaryTab>('grades');
  const title = t('navigation:tabs.Diary');

  return (
    <TabScreen title={title} headerControls={<ChildPicker />}>
      <View style={styles.tabs}>
        <SegmentedTabs
          label={title}
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          selectedValue={tab}
          onSelect={setTab}
        />
      </View>
      <ChildScope>{(child) => <ChildDiary child={child} tab={tab} />}</ChildScope>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
