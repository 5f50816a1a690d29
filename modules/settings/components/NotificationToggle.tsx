import type { Child, ToggleName } from '@balam/contract/children';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/common/components/ErrorBanner';
import { SwitchRow } from '@/common/components/SwitchRow';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { useUpdateChildSettingsMutation } from '@/modules/children/services/childrenApi';

export function NotificationToggle({
  child,
  toggle,
}: {
  child: Child;
  toggle: ToggleName;
}): ReactNode {
  const { t } = useTranslation('settings');
  const isOffline = useIsOffline();
  const [updateChildSettings, { error, isLoading }] = useUpdateChildSettingsMutation();

  return (
    <SwitchRow
      title={t(`toggles.${toggle}`)}
      isOn={child.notify[toggle]}
      isDisabled={isOffline}
      isBusy={isLoading}
      onChange={(isOn) => updateChildSettings({ childId: child.id, notify: { [toggle]: isOn } })}
    >
      <ErrorBanner error={error} />
    </SwitchRow>
  );
}
