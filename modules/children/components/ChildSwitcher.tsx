import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/common/components/ChipGroup';
import { useChildSelection } from '../hooks/useChildSelection';

/** One chip for each linked child, followed by `trailing`. */
export function ChildSwitcher({ trailing }: { trailing?: ReactNode }): ReactNode {
  const { t } = useTranslation('children');
  const { linkedChildren, selectedChild, selectChild } = useChildSelection();
  return (
    <ChipGroup
      layout="scroll"
      label={t('chooseChild')}
      options={linkedChildren.map(({ id, firstName }) => ({ value: id, label: firstName }))}
      selectedValue={selectedChild?.id ?? null}
      onSelect={selectChild}
    >
      {trailing}
    </ChipGroup>
  );
}
