import { countBy } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { it, runConcurrently } from '../../../../tests/support/server/fixtures.ts';
import { startLoopbackServer } from '../../../../tests/support/server/loopbackServer.ts';
import { PHONE } from '../../../../tests/support/server/testServer.ts';
import { createKannelGateway } from '../../infrastructure/gateways/smsGateway.ts';

function postCodeRequest(server, phone = PHONE) {
  return server.anonymous.post('/auth/code', { phone }, { 'accept-language': 'en' });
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
  it('sends an SMS that is valid for 5 minutes to the normalised phone', async ({ server }) => {
    const response = await postCodeRequest(server, '8 (912) 345-67-89');

    expect(response.body).toEqual({ resendAfterSeconds: 60 });
    expect(server.smsGateway.sendSms).toHaveBeenCalledWith(
      PHONE,
      expect.stringMatching(/^\D+\d{6}\D+$/),
      5,
    );
  });

  it('refuses a landline', async ({ server }) => {
    expect(await postCodeRequest(server, '+7 843 292-00-00')).toMatchObject({
      status: 422,
      body: { code: 'INVALID_PHONE' },
    });
  });

  it.for(['+881612345678', '+870773111632', '+8823421234'])(
    'refuses the non-geographic number %s',
    async (phone, { server }) => {
      expect((await postCodeRequest(server, phone)).body).toEqual({
        code: 'INVALID_PHONE',
        message: expect.stringContaining('satellite'),
      });
    },
  );

  it('refuses a resend within 60 s', async ({ server }) => {
    await server.requestCode();
    server.clock.advanceBy({ seconds: 45 });

    expect(await postCodeRequest(server)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '15' },
      body: { code: 'RESEND_TOO_SOON', isCodeUsed: false },
    });
  });

  it('states the wait within 60 s of a code that was used', async ({ server }) => {
    await server.signInParent();
    server.clock.advanceBy({ seconds: 20 });

    expect((await postCodeRequest(server)).body).toEqual({
      code: 'RESEND_TOO_SOON',
      message: 'You can ask for one code a minute. Try again in 40 s',
      retryAfterSeconds: 40,
      isCodeUsed: true,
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

  it('sends one SMS, whose code works, when Kannel answers too late and the parent retries', async ({
    server,
  }) => {
    const kannel = await startLoopbackServer(null);
    server.smsGateway.sendSms.mockImplementation(createKannelGateway(kannel.url, 500).sendSms);

    const responses = [await postCodeRequest(server), await postCodeRequest(server)];

    expect(responses).toMatchObject([{ status: 200 }, { body: { code: 'RESEND_TOO_SOON' } }]);
    expect(kannel.requests).toHaveLength(1);
    const text = new URL(kannel.requests[0].url, kannel.url).searchParams.get('text');
    expect((await verifyCode(server, /\d{6}/.exec(text)[0])).status).toBe(200);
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

  it('states the time that is left of a lock', async ({ server }) => {
    await verifyWrongCodes(server, await server.requestCode(), 5);
    server.clock.advanceBy({ minutes: 11 });

    expect((await postCodeRequest(server)).body.message).toBe(
      'Too many wrong codes. Try again in 4 min',
    );
  });

  it('unlocks the phone after 15 minutes', async ({ server }) => {
    await verifyWrongCodes(server, await server.requestCode(), 5);
    server.clock.advanceBy({ minutes: 15 });

    expect((await verifyCode(server, await server.requestCode())).status).toBe(200);
  });
});
