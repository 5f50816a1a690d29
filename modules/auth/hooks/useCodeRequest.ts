import { getRequestError } from '@/common/services/requestError';
import { useRequestCodeMutation } from '../services/authApi';
import { getDeadline } from '../utils/countdown';

interface CodeRequest {
  /** Resolves, once `phone` has a code to enter, with the epoch time from which it can get another. */
  requestCode: (phone: string) => Promise<number>;
  isRequesting: boolean;
}

export function useCodeRequest(): CodeRequest {
  const [sendRequest, { isLoading: isRequesting }] = useRequestCodeMutation();

  async function requestCode(phone: string): Promise<number> {
    try {
      const { resendAfterSeconds } = await sendRequest(phone).unwrap();
      return getDeadline(resendAfterSeconds);
    } catch (error) {
      const { code, isCodeUsed, retryAt } = getRequestError(error) ?? {};
      // An unused code that was sent a moment ago is still valid.
      if (code === 'RESEND_TOO_SOON' && !isCodeUsed && retryAt) return retryAt;
      throw error;
    }
  }

  return { requestCode, isRequesting };
}
