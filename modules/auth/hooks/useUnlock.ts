import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import { useIsAppActive } from '@/common/hooks/useIsAppActive';
import { updateSessionState, type SignInReason } from '../services/sessionSlice';
import { useBiometricPrompt } from './useBiometricPrompt';

/** Counts prompts, because the system does not report the single mismatches within one. */
const MAX_FAILED_PROMPT_COUNT = 3;

interface Unlock {
  /** Replaces a prompt that is still pending, since one can stay so without being visible. */
  attemptUnlock: () => Promise<void>;
  switchToPhoneCode: (reason?: SignInReason) => void;
  hasFailed: boolean;
}

/** Shows the biometric prompt once by itself, as soon as the app is in the foreground. */
export function useUnlock(): Unlock {
  const dispatch = useAppDispatch();
  const showPrompt = useBiometricPrompt();
  const isAppActive = useIsAppActive();
  const [failureCount, setFailureCount] = useState(0);
  const promptCountRef = useRef(0);

  function switchToPhoneCode(reason?: SignInReason): void {
    dispatch(updateSessionState({ status: 'unlockingByCode', signInReason: reason ?? null }));
  }

  async function attemptUnlock(): Promise<void> {
    const promptNumber = ++promptCountRef.current;
    const result = await showPrompt();
    const isReplaced = promptNumber !== promptCountRef.current;

    if (result === 'success') {
      dispatch(updateSessionState({ status: 'active' }));
    } else if (result === 'unavailable') {
      switchToPhoneCode('biometricsUnavailable');
    } else if (result === 'failure' && !isReplaced) {
      setFailureCount(failureCount + 1);
      if (failureCount + 1 === MAX_FAILED_PROMPT_COUNT) switchToPhoneCode('biometricsFailed');
    }
  }

  // The app also becomes active whenever a prompt closes, which must not open the next one.
  const showFirstPrompt = useEffectEvent(() => {
    if (promptCountRef.current === 0) void attemptUnlock();
  });
  useEffect(() => {
    if (isAppActive) showFirstPrompt();
  }, [isAppActive]);

  return { attemptUnlock, switchToPhoneCode, hasFailed: failureCount > 0 };
}
