import { useState } from 'react';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import { saveBiometricChoice } from '../services/sessionLifecycle';
import { useBiometricPrompt } from './useBiometricPrompt';

interface BiometricChoice {
  setBiometricEnabled: (isEnabled: boolean) => Promise<void>;
  hasFailed: boolean;
}

/** The lock is enabled only after a successful prompt, which proves that it can be opened. */
export function useBiometricChoice(): BiometricChoice {
  const dispatch = useAppDispatch();
  const showPrompt = useBiometricPrompt();
  const [hasFailed, setHasFailed] = useState(false);

  async function setBiometricEnabled(isEnabled: boolean): Promise<void> {
    const isConfirmed = !isEnabled || (await showPrompt()) === 'success';
    setHasFailed(!isConfirmed);
    if (isConfirmed) await dispatch(saveBiometricChoice(isEnabled)).catch(() => setHasFailed(true));
  }

  return { setBiometricEnabled, hasFailed };
}
