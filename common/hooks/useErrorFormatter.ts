import { useTranslation } from 'react-i18next';
import { getRequestError } from '@/common/services/requestError';

/** The statuses whose message the server writes for parents. */
const USER_MESSAGE_STATUSES = [404, 409, 422, 429, 503];

export function useErrorFormatter(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    const requestError = getRequestError(error);
    if (requestError?.code === 'UNREACHABLE') return t('errors.unreachable');
    return requestError && USER_MESSAGE_STATUSES.includes(requestError.status)
      ? requestError.message
      : t('errors.unexpected');
  };
}
