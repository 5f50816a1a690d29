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
  const [promptCount, setPromptCount] = useState(1);
  const [failureCount, setFailureCount] = useState(0);

  function switchToPhoneCode(): void {
    dispatch(updateSessionState({ status: 'signedOut' }));
  }

  function handleResult(result: BiometricResult): void {
    if (result === 'success') dispatch(updateSessionState({ status: 'active' }));
    else if (result === 'unavailable' || promptCount >= MAX_FAILED_PROMPT_COUNT)
      switchToPhoneCode();
    else setFailureCount(promptCount);
  }

  const attemptUnlock = useEffectEvent(() => showPrompt().then(handleResult));
  useEffect(() => {
    void attemptUnlock();
  }, [promptCount]);

  return (
    <FormScreen
      footer={
        <>
          <Button
            label={t('unlock.submit')}
            isDisabled={failureCount < promptCount}
            onPress={() => setPromptCount(failureCount + 1)}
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
