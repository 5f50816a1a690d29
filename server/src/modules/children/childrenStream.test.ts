import { sumBy } from 'es-toolkit';
import { expect } from 'vitest';
import { CHILD } from '../../../../tests/support/records.ts';
import { it, runConcurrently } from '../../../../tests/support/server/fixtures.ts';

const NEW_CARD_NUMBER = '9643000011112222';

async function getChild(parent) {
  return (await parent.getBody('/children')).items[0];
}

it('applies opening balances only the first time', async ({ server, parent }) => {
  await server.postFeed('children', {
    ...CHILD,
    className: '6Б',
    openingBalances: { wallet: 1, transport: 1 },
  });

  expect(await getChild(parent)).toMatchObject({
    className: '6Б',
    balances: CHILD.openingBalances,
  });
});

it('rejects an unknown school', async ({ server }) => {
  const { rejections } = await server.postFeed('children', { ...CHILD, schoolId: 'school-9' });

  expect(rejections).toMatchObject([{ code: 'UNKNOWN_REFERENCE' }]);
});

it('treats ids that differ in case as different children', async ({ server }) => {
  await server.postFeed('children', { ...CHILD, id: 'CHILD-1', cardNumber: NEW_CARD_NUMBER });

  expect(await server.listRows('children')).toHaveLength(3);
});

it('accepts a new child once from concurrent requests', async ({ server }) => {
  const results = await runConcurrently(6, () =>
    server.postFeed('children', { ...CHILD, id: 'child-3', cardNumber: NEW_CARD_NUMBER }),
  );

  expect(sumBy(results, (result) => result.acceptedCount)).toBe(1);
});
