import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/common/components/ChipGroup';
import { useChildSelection } from '../hooks/useChildSelection';

/** One chip for each linked child. */
export function ChildSwitcher(): ReactNode {
  const { t } = useTranslation('children');
  const { linkedChildren, selectedChild, selectChild, getChildName } = useChildSelection();
  return (
    <ChipGroup
      layout="scroll"
      label={t('chooseChild')}
      options={linkedChildren.map((child) => ({ value: child.id, label: getChildName(child) }))}
      selectedValue={selectedChild?.id ?? null}
      onSelect={selectChild}
    />
  );
}
