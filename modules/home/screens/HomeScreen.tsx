import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/common/components/TabScreen';
import { ChildScope } from '@/modules/children/components/ChildScope';
import { ChildSwitcher } from '@/modules/children/components/ChildSwitcher';
import { useChildSelection } from '@/modules/children/hooks/useChildSelection';
import { InboxButton } from '@/modules/notifications/components/InboxButton';
import { ChildOverview } from '../components/ChildOverview';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { selectedChild } = useChildSelection();
  return (
    <TabScreen
      title={selectedChild ? undefined : t('appName')}
      headerControls={
        <>
          {selectedChild && <ChildSwitcher />}
          <InboxButton />
        </>
      }
    >
      <ChildScope>{(child) => <ChildOverview child={child} />}</ChildScope>
    </TabScreen>
  );
}
