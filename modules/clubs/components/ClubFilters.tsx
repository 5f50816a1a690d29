import type { Club, ClubFilter } from '@balam/contract/clubs';
import { listCategories } from '@balam/contract/clubSearch';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/common/components/ChipGroup';
import { SearchField } from '@/common/components/SearchField';

const SCHOOL_AGES = [6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18];

interface ClubFiltersProps {
  clubs: Club[] | undefined;
  filter: ClubFilter;
  onChange: (filter: ClubFilter) => void;
}

export function ClubFilters({ clubs, filter, onChange }: ClubFiltersProps): ReactNode {
  const { t } = useTranslation('clubs');
  const categories = useMemo(() => listCategories(clubs ?? []), [clubs]);

  return (
    <>
      <SearchField
        label={t('search')}
        value={filter.search ?? ''}
        onChangeText={(search) => onChange({ ...filter, search })}
      />
      <ChipGroup
        layout="scroll"
        label={t('category')}
        options={[
          { value: undefined, label: t('allCategories') },
          ...categories.map(({ key, name }) => ({ value: key, label: name })),
        ]}
        selectedValue={filter.category}
        onSelect={(category) => onChange({ ...filter, category })}
      />
      <ChipGroup
        layout="scroll"
        label={t('age')}
        options={[
          { value: undefined, label: t('anyAge') },
          ...SCHOOL_AGES.map((value) => ({ value, label: t('years', { count: value }) })),
        ]}
        selectedValue={filter.age}
        onSelect={(age) => onChange({ ...filter, age })}
      />
    </>
  );
}
