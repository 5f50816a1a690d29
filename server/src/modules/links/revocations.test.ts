import { expect } from 'vitest';
import { CHILD, OTHER_CHILD } from '../../../../tests/support/records.ts';
import { it as baseIt } from '../../../../tests/support/server/fixtures.ts';
import { PHONE } from '../../../../tests/support/server/testServer.ts';

const REVOCATION = { childId: CHILD.id, phone: PHONE };
const CHILD_WITH_NEW_CARD = { ...CHILD, cardNumber: '9643000055556666' };

const it = baseIt.extend('newAdult', ({ server }) => server.signInParent('+79170000003'));

async function replaceCard(server) {
  await server.postFeed('children', CHILD_WITH_NEW_CARD);
  server.operatorGateway.verifyCard.mockResolvedValue(CHILD.id);
}

it('refuses the card from a second phone, as it does a wrong card', async ({
  server,
  newAdult,
}) => {
  await server.postFeed('link-revocations', REVOCATION);

  expect(await newAdult.post('/children', CHILD)).toMatchObject({
    status: 404,
    body: { code: 'CARD_NOT_FOUND', remainingAttempts: 4 },
  });
});

it('tells an adult who is still linked that the child is added', async ({
  server,
  otherParent,
}) => {
  await server.postFeed('link-revocations', REVOCATION);

  expect((await otherParent.post('/children', CHILD)).body.code).toBe('CHILD_ALREADY_LINKED');
});

it('links a new adult with the replacement card only', async ({ server, newAdult }) => {
  await server.postFeed('link-revocations', REVOCATION);

  await replaceCard(server);

  expect((await newAdult.post('/children', CHILD)).status).toBe(404);
  expect((await newAdult.post('/children', CHILD_WITH_NEW_CARD)).status).toBe(201);
});

it('refuses the revoked phone with the replacement card', async ({ server, parent }) => {
  await server.postFeed('link-revocations', REVOCATION);

  await replaceCard(server);

  expect((await parent.post('/children', CHILD_WITH_NEW_CARD)).status).toBe(404);
});

it('does not block the replacement card when the revocation is resent', async ({
  server,
  newAdult,
}) => {
  await server.postFeed('link-revocations', REVOCATION);
  await replaceCard(server);

  await server.postFeed('link-revocations', REVOCATION);

  expect((await newAdult.post('/children', CHILD_WITH_NEW_CARD)).status).toBe(201);
});

it('links another child who has been given the card number', async ({ server, newAdult }) => {
  await server.postFeed('link-revocations', REVOCATION);
  server.operatorGateway.verifyCard.mockResolvedValue(OTHER_CHILD.id);

  const response = await newAdult.post('/children', {
    ...OTHER_CHILD,
    cardNumber: CHILD.cardNumber,
  });

  expect(response.status).toBe(201);
});

it('links a new adult after the revocation is deleted', async ({ server, newAdult }) => {
  await server.postFeed('link-revocations', [REVOCATION, { ...REVOCATION, deleted: true }]);

  expect((await newAdult.post('/children', CHILD)).status).toBe(201);
});

it('blocks only the phone of a revocation that version 1.0.0 stored', async ({
  server,
  parent,
  newAdult,
}) => {
  await server.postFeed('link-revocations', REVOCATION);

  await server.database.updateTable('linkRevocations').set({ cardNumber: null }).execute();

  expect((await parent.post('/children', CHILD)).status).toBe(404);
  expect((await newAdult.post('/children', CHILD)).status).toBe(201);
});
