import { groupGradesBySubject } from '@balam/contract/diary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/common/components/ListRow';
import { QueryList } from '@/common/components/QueryList';
import { StateMessage } from '@/common/components/StateMessage';
import { Text } from '@/common/components/Text';
import { useFormatters } from '@/common/hooks/useFormatters';
import { createSingleSection } from '@/common/utils/sections';
import { MISSING_VALUE } from '@/common/utils/text';
import { useListGradesQuery, type DiaryQuery } from '../services/diaryApi';

interface GradesBySubjectProps extends DiaryQuery {
  header: ReactNode;
}

export function GradesBySubject({ header, childId, range }: GradesBySubjectProps): ReactNode {
  const { t } = useTranslation('diary');
  const { formatDecimal } = useFormatters();
  const query = useListGradesQuery({ childId, range });
  const gradesBySubject = groupGradesBySubject(query.currentData?.items ?? []);

  return (
    <QueryList
      query={query}
      sections={createSingleSection(query.currentData?.averages)}
      getItemKey={({ subject }) => subject}
      header={
        <>
          {header}
          <Text variant="detail" color="secondaryText">
            {t('schoolYear', { years: `${range.from.slice(0, 4)}–${range.to.slice(0, 4)}` })}
          </Text>
        </>
      }
      renderItem={({ subject, average }) => (
        <ListRow
          title={subject}
          subtitle={gradesBySubject
            .get(subject)
            ?.map((grade) => grade.value)
            .join(', ')}
          trailing={
            <Text variant="title" color="primary" isTabular>
              {average === null ? MISSING_VALUE : formatDecimal(average)}
            </Text>
          }
        />
      )}
      emptyMessage={<StateMessage icon="book-outline" title={t('empty.grades')} />}
    />
  );
}
