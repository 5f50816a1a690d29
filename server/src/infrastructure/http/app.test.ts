import { expect } from 'vitest';
import { buildPurchaseRecord, CHILD } from '../../../../tests/support/records.ts';
import { CHILD_URL, it } from '../../../../tests/support/server/fixtures.ts';
import { FEED_TOKEN, PHONE } from '../../../../tests/support/server/testServer.ts';

it('reveals nothing in a 500', async ({ server }) => {
  const { app, anonymous } = server.createInstance();
  app.get('/failure', { config: { access: 'public' } }, () =>
    server.database.selectFrom('missingTable').selectAll().execute(),
  );

  const response = await anonymous.get('/failure');

  expect(response).toMatchObject({
    status: 500,
    body: { code: 'INTERNAL_ERROR', message: 'Internal server error' },
  });
});

it('answers an unknown path with NOT_FOUND', async ({ server }) => {
  expect(await server.anonymous.get('/unknown')).toMatchObject({
    status: 404,
    body: { code: 'NOT_FOUND' },
  });
});

it('names the field and the value of an invalid request', async ({ parent }) => {
  const response = await parent.get(`${CHILD_URL}/attendance?month=2025-13`);

  expect(response).toMatchObject({
    status: 400,
    body: {
      code: 'VALIDATION_FAILED',
      message: "month must be a month in YYYY-MM format, received '2025-13'",
    },
  });
});

it.for([
  ['tt-RU,ru;q=0.8', 'Бу бала инде өстәлгән'],
  ['de, ru;q=0.5', 'Этот ребёнок уже добавлен'],
  ['de', 'You have already added this child'],
])(
  "writes a refusal for Accept-Language %s, else in the parent's language",
  async ([header, expected], { parent }) => {
    const response = await parent.post('/children', CHILD, { 'accept-language': header });

    expect(response.body.message).toBe(expected);
  },
);

it('writes a refusal in Russian when no language is known', async ({ server }) => {
  const response = await server.anonymous.post('/auth/code', { phone: '1' });

  expect(response.body.message).toBe('Введите номер мобильного телефона');
});

it('forbids HTTP caching of responses', async ({ parent }) => {
  expect((await parent.get('/children')).headers['cache-control']).toBe('no-store');
});

it('logs no token, phone or card number', async ({ server, parent }) => {
  const unknownCardNumber = '9643000099999999';
  await server.postFeed('transactions', buildPurchaseRecord({ cardNumber: unknownCardNumber }));
  await parent.get(`/children/${CHILD.cardNumber}/summary`);
  await server.database
    .insertInto('cards')
    .values({ cardNumber: CHILD.cardNumber, childId: CHILD.id })
    .execute()
    .catch((error) => server.logger.error({ err: error }, 'Insert failed'));

  const log = server.logLines.join('');

  expect(log).toContain('ER_DUP_ENTRY');
  for (const secret of [
    parent.accessToken,
    parent.refreshToken,
    FEED_TOKEN,
    PHONE.slice(1),
    CHILD.cardNumber,
    unknownCardNumber,
  ]) {
    expect(log).not.toContain(secret);
  }
});
