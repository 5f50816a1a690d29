import { useTranslation } from 'react-i18next';
import { getRequestError } from '@/common/services/requestError';
import { useIsOffline } from './useIsOffline';

/** The statuses whose message the server writes for parents. */
const USER_MESSAGE_STATUSES = [404, 409, 422, 429, 503];

export function useErrorFormatter(): (error: unknown) => string {
  const { t } = useTranslation(['common', 'auth']);
  const isOffline = useIsOffline();
  return (error) => {
    const requestError = getRequestError(error);
    // Once online, the data has been reloaded, and `useWrite` clears the error of a saved write.
    if (requestError?.isOutcomeUnknown) {
      return isOffline ? t('errors.unknownOutcome') : t('errors.notApplied');
    }
    if (requestError?.code === 'UNREACHABLE') return t('errors.unreachable');
    if (!requestError || !USER_MESSAGE_STATUSES.includes(requestError.status)) {
      return t('errors.unexpected');
    }
    const { message, remainingAttempts } = requestError;
    return remainingAttempts
      ? `${message}. ${t('auth:limits.remainingAttempts', { count: remainingAttempts })}`
      : message;
  };
}
