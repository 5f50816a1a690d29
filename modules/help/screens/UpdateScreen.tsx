import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/Button';
import { FormScreen } from '@/common/components/FormScreen';
import { StateMessage } from '@/common/components/StateMessage';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import { useLinkOpener } from '@/common/hooks/useLinkOpener';
import { setIsAppOutdated } from '@/common/services/connectionSlice';

/** Replaces every screen once the server refuses this version. The session and the cache stay. */
export function UpdateScreen(): ReactNode {
  const { t } = useTranslation('help');
  const dispatch = useAppDispatch();
  const { appVersion, storeUrl } = useDeviceServices().buildInfo;
  const openLink = useLinkOpener();

  return (
    <FormScreen
      footer={
        <>
          {storeUrl ? (
            <Button label={t('update.submit')} onPress={() => openLink(storeUrl)} />
          ) : null}
          <Button
            variant="text"
            label={t('update.checkAgain')}
            onPress={() => dispatch(setIsAppOutdated(false))}
          />
        </>
      }
    >
      <StateMessage
        icon="cloud-download-outline"
        title={t('update.title')}
        description={t('update.description', { version: appVersion })}
      />
    </FormScreen>
  );
}
