import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/Button';
import { ErrorBanner } from '@/common/components/ErrorBanner';
import { FormScreen } from '@/common/components/FormScreen';
import { StateMessage } from '@/common/components/StateMessage';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import { useIsAppActive } from '@/common/hooks/useIsAppActive';
import { useWrite } from '@/common/hooks/useWrite';
import { retryUntilSuccess } from '@/common/utils/retryUntilSuccess';
import { restoreSession } from '../services/sessionLifecycle';
import { updateSessionState } from '../services/sessionSlice';

/** A keychain error usually passes. For one that does not, a new sign-in overwrites the session. */
export function SessionUnreadableScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const isAppActive = useIsAppActive();
  const { sendWrite, isSending, error } = useWrite({ isErrorInline: true });

  useEffect(() => {
    if (isAppActive) return retryUntilSuccess(() => dispatch(restoreSession()));
  }, [dispatch, isAppActive]);

  return (
    <FormScreen
      isSending={isSending}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('common:retry')}
            isBusy={isSending}
            onPress={() => sendWrite(() => dispatch(restoreSession()))}
          />
          <Button
            variant="text"
            label={t('unlock.useCode')}
            onPress={() => dispatch(updateSessionState({ status: 'signedOut' }))}
          />
        </>
      }
    >
      <StateMessage
        icon="key-outline"
        tone="warning"
        title={t('unreadable.title')}
        description={t('unreadable.description')}
      />
    </FormScreen>
  );
}
