import type { Child } from '@balam/contract/children';
import type { LibraryLoan } from '@balam/contract/library';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/common/components/ListRow';
import { QueryList } from '@/common/components/QueryList';
import { StateMessage } from '@/common/components/StateMessage';
import { Text } from '@/common/components/Text';
import { useFormatters } from '@/common/hooks/useFormatters';
import { createSingleSection } from '@/common/utils/sections';
import { ChildScope } from '@/modules/children/components/ChildScope';
import { ChildSwitcher } from '@/modules/children/components/ChildSwitcher';
import { useSchoolToday } from '@/modules/children/hooks/useSchoolToday';
import { useListLoansQuery } from '../services/libraryApi';

function LoanRow({ loan, today }: { loan: LibraryLoan; today: string }): ReactNode {
  const { t } = useTranslation('library');
  const { formatDate } = useFormatters();
  const { title, author, issuedAt, dueAt } = loan;
  // A cached loan can become overdue after it was fetched.
  const isOverdue = loan.isOverdue || dueAt < today;

  return (
    <ListRow
      icon="book-outline"
      tone={isOverdue ? 'error' : 'primary'}
      title={title}
      subtitle={author}
    >
      <Text variant="detail" color="secondaryText">
        {t('issued', { date: formatDate(issuedAt, 'full') })}
      </Text>
      <Text variant="detailStrong" color={isOverdue ? 'error' : 'text'}>
        {t(isOverdue ? 'overdue' : 'due', { date: formatDate(dueAt, 'full') })}
      </Text>
    </ListRow>
  );
}

function ChildLoans({ child }: { child: Child }): ReactNode {
  const { t } = useTranslation('library');
  const today = useSchoolToday(child);
  const query = useListLoansQuery(child.id);
  return (
    <QueryList
      query={query}
      sections={createSingleSection(query.currentData?.items)}
      getItemKey={({ id }) => id}
      renderItem={(loan) => <LoanRow loan={loan} today={today} />}
      header={<ChildSwitcher />}
      emptyMessage={
        <StateMessage
          icon="library-outline"
          title={t('empty.title')}
          description={t('empty.description')}
        />
      }
    />
  );
}

export function LibraryScreen(): ReactNode {
  return <ChildScope>{(child) => <ChildLoans child={child} />}</ChildScope>;
}
