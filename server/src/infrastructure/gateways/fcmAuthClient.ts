import { JWT } from 'google-auth-library';
import { PUSH_TIMEOUT_MS } from './pushSender.ts';

/** Creates the client that exchanges a service account's key for FCM access tokens. */
export function createFcmAuthClient(
  serviceAccount: { email: string; key: string },
  timeoutMs = PUSH_TIMEOUT_MS,
): JWT {
  return new JWT({
    ...serviceAccount,
    scopes: ['https://www.googleapis.com/auth/firebase.messaging'],
    // Every push waits for one shared token request, which has no timeout by default.
    transporterOptions: { timeout: timeoutMs },
  });
}
