import { countBy } from 'es-toolkit';
import { expect } from 'vitest';
import { CHILD, NOW, OTHER_CHILD, TODAY } from '../../../../tests/support/records.ts';
import { it, runConcurrently } from '../../../../tests/support/server/fixtures.ts';
import { OTHER_PHONE, PHONE } from '../../../../tests/support/server/testServer.ts';
import { ApiError, OPERATOR_UNAVAILABLE } from '../../infrastructure/http/errors.ts';

const WRONG_CREDENTIALS = { cardNumber: CHILD.cardNumber, birthDate: '2015-01-01' };

/** Sends `attemptCount` parallel requests for CHILD's card, each with another wrong date in `year`. */
function postWrongDates(parent, attemptCount, year = 2014) {
  return runConcurrently(attemptCount, (index) =>
    parent.post('/children', { ...CHILD, birthDate: `${year}-01-0${index + 1}` }),
  );
}

it('links a child by a card number typed with spaces and hyphens', async ({ server }) => {
  const parent = await server.signInParent();

  const response = await parent.post('/children', {
    cardNumber: '9643 0000-1234 5678',
    birthDate: '2015-03-04',
  });

  expect(response.status).toBe(201);
  expect(response.body).toEqual({
    linkedByAnotherParent: false,
    child: {
      id: CHILD.id,
      firstName: 'Алия',
      lastName: 'Сафина',
      birthDate: '2015-03-04',
      schoolName: 'Гимназия № 7',
      schoolUtcOffsetMinutes: 180,
      className: '5Б',
      cardLastDigits: '5678',
      balances: { wallet: 50_000, transport: 42_000 },
      lowBalanceThreshold: 20_000,
      notify: {
        entryExit: true,
        missedEntry: true,
        spending: true,
        lowBalance: true,
        library: true,
      },
      today: expect.objectContaining({ date: TODAY, status: 'noLessons' }),
      syncedThrough: null,
      leftAt: null,
      otherParents: [],
    },
  });
});

it('lists no children for a new parent', async ({ server }) => {
  const parent = await server.signInParent();

  expect(await parent.getBody('/children')).toEqual({ items: [] });
});

it('gives a wrong number and a wrong date the same answer', async ({ parent, otherParent }) => {
  const wrongDate = await parent.post('/children', WRONG_CREDENTIALS);
  const wrongNumber = await otherParent.post('/children', { ...CHILD, cardNumber: '11112222' });

  expect(wrongDate).toMatchObject({ status: 404, body: { code: 'CARD_NOT_FOUND' } });
  expect(wrongNumber.body).toEqual(wrongDate.body);
});

it('links once for parallel requests', async ({ parent }) => {
  const responses = await runConcurrently(4, () => parent.post('/children', OTHER_CHILD));

  expect(countBy(responses, (response) => response.status)).toEqual({ 201: 1, 409: 3 });
});

it("links another parent's child and masks that parent's phone", async ({ server }) => {
  await server.signInParent(PHONE, [CHILD]);
  const secondParent = await server.signInParent(OTHER_PHONE);

  const { body } = await secondParent.post('/children', CHILD);

  expect(body).toMatchObject({
    linkedByAnotherParent: true,
    child: { otherParents: [{ maskedPhone: '••• 6789', linkedAt: NOW }] },
  });
});

it('notifies the parents who were linked before', async ({ server, parent }) => {
  const newParent = await server.signInParent(OTHER_PHONE, [CHILD]);

  expect(await parent.listNotificationTexts('parentLinked')).toEqual([
    'Алия: another adult added the card at 15:00. Phone ••• 0022',
  ]);
  expect(await newParent.listNotificationTexts('parentLinked')).toEqual([]);
});

it('returns 503 for a verified child that the feed has not sent', async ({ server, parent }) => {
  server.operatorGateway.verifyCard.mockResolvedValue('child-9');

  expect(await parent.post('/children', OTHER_CHILD)).toMatchObject({
    status: 503,
    body: { code: 'OPERATOR_UNAVAILABLE' },
  });
});

it('allows a phone 5 failures, also in parallel', async ({ parent }) => {
  const responses = await postWrongDates(parent, 9);

  expect(countBy(responses, (response) => response.status)).toEqual({ 404: 5, 429: 4 });
});

it('refuses even correct credentials after 10 failures on a card', async ({ server }) => {
  await postWrongDates(await server.signInParent(PHONE), 5, 2013);
  await postWrongDates(await server.signInParent(OTHER_PHONE), 5, 2014);
  const parent = await server.signInParent('+79170000003');

  expect((await parent.post('/children', CHILD)).body.code).toBe('RATE_LIMITED');
});

it('counts the same wrong card and date as one failure, also in parallel', async ({ parent }) => {
  const responses = await runConcurrently(12, () => parent.post('/children', WRONG_CREDENTIALS));

  expect(countBy(responses, ({ body }) => body.remainingAttempts)).toEqual({ 4: 12 });
});

it('links a card after one mistyped digit was sent five times', async ({ parent }) => {
  const cardNumber = OTHER_CHILD.cardNumber.replace(/^9/, '8');
  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    await parent.post('/children', { ...OTHER_CHILD, cardNumber });
  }

  expect((await parent.post('/children', OTHER_CHILD)).status).toBe(201);
});

it('states the wait with the last allowed failure', async ({ server, parent }) => {
  await postWrongDates(parent, 4);
  server.clock.advanceBy({ minutes: 10 });

  expect((await parent.post('/children', WRONG_CREDENTIALS)).body).toEqual({
    code: 'CARD_NOT_FOUND',
    message: 'Card not found. Check the number and the birth date. Try again in 23 h 50 min',
    remainingAttempts: 0,
    retryAfterSeconds: 86_400 - 600,
  });
});

it("reports the card's remaining attempts when they are fewer than the phone's", async ({
  server,
  parent,
  otherParent,
}) => {
  await postWrongDates(parent, 4, 2013);
  await postWrongDates(otherParent, 4, 2014);
  const thirdParent = await server.signInParent('+79170000003');

  expect((await thirdParent.post('/children', WRONG_CREDENTIALS)).body.remainingAttempts).toBe(1);
});

it('links at the limit with counted credentials that the operator now knows', async ({
  server,
  parent,
}) => {
  server.operatorGateway.verifyCard.mockResolvedValueOnce(null);
  await parent.post('/children', OTHER_CHILD);
  await postWrongDates(parent, 4);

  expect((await parent.post('/children', OTHER_CHILD)).status).toBe(201);
});

it('expires failures after 24 hours', async ({ server, parent }) => {
  await postWrongDates(parent, 5);
  server.clock.advanceBy({ hours: 24 });
  const newSession = await server.signInParent();

  expect((await newSession.post('/children', OTHER_CHILD)).status).toBe(201);
});

it('does not count an operator outage as a failure', async ({ server, parent }) => {
  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    server.operatorGateway.verifyCard.mockRejectedValueOnce(new ApiError(OPERATOR_UNAVAILABLE));
    await parent.post('/children', OTHER_CHILD);
  }

  expect((await parent.post('/children', OTHER_CHILD)).status).toBe(201);
});

it.for([
  ['flagged for deletion', []],
  ['deleted', ['delete-flagged-accounts']],
])(
  'refuses an account that is %s while the operator verifies the card',
  async ([, jobNames], { server }) => {
    const parent = await server.signInParent();
    server.operatorGateway.verifyCard.mockImplementation(async () => {
      await parent.delete('/me');
      await Promise.all(jobNames.map(server.runJob));
      return CHILD.id;
    });

    expect((await parent.post('/children', CHILD)).status).toBe(401);
  },
);
