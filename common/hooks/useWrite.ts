import { useEffect, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { getRequestError } from '@/common/services/requestError';
import { useErrorFormatter } from './useErrorFormatter';
import { useToasts } from './useToasts';

interface WriteOptions {
  /** What the parent has entered, compared shallowly. An error clears when it changes. */
  input?: unknown;
  /** Whether the loaded data shows `input` as saved, which clears the error of a lost response. */
  isApplied?: boolean;
  /** A form shows `error` itself. Otherwise, and once the form is gone, it appears as a toast. */
  isErrorInline?: boolean;
}

export interface Write {
  /** Runs `write`, whose rejection becomes `error`, unless one is running. Never rejects. */
  sendWrite: (write: () => Promise<unknown> | void, successText?: string) => Promise<void>;
  isSending: boolean;
  error: unknown;
}

/** Tracks a write for the control that starts it. The mutation's `invalidatesTags` reload its data. */
export function useWrite({ input, isApplied, isErrorInline }: WriteOptions = {}): Write {
  const { t } = useTranslation();
  const formatError = useErrorFormatter();
  const { showToast, hideToast } = useToasts();
  const toastId = useId();
  const [isSending, setIsSending] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown; input: unknown }>();
  // A second tap can arrive before the render that disables the control.
  const isSendingRef = useRef(false);
  const isMountedRef = useRef(false);

  if (failure && (isApplied || !shallowEqual(failure.input, input))) setFailure(undefined);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (!failure) hideToast(toastId);
  }, [failure, isSending, hideToast, toastId]);

  async function sendWrite(
    write: () => Promise<unknown> | void,
    successText?: string,
  ): Promise<void> {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    setIsSending(true);
    setFailure(undefined);
    try {
      await write();
      if (successText) {
        showToast({ id: successText, icon: 'checkmark', tone: 'success', text: successText });
      }
    } catch (error) {
      setFailure({ error, input });
      if (!isErrorInline || !isMountedRef.current) {
        showToast({
          id: toastId,
          icon: 'alert',
          tone: 'error',
          text: getRequestError(error)?.isOutcomeUnknown
            ? t('errors.unknownOutcome')
            : formatError(error),
        });
      }
    } finally {
      isSendingRef.current = false;
      setIsSending(false);
    }
  }

  return { sendWrite, isSending, error: failure?.error };
}
