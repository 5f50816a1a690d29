import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '@/common/components/Banner';
import { usePushPermission } from '../hooks/usePushPermission';

/** Asks for the push permission while it is undetermined, and can explain a denial. */
export function PushPermissionPrompt({ explainsDenial }: { explainsDenial?: boolean }): ReactNode {
  const { t } = useTranslation('notifications');
  const { permission, requestPermission } = usePushPermission();

  if (permission === undefined || permission === 'granted') return null;

  if (permission === 'undetermined' && !explainsDenial) {
    return (
      <Banner
        icon="notifications"
        tone="primary"
        text={t('permission.request')}
        onPress={requestPermission}
      />
    );
  }
  // After one denial Android can still ask again, so that state needs the explanation too.
  if (explainsDenial) {
    return (
      <Banner
        icon="notifications-off"
        tone="warning"
        text={t('permission.denied')}
        onPress={permission === 'denied' ? () => Linking.openSettings() : requestPermission}
      />
    );
  }
  return null;
}
