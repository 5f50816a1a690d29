import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '@/common/components/Banner';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { usePushPermission } from '../hooks/usePushPermission';
import { selectFailedStep } from '../services/pushStatusSlice';

const FAILURE_TEXT_KEYS = {
  device: Platform.OS === 'android' ? 'failure.android' : 'failure.ios',
  server: 'failure.server',
} as const;

function PushWarning(bannerProps: { text: string; onPress?: () => void }): ReactNode {
  return <Banner icon="notifications-off" tone="warning" {...bannerProps} />;
}

function openSystemSettings(): void {
  void Linking.openSettings();
}

/**
 * Asks for the push permission while it is undetermined, and says why pushes will not arrive. A
 * denial was the parent's own answer, so it is explained only with `explainsDenial`.
 */
export function PushPermissionPrompt({ explainsDenial }: { explainsDenial?: boolean }): ReactNode {
  const { t } = useTranslation('notifications');
  const { permission, requestPermission } = usePushPermission();
  const failedStep = useSelector(selectFailedStep);
  const isOffline = useIsOffline();

  switch (permission) {
    case undefined:
      return null;
    case 'granted':
      return failedStep && !isOffline && <PushWarning text={t(FAILURE_TEXT_KEYS[failedStep])} />;
    case 'muted':
      return (
        <PushWarning
          text={t('permission.muted', { channelName: t('channelName') })}
          onPress={openSystemSettings}
        />
      );
    case 'denied':
      return (
        explainsDenial && <PushWarning text={t('permission.denied')} onPress={openSystemSettings} />
      );
    case 'undetermined':
      // After one denial Android can still ask again, so this state needs the explanation too.
      return explainsDenial ? (
        <PushWarning text={t('permission.denied')} onPress={requestPermission} />
      ) : (
        <Banner
          icon="notifications"
          tone="primary"
          text={t('permission.request')}
          onPress={requestPermission}
        />
      );
  }
}
