import { subDays } from 'date-fns';
import { DAILY, type Job } from '../../infrastructure/jobs/scheduler.ts';
import { deleteExpiredQuotas } from '../../infrastructure/quotas/quotas.ts';
import { deleteSignInStatesBefore } from './codeQueries.ts';
import { deleteExpiredRefreshTokens, deleteSessionsRefreshedBefore } from './sessionQueries.ts';
import { REFRESH_TOKEN_LIFETIME_DAYS } from './sessions.ts';

export const credentialCleanupJob: Job = {
  name: 'delete-expired-credentials',
  cronPattern: DAILY,
  async run({ database, clock }) {
    const now = clock.getNow();
    // A day outlasts a code and any lock that its wrong attempts caused.
    await deleteSignInStatesBefore(database, subDays(now, 1));
    await deleteSessionsRefreshedBefore(database, subDays(now, REFRESH_TOKEN_LIFETIME_DAYS));
    await deleteExpiredRefreshTokens(database, now);
    await deleteExpiredQuotas(database, now);
  },
};
