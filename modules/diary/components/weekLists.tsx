import { listDates } from '@balam/contract/dateRange';
import type { List } from '@balam/contract/route';
import { shiftDate } from '@balam/contract/wallClock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/common/components/Button';
import { ListRow } from '@/common/components/ListRow';
import { QueryList } from '@/common/components/QueryList';
import { StateMessage } from '@/common/components/StateMessage';
import type { QueryResult } from '@/common/services/api';
import { joinDetails } from '@/common/utils/text';
import { useDayHeadings } from '../hooks/useDayHeadings';
import type { WeekSelection } from '../hooks/useWeekSelection';
import { useListHomeworkQuery, useListLessonsQuery, type DiaryQuery } from '../services/diaryApi';
import { WeekNavigator } from './WeekNavigator';

interface ChildWeekProps {
  childId: string;
  week: WeekSelection;
  today: string;
}

interface WeekListProps<Item> extends ChildWeekProps {
  query: QueryResult<List<Item>>;
  emptyText: string;
  renderItem: (item: Item) => ReactNode;
}

/** Includes the next Monday, so that a response from any day of the week has Sunday's tomorrow. */
function buildWeekQuery({ childId, week: { range } }: ChildWeekProps): DiaryQuery {
  return { childId, range: { from: range.from, to: shiftDate(range.to, 1) } };
}

/** Lists a week by day. The current week starts at its opening date and includes the next one. */
function WeekList<Item extends { date: string }>({
  query,
  week: { range, openingDate, stepWeek },
  today,
  emptyText,
  renderItem,
}: WeekListProps<Item>): ReactNode {
  const { t } = useTranslation('diary');
  const getDayHeading = useDayHeadings(today);
  const [showsEarlierDays, setShowsEarlierDays] = useState(false);

  const firstDate = openingDate ?? range.from;
  const lastDate = openingDate === range.to ? shiftDate(range.to, 1) : range.to;
  const items = query.currentData?.items.filter(({ date }) => date <= lastDate) ?? [];
  const days = listDates({ from: showsEarlierDays ? range.from : firstDate, to: lastDate })
    .map((date) => ({
      ...getDayHeading(date),
      key: date,
      data: items.filter((item) => item.date === date),
      emptyText,
    }))
    .filter(({ data, isHighlighted }) => data.length > 0 || isHighlighted);

  return (
    <QueryList
      query={query}
      sections={items.length > 0 ? days : []}
      getItemKey={(_, index) => String(index)}
      header={
        <View>
          <WeekNavigator range={{ from: range.from, to: lastDate }} onStep={stepWeek} />
          {items.some(({ date }) => date < firstDate) && (
            <Button
              variant="text"
              label={t(showsEarlierDays ? 'hideEarlierDays' : 'showEarlierDays')}
              onPress={() => setShowsEarlierDays(!showsEarlierDays)}
            />
          )}
        </View>
      }
      renderItem={renderItem}
      emptyMessage={
        <StateMessage icon="book-outline" title={emptyText} description={t('empty.description')} />
      }
    />
  );
}

export function Schedule(props: ChildWeekProps): ReactNode {
  const { t } = useTranslation('diary');
  return (
    <WeekList
      {...props}
      query={useListLessonsQuery(buildWeekQuery(props))}
      emptyText={t('empty.schedule')}
      renderItem={({ index, subject, start, end, room }) => (
        <ListRow
          title={`${index}. ${subject}`}
          subtitle={joinDetails(`${start}–${end}`, room && t('room', { room }))}
        />
      )}
    />
  );
}

export function HomeworkList(props: ChildWeekProps): ReactNode {
  const { t } = useTranslation('diary');
  return (
    <WeekList
      {...props}
      query={useListHomeworkQuery(buildWeekQuery(props))}
      emptyText={t('empty.homework')}
      renderItem={({ subject, text }) => <ListRow title={subject} subtitle={text} />}
    />
  );
}
