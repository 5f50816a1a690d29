import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import { useWrite } from '@/common/hooks/useWrite';
import { getRequestError } from '@/common/services/requestError';
import { useVerifyCodeMutation } from '../services/authApi';
import { startSession } from '../services/sessionLifecycle';
import { useCodeRequest } from './useCodeRequest';
import { useCountdown } from './useCountdown';

/** After any other error the server has not judged the code, so the same one can be sent again. */
const REFUSAL_CODES: unknown[] = ['WRONG_CODE', 'CODE_EXPIRED', 'PHONE_LOCKED'];

interface CodeSignInOptions {
  phone: string;
  initialResendAt: number;
  /** The typed code can no longer sign in: it was refused, or a new one was sent. */
  onCodeInvalidated: () => void;
}

interface CodeSignIn {
  submitCode: (code: string) => Promise<void>;
  resendCode: () => Promise<void>;
  /** Clears `error`. */
  reportEdit: () => void;
  isSending: boolean;
  isResending: boolean;
  isLocked: boolean;
  error: unknown;
  /** Empty once a new code can be requested. */
  resendCountdown: string;
}

export function useCodeSignIn({
  phone,
  initialResendAt,
  onCodeInvalidated,
}: CodeSignInOptions): CodeSignIn {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const [verifyCode] = useVerifyCodeMutation();
  const { requestCode, isRequesting } = useCodeRequest();
  const [resendAt, setResendAt] = useState(initialResendAt);
  // A refusal empties the field and its error must stay, so the input is the edits, not the text.
  const [editCount, setEditCount] = useState(0);
  const { sendWrite, isSending, error } = useWrite({ input: editCount, isErrorInline: true });
  const requestError = getRequestError(error);
  const limitCountdown = useCountdown(requestError?.retryAt);
  const resendCountdown = useCountdown(resendAt);

  async function signIn(code: string): Promise<void> {
    try {
      await dispatch(startSession(await verifyCode({ phone, code }).unwrap()));
    } catch (failure) {
      if (REFUSAL_CODES.includes(getRequestError(failure)?.code)) onCodeInvalidated();
      throw failure;
    }
  }

  async function requestNewCode(): Promise<void> {
    setResendAt(await requestCode(phone));
    onCodeInvalidated();
  }

  return {
    submitCode: (code) => sendWrite(() => signIn(code)),
    resendCode: () => sendWrite(requestNewCode, t('code.resent')),
    reportEdit: () => setEditCount((count) => count + 1),
    isSending,
    isResending: isRequesting,
    isLocked: requestError?.code === 'PHONE_LOCKED' && limitCountdown !== '',
    error,
    resendCountdown,
  };
}
