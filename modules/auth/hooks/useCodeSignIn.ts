import { useState } from 'react';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import { useClockValue } from '@/common/hooks/useClockValue';
import { getRequestError } from '@/common/services/requestError';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../services/authApi';
import { startSession } from '../services/sessionLifecycle';
import { formatCountdown, getDeadline } from '../utils/countdown';

/** After `failed` the server has not judged the code, so the same one can be sent again. */
type CodeOutcome = 'accepted' | 'refused' | 'failed';

const REFUSAL_CODES: unknown[] = ['WRONG_CODE', 'CODE_EXPIRED', 'PHONE_LOCKED'];

interface CodeSignIn {
  submitCode: (code: string) => Promise<CodeOutcome>;
  resendCode: () => Promise<void>;
  isResending: boolean;
  error: unknown;
  /** Each countdown is `m:ss`, or empty when it is not running. */
  resendCountdown: string;
  lockCountdown: string;
}

export function useCodeSignIn(phone: string, initialResendAt: number): CodeSignIn {
  const dispatch = useAppDispatch();
  const [verifyCode] = useVerifyCodeMutation();
  const [requestCode, { isLoading: isResending }] = useRequestCodeMutation();
  const [error, setError] = useState<unknown>();
  const [resendAt, setResendAt] = useState(initialResendAt);
  const [lockedUntil, setLockedUntil] = useState(0);
  const resendCountdown = useClockValue((now) => formatCountdown(resendAt, now));
  const lockCountdown = useClockValue((now) => formatCountdown(lockedUntil, now));

  function handleFailure(failure: unknown): void {
    const requestError = getRequestError(failure);
    if (requestError?.code === 'PHONE_LOCKED') {
      setLockedUntil(getDeadline(requestError.retryAfterSeconds));
    } else setError(failure);
  }

  async function submitCode(code: string): Promise<CodeOutcome> {
    setError(undefined);
    try {
      await dispatch(startSession(await verifyCode({ phone, code }).unwrap()));
      return 'accepted';
    } catch (failure) {
      handleFailure(failure);
      return REFUSAL_CODES.includes(getRequestError(failure)?.code) ? 'refused' : 'failed';
    }
  }

  async function resendCode(): Promise<void> {
    setError(undefined);
    const result = await requestCode(phone);
    if (result.data) setResendAt(getDeadline(result.data.resendAfterSeconds));
    else handleFailure(result.error);
  }

  return { submitCode, resendCode, isResending, error, resendCountdown, lockCountdown };
}
