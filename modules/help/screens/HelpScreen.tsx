import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/common/components/Button';
import { Card } from '@/common/components/Card';
import { FormScreen } from '@/common/components/FormScreen';
import { ListRow } from '@/common/components/ListRow';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import { useLinkOpener } from '@/common/hooks/useLinkOpener';
import { HelpTopic } from '../components/HelpTopic';

export function HelpScreen(): ReactNode {
  const { t } = useTranslation('help');
  const { appVersion, operatorPhone, privacyPolicyUrl } = useDeviceServices().buildInfo;
  const openLink = useLinkOpener();

  return (
    <FormScreen>
      {operatorPhone ? (
        <Card isList>
          <ListRow
            icon="call-outline"
            tone="success"
            title={t('callOperator')}
            subtitle={operatorPhone}
            onPress={() => openLink(`tel:${operatorPhone.replace(/[^+\d]/g, '')}`)}
          />
        </Card>
      ) : null}
      <HelpTopic topic="wrongCharge" icon="receipt-outline" />
      <HelpTopic topic="lostCard" icon="card-outline" />
      <HelpTopic topic="missingPushes" icon="notifications-off-outline">
        <Button
          variant="secondary"
          label={t('openSystemSettings')}
          onPress={() => Linking.openSettings()}
        />
      </HelpTopic>
      <Card isList>
        {privacyPolicyUrl ? (
          <ListRow
            icon="shield-checkmark-outline"
            title={t('privacyPolicy')}
            onPress={() => openLink(privacyPolicyUrl)}
          />
        ) : null}
        <ListRow icon="information-circle-outline" title={t('version', { version: appVersion })} />
      </Card>
    </FormScreen>
  );
}
