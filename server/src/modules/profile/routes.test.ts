import { expect } from 'vitest';
import { it } from '../../../../tests/support/server/fixtures.ts';
import { OTHER_PHONE, PHONE } from '../../../../tests/support/server/testServer.ts';

it('saves the language and the biometric flag', async ({ parent }) => {
  await parent.patch('/me', { language: 'tt', biometricEnabled: true });

  expect(await parent.getBody('/me')).toMatchObject({ language: 'tt', biometricEnabled: true });
});

it('does not change the phone', async ({ parent }) => {
  expect((await parent.patch('/me', { phone: OTHER_PHONE })).body.phone).toBe(PHONE);
});
