import type { List } from '@balam/contract/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/common/components/ListRow';
import { QueryList } from '@/common/components/QueryList';
import { StateMessage } from '@/common/components/StateMessage';
import { Text } from '@/common/components/Text';
import { useFormatters } from '@/common/hooks/useFormatters';
import type { QueryResult } from '@/common/services/api';
import { groupIntoSections } from '@/common/utils/sections';
import { joinDetails } from '@/common/utils/text';
import {
  useListGradesQuery,
  useListHomeworkQuery,
  useListLessonsQuery,
  type DiaryQuery,
} from '../services/diaryApi';

export interface DiaryListProps extends DiaryQuery {
  header: ReactNode;
}

interface WeekListProps<Item> {
  query: QueryResult<List<Item>>;
  header: ReactNode;
  emptyTitle: string;
  renderItem: (item: Item) => ReactNode;
}

function WeekList<Item extends { date: string }>({
  query,
  emptyTitle,
  ...listProps
}: WeekListProps<Item>): ReactNode {
  const { t } = useTranslation('diary');
  const { formatDate } = useFormatters();
  return (
    <QueryList
      {...listProps}
      query={query}
      sections={groupIntoSections(
        query.currentData?.items ?? [],
        (item) => item.date,
        (date) => formatDate(date, 'weekdayDayMonth'),
      )}
      getItemKey={(_, index) => String(index)}
      emptyMessage={
        <StateMessage icon="book-outline" title={emptyTitle} description={t('empty.description')} />
      }
    />
  );
}

export function GradesByDay({ header, ...diaryQuery }: DiaryListProps): ReactNode {
  const { t } = useTranslation('diary');
  return (
    <WeekList
      query={useListGradesQuery(diaryQuery)}
      header={header}
      emptyTitle={t('empty.grades')}
      renderItem={({ subject, workType, value }) => (
        <ListRow
          title={subject}
          subtitle={workType}
          trailing={
            <Text variant="title" color="primary">
              {value}
            </Text>
          }
        />
      )}
    />
  );
}

export function Schedule({ header, ...diaryQuery }: DiaryListProps): ReactNode {
  const { t } = useTranslation('diary');
  return (
    <WeekList
      query={useListLessonsQuery(diaryQuery)}
      header={header}
      emptyTitle={t('empty.schedule')}
      renderItem={({ index, subject, start, end, room }) => (
        <ListRow
          title={`${index}. ${subject}`}
          subtitle={joinDetails(`${start}–${end}`, room && t('room', { room }))}
        />
      )}
    />
  );
}

export function HomeworkList({ header, ...diaryQuery }: DiaryListProps): ReactNode {
  const { t } = useTranslation('diary');
  return (
    <WeekList
      query={useListHomeworkQuery(diaryQuery)}
      header={header}
      emptyTitle={t('empty.homework')}
      renderItem={({ subject, text }) => <ListRow title={subject} subtitle={text} />}
    />
  );
}
