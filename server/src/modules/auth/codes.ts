import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import type { SignInResult } from '@balam/contract/auth';
import { SIGN_IN_CODE_LENGTH } from '@balam/contract/limits';
import type { Language } from '@balam/contract/primitives';
import { addMinutes, addSeconds } from 'date-fns';
import type { ServerContext } from '../../infrastructure/context.ts';
import {
  runTransaction,
  type DatabaseTransaction,
} from '../../infrastructure/database/transaction.ts';
import { isSmsTimeout } from '../../infrastructure/gateways/smsGateway.ts';
import { ApiError, createRetryError } from '../../infrastructure/http/errors.ts';
import { releaseQuotas, reserveQuotas } from '../../infrastructure/quotas/quotas.ts';
import { buildParent, findOrCreateParent } from '../profile/parents.ts';
import { lockSignInState, updateSignInState, type SignInState } from './codeQueries.ts';
import { buildNetworkQuota, listSmsQuotas } from './codeQuotas.ts';
import {
  CODE_EXPIRED,
  PHONE_LOCKED,
  RESEND_TOO_SOON,
  SMS_UNAVAILABLE,
  WRONG_CODE,
} from './errors.ts';
import { createSession } from './sessions.ts';

export const RESEND_INTERVAL_SECONDS = 60;
const CODE_LIFETIME_MINUTES = 5;
const MAX_WRONG_ATTEMPT_COUNT = 5;
const LOCK_DURATION_MINUTES = 15;

interface PhoneRequest {
  phone: string;
  language: Language;
}

/** Each text fits the 70 characters of one UCS-2 message. */
function buildSmsText(code: string, language: Language): string {
  return {
    ru: `Балам: код для входа ${code}. Никому его не сообщайте`,
    tt: `Балам: керү коды ${code}. Аны беркемгә дә әйтмәгез`,
    en: `Balam: your sign-in code is ${code}. Do not share it`,
  }[language];
}

function hashCode({ settings }: ServerContext, phone: string, code: string): Buffer {
  return createHmac('sha256', settings.authCodeSecret).update(`${phone}:${code}`).digest();
}

function assertUnlocked({ lockedUntil }: SignInState, now: Date): void {
  if (lockedUntil && lockedUntil > now) throw createRetryError(PHONE_LOCKED, lockedUntil, now);
}

function assertResendAllowed({ sentAt, codeHash }: SignInState, now: Date): void {
  const resendAt = sentAt && addSeconds(sentAt, RESEND_INTERVAL_SECONDS);
  if (resendAt && resendAt > now) {
    throw createRetryError(RESEND_TOO_SOON, resendAt, now, { isCodeUsed: codeHash === null });
  }
}

export async function sendSignInCode(
  context: ServerContext,
  { phone, language, clientNetwork }: PhoneRequest & { clientNetwork: string },
): Promise<void> {
  const now = context.clock.getNow();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const smsQuotas = listSmsQuotas(phone, clientNetwork);

  const previousState = await runTransaction(context.database, async (transaction) => {
    const state = await lockSignInState(transaction, phone);
    assertUnlocked(state, now);
    assertResendAllowed(state, now);
    await reserveQuotas(transaction, [...smsQuotas, buildNetworkQuota(clientNetwork)], now);
    await updateSignInState(transaction, phone, {
      codeHash: hashCode(context, phone, code),
      sentAt: now,
    });
    return state;
  });

  try {
    await context.smsGateway.sendSms(phone, buildSmsText(code, language), CODE_LIFETIME_MINUTES);
  } catch (cause) {
    if (isSmsTimeout(cause)) {
      context.logger.warn('SMS request timed out and counts as sent');
      return;
    }
    // A failed SMS starts no resend timer, keeps the previous code and uses no daily quota.
    await runTransaction(context.database, async (transaction) => {
      const { codeHash, sentAt } = previousState;
      await updateSignInState(transaction, phone, { codeHash, sentAt });
      await releaseQuotas(transaction, smsQuotas, now);
    });
    throw new ApiError(SMS_UNAVAILABLE, { cause });
  }
}

async function recordWrongAttempt(
  transaction: DatabaseTransaction,
  phone: string,
  wrongAttemptCount: number,
  now: Date,
): Promise<ApiError> {
  if (wrongAttemptCount < MAX_WRONG_ATTEMPT_COUNT) {
    await updateSignInState(transaction, phone, { wrongAttemptCount });
    return new ApiError(WRONG_CODE, {
      remainingAttempts: MAX_WRONG_ATTEMPT_COUNT - wrongAttemptCount,
    });
  }
  const lockedUntil = addMinutes(now, LOCK_DURATION_MINUTES);
  await updateSignInState(transaction, phone, {
    codeHash: null,
    wrongAttemptCount: 0,
    lockedUntil,
  });
  return createRetryError(PHONE_LOCKED, lockedUntil, now);
}

export async function verifySignInCode(
  context: ServerContext,
  { phone, language, code }: PhoneRequest & { code: string },
): Promise<SignInResult> {
  const now = context.clock.getNow();
  const result = await runTransaction(context.database, async (transaction) => {
    const state = await lockSignInState(transaction, phone);
    assertUnlocked(state, now);
    if (
      !state.codeHash ||
      !state.sentAt ||
      addMinutes(state.sentAt, CODE_LIFETIME_MINUTES) <= now
    ) {
      throw new ApiError(CODE_EXPIRED);
    }
    if (!timingSafeEqual(state.codeHash, hashCode(context, phone, code))) {
      // Returned rather than thrown, so that the attempt count commits.
      return recordWrongAttempt(transaction, phone, state.wrongAttemptCount + 1, now);
    }

    await updateSignInState(transaction, phone, { codeHash: null, wrongAttemptCount: 0 });
    const parent = await findOrCreateParent(transaction, { phone, language, createdAt: now });
    return { ...(await createSession(transaction, parent.id, now)), parent: buildParent(parent) };
  });

  if (result instanceof ApiError) throw result;
  return result;
}
