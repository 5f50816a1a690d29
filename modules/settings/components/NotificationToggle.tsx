import type { Child, ToggleName } from '@balam/contract/children';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/common/components/SwitchRow';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { useWrite } from '@/common/hooks/useWrite';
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
  const [updateChildSettings] = useUpdateChildSettingsMutation();
  const { sendWrite, isSending } = useWrite({ input: child.notify[toggle] });

  return (
    <SwitchRow
      title={t(`toggles.${toggle}`)}
      isOn={child.notify[toggle]}
      isDisabled={isOffline}
      isBusy={isSending}
      onChange={(isOn) =>
        sendWrite(() =>
          updateChildSettings({ childId: child.id, notify: { [toggle]: isOn } }).unwrap(),
        )
      }
    />
  );
}
