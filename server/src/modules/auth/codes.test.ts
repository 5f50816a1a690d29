import { countBy } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { it, runConcurrently } from '../../../../tests/support/server/fixtures.ts';
import { PHONE } from '../../../../tests/support/server/testServer.ts';

function postCodeRequest(server, phone = PHONE) {
  return server.anonymous.post('/auth/code', { phone });
}

function verifyCode(server, code) {
  return server.anonymous.post('/auth/verify', { phone: PHONE, code });
}

function verifyWrongCodes(server, correctCode, attemptCount) {
  return runConcurrently(attemptCount, () =>
    verifyCode(server, correctCode === '000000' ? '111111' : '000000'),
  );
}

describe('POST /auth/code', () => {
  it('sends the SMS to the normalised phone', async ({ server }) => {
    const response = await postCodeRequest(server, '8 (912) 345-67-89');

    expect(response.body).toEqual({ resendAfterSeconds: 60 });
    expect(server.smsGateway.sendSms).toHaveBeenCalledWith(
      PHONE,
      expect.stringMatching(/^\D+\d{6}\D+$/),
    );
  });

  it('refuses a landline', async ({ server }) => {
    expect(await postCodeRequest(server, '+7 843 292-00-00')).toMatchObject({
      status: 422,
      body: { code: 'INVALID_PHONE' },
    });
  });

  it('refuses a resend within 60 s', async ({ server }) => {
    await server.requestCode();
    server.clock.advanceBy({ seconds: 45 });

    expect(await postCodeRequest(server)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '15' },
      body: { code: 'RESEND_TOO_SOON' },
    });
  });

  it('sends one SMS for parallel requests', async ({ server }) => {
    await runConcurrently(8, () => postCodeRequest(server));

    expect(server.smsGateway.sendSms).toHaveBeenCalledOnce();
  });

  it('starts no resend timer after a failed SMS', async ({ server }) => {
    server.smsGateway.sendSms.mockRejectedValueOnce(new Error('Kannel is down'));

    expect(await postCodeRequest(server)).toMatchObject({
      status: 503,
      body: { code: 'SMS_UNAVAILABLE' },
    });
    expect(await postCodeRequest(server)).toMatchObject({ status: 200 });
  });

  it('refuses the eleventh code for a phone in a day', async ({ server }) => {
    for (let codeCount = 0; codeCount < 10; codeCount++) {
      await server.requestCode();
      server.clock.advanceBy({ hours: 1 });
    }

    expect(await postCodeRequest(server)).toMatchObject({
      headers: { 'retry-after': String(14 * 3600) },
      body: { code: 'RATE_LIMITED' },
    });
  });

  it('sends at most 30 codes a minute for a client address', async ({ server }) => {
    const responses = await runConcurrently(35, (index) =>
      postCodeRequest(server, `+791200000${10 + index}`),
    );

    expect(countBy(responses, (response) => response.status)).toEqual({ 200: 30, 429: 5 });
  });
});

describe('POST /auth/verify', () => {
  it('returns tokens and the parent for the correct code', async ({ server }) => {
    const response = await verifyCode(server, await server.requestCode());

    expect(response.body).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      parent: { id: expect.any(String), phone: PHONE, language: 'ru', biometricEnabled: false },
    });
  });

  it('returns the same parent on a later sign-in', async ({ server, parent }) => {
    server.clock.advanceBy({ minutes: 1 });

    expect((await server.signInParent()).parent.id).toBe(parent.parent.id);
  });

  it('accepts a code only once', async ({ server }) => {
    const code = await server.requestCode();
    await verifyCode(server, code);

    expect((await verifyCode(server, code)).body.code).toBe('CODE_EXPIRED');
  });

  it('expires a code after 5 minutes', async ({ server }) => {
    const code = await server.requestCode();
    server.clock.advanceBy({ minutes: 5 });

    expect((await verifyCode(server, code)).body.code).toBe('CODE_EXPIRED');
  });

  it('answers CODE_EXPIRED to parallel attempts when no code was sent', async ({ server }) => {
    const responses = await runConcurrently(20, () => verifyCode(server, '123456'));

    expect(countBy(responses, (response) => response.body.code)).toEqual({ CODE_EXPIRED: 20 });
  });

  it('reports the remaining attempts after a wrong code', async ({ server }) => {
    const [response] = await verifyWrongCodes(server, await server.requestCode(), 1);

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'WRONG_CODE', remainingAttempts: 4 },
    });
  });

  it('locks the phone at the fifth of any number of parallel wrong attempts', async ({
    server,
  }) => {
    const responses = await verifyWrongCodes(server, await server.requestCode(), 12);

    expect(countBy(responses, (response) => response.body.code)).toEqual({
      WRONG_CODE: 4,
      PHONE_LOCKED: 8,
    });
  });

  it('keeps the attempt count after a resend', async ({ server }) => {
    await verifyWrongCodes(server, await server.requestCode(), 4);
    server.clock.advanceBy({ minutes: 1 });

    const [response] = await verifyWrongCodes(server, await server.requestCode(), 1);

    expect(response).toMatchObject({
      headers: { 'retry-after': '900' },
      body: { code: 'PHONE_LOCKED' },
    });
  });

  it('refuses the correct code while the phone is locked', async ({ server }) => {
    const code = await server.requestCode();
    await verifyWrongCodes(server, code, 5);

    expect((await verifyCode(server, code)).body.code).toBe('PHONE_LOCKED');
  });

  it('gives a lock precedence over the resend timer', async ({ server }) => {
    await verifyWrongCodes(server, await server.requestCode(), 5);

    expect((await postCodeRequest(server)).body.code).toBe('PHONE_LOCKED');
  });

  it('unlocks the phone after 15 minutes', async ({ server }) => {
    await verifyWrongCodes(server, await server.requestCode(), 5);
    server.clock.advanceBy({ minutes: 15 });

    expect((await verifyCode(server, await server.requestCode())).status).toBe(200);
  });
});
