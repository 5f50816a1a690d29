import type { Child } from '@balam/contract/children';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '@/common/components/ChipGroup';
import { SegmentedTabs } from '@/common/components/SegmentedTabs';
import { TabScreen } from '@/common/components/TabScreen';
import { SCREEN_MARGIN, SPACING } from '@/common/theme';
import { ChildPicker } from '@/modules/children/components/ChildPicker';
import { ChildScope } from '@/modules/children/components/ChildScope';
import { useSchoolToday } from '@/modules/children/hooks/useSchoolToday';
import { GradesByDay } from '../components/GradesByDay';
import { GradesBySubject } from '../components/GradesBySubject';
import { HomeworkList, Schedule } from '../components/weekLists';
import { WeekNavigator } from '../components/WeekNavigator';
import { GRADES_VIEWS, useGradesView } from '../hooks/useGradesView';
import { useOpeningDate } from '../hooks/useOpeningDate';
import { useWeekSelection } from '../hooks/useWeekSelection';
import { getSchoolYearRange } from '../utils/periods';

const TABS = ['grades', 'schedule', 'homework'] as const;
type DiaryTab = (typeof TABS)[number];

function ChildDiary({ child, tab }: { child: Child; tab: DiaryTab }): ReactNode {
  const { t } = useTranslation('diary');
  const today = useSchoolToday(child);
  const openingDate = useOpeningDate(child);
  const week = useWeekSelection(openingDate);
  const [gradesView, setGradesView] = useGradesView();

  // The key resets the scroll position and hides the earlier days again.
  if (tab === 'schedule') {
    return <Schedule key={openingDate} childId={child.id} week={week} today={today} />;
  }
  if (tab === 'homework') {
    return <HomeworkList key={openingDate} childId={child.id} week={week} today={today} />;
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
      <GradesBySubject
        childId={child.id}
        range={getSchoolYearRange(openingDate)}
        header={viewPicker}
      />
    );
  }
  return (
    <GradesByDay
      childId={child.id}
      range={week.range}
      today={today}
      header={
        <>
          {viewPicker}
          <WeekNavigator range={week.range} onStep={week.stepWeek} />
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
