import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/common/components/ListRow';
import { QueryList } from '@/common/components/QueryList';
import { StateMessage } from '@/common/components/StateMessage';
import { Text } from '@/common/components/Text';
import { groupIntoSections } from '@/common/utils/sections';
import { useDayHeadings } from '../hooks/useDayHeadings';
import { useListGradesQuery, type DiaryQuery } from '../services/diaryApi';

interface GradesByDayProps extends DiaryQuery {
  today: string;
  header: ReactNode;
}

export function GradesByDay({ childId, range, today, header }: GradesByDayProps): ReactNode {
  const { t } = useTranslation('diary');
  const getDayHeading = useDayHeadings(today);
  const query = useListGradesQuery({ childId, range });
  const days = groupIntoSections(query.currentData?.items ?? [], ({ date }) => date);

  return (
    <QueryList
      query={query}
      sections={days.map((day) => ({ ...day, ...getDayHeading(day.key) }))}
      getItemKey={({ id }) => id}
      header={header}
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
      emptyMessage={
        <StateMessage
          icon="book-outline"
          title={t('empty.grades')}
          description={t('empty.description')}
        />
      }
    />
  );
}
