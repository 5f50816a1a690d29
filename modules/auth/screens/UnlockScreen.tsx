import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/Button';
import { FormScreen } from '@/common/components/FormScreen';
import { StateMessage } from '@/common/components/StateMessage';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import type { BiometricResult } from '@/common/services/deviceServices';
import { useBiometricPrompt } from '../hooks/useBiometricPrompt';
import { updateSessionState } from '../services/sessionSlice';

/** Counts prompts, because the system does not report the single mismatches within one. */
const MAX_FAILED_PROMPT_COUNT = 3;

export function UnlockScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const showPrompt = useBiometricPrompt();
  const [isPromptOpen, setIsPromptOpen] = useState(true);
  const [failureCount, setFailureCount] = useState(0);

  function switchToPhoneCode(): void {
    dispatch(updateSessionState({ status: 'unlockingByCode' }));
  }

  function handleResult(result: BiometricResult): void {
    if (result === 'success') {
      dispatch(updateSessionState({ status: 'active' }));
    } else if (result === 'unavailable' || failureCount + 1 === MAX_FAILED_PROMPT_COUNT) {
      switchToPhoneCode();
    } else {
      setFailureCount(failureCount + 1);
      setIsPromptOpen(false);
    }
  }

  const attemptUnlock = useEffectEvent(() => showPrompt().then(handleResult));
  useEffect(() => {
    if (isPromptOpen) void attemptUnlock();
  }, [isPromptOpen]);

  return (
    <FormScreen
      footer={
        <>
          <Button
            label={t('unlock.submit')}
            isDisabled={isPromptOpen}
            onPress={() => setIsPromptOpen(true)}
          />
          <Button variant="text" label={t('unlock.useCode')} onPress={switchToPhoneCode} />
        </>
      }
    >
      <StateMessage
        icon="lock-closed"
        title={t('unlock.title')}
        description={failureCount > 0 ? t('biometrics.failed') : t('unlock.description')}
      />
    </FormScreen>
  );
}
