import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/Button';
import { FormScreen } from '@/common/components/FormScreen';
import { StateMessage } from '@/common/components/StateMessage';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { clearCachedResponses } from '@/common/services/cacheSync';

/** The fallback of the root error boundary. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation(['help', 'common']);
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();

  // A cached response that cannot be rendered would fail again before its refetch starts. Offline,
  // the cache is the only data, so it stays.
  function retryRender(): void {
    if (!isOffline) dispatch(clearCachedResponses()).catch(console.warn);
    resetErrorBoundary();
  }

  return (
    <FormScreen footer={<Button label={t('common:retry')} onPress={retryRender} />}>
      <StateMessage
        icon="alert-circle-outline"
        tone="error"
        title={t('crash.title')}
        description={t('crash.description')}
      />
    </FormScreen>
  );
}
