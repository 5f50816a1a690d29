import { formatPhone } from '@balam/contract/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '@/common/components/Banner';
import { Card } from '@/common/components/Card';
import { LanguagePicker } from '@/common/components/LanguagePicker';
import { ListRow } from '@/common/components/ListRow';
import { QueryView } from '@/common/components/QueryView';
import { ScrollScreen } from '@/common/components/ScrollScreen';
import { SectionTitle } from '@/common/components/SectionTitle';
import type { MainScreenProps } from '@/common/services/navigationTypes';
import { useHasProfileSyncFailed } from '@/modules/auth/hooks/useProfileSync';
import { selectSession } from '@/modules/auth/services/sessionSlice';
import { useListChildrenQuery } from '@/modules/children/services/childrenApi';
import { describeSchool, getFullName } from '@/modules/children/utils/childText';
import { PushPermissionPrompt } from '@/modules/notifications/components/PushPermissionPrompt';
import { AccountActions } from '../components/AccountActions';
import { BiometricSetting } from '../components/BiometricSetting';

export function SettingsScreen({ navigation }: MainScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation(['settings', 'common', 'auth', 'children']);
  const { phone } = useSelector(selectSession);
  const hasProfileSyncFailed = useHasProfileSyncFailed();
  const childrenQuery = useListChildrenQuery();

  return (
    <ScrollScreen>
      <PushPermissionPrompt explainsDenial />
      <Card isList>
        <ListRow icon="call-outline" title={formatPhone(phone)} subtitle={t('auth:phone.label')} />
        <BiometricSetting />
      </Card>

      <SectionTitle>{t('common:language')}</SectionTitle>
      <LanguagePicker />
      {hasProfileSyncFailed && <Banner icon="time-outline" text={t('languageNotSynced')} />}

      <SectionTitle>{t('children')}</SectionTitle>
      <QueryView query={childrenQuery}>
        {({ items }) => (
          <Card isList>
            {items.map((child) => (
              <ListRow
                key={child.id}
                icon="person-outline"
                title={getFullName(child)}
                subtitle={describeSchool(child)}
                onPress={() => navigation.navigate('ChildSettings', { childId: child.id })}
              />
            ))}
            <ListRow
              icon="add"
              title={t('children:addChild')}
              onPress={() => navigation.navigate('AddChild')}
            />
          </Card>
        )}
      </QueryView>

      <SectionTitle>{t('account')}</SectionTitle>
      <AccountActions />
    </ScrollScreen>
  );
}
