import type { LinkResult } from '@balam/contract/children';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/common/components/Banner';
import { Button } from '@/common/components/Button';
import { FormScreen } from '@/common/components/FormScreen';
import { StateMessage } from '@/common/components/StateMessage';
import type { MainScreenProps } from '@/common/services/navigationTypes';
import { AddChildForm } from '../components/AddChildForm';
import { useChildSelection } from '../hooks/useChildSelection';
import { describeSchool, getFullName } from '../utils/childText';

export function AddChildScreen({ navigation }: MainScreenProps<'AddChild'>): ReactNode {
  const { t } = useTranslation(['children', 'common']);
  const { selectChild } = useChildSelection();
  const [linkResult, setLinkResult] = useState<LinkResult>();

  function handleLinked(result: LinkResult): void {
    selectChild(result.child.id);
    setLinkResult(result);
  }

  if (!linkResult) return <AddChildForm onLinked={handleLinked} />;

  const { child, linkedByAnotherParent } = linkResult;
  return (
    <FormScreen footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}>
      <StateMessage
        icon="checkmark"
        tone="success"
        title={t('linked.title', { name: getFullName(child) })}
        description={describeSchool(child)}
      >
        {linkedByAnotherParent && (
          <Banner icon="people-outline" text={t('linked.byAnotherParent')} />
        )}
      </StateMessage>
    </FormScreen>
  );
}
