import { expect } from 'vitest';
import { CHILD, OTHER_CHILD, SIBLING } from '../../../../tests/support/records.ts';
import { it } from '../../../../tests/support/server/fixtures.ts';
import { OTHER_PHONE, PHONE } from '../../../../tests/support/server/testServer.ts';

it('lists children in the order of linking', async ({ server }) => {
  const parent = await server.signInParent(PHONE, [OTHER_CHILD]);
  server.clock.advanceBy({ seconds: 1 });
  await parent.post('/children', CHILD);

  expect((await parent.getBody('/children')).items).toMatchObject([
    { id: OTHER_CHILD.id },
    { id: CHILD.id },
  ]);
});

it('lists another parent only under the shared child', async ({ server, parent }) => {
  await server.signInParent(OTHER_PHONE, [CHILD]);

  expect((await parent.getBody('/children')).items).toMatchObject([
    { id: CHILD.id, otherParents: [{ maskedPhone: '••• 0022' }] },
    { id: SIBLING.id, otherParents: [] },
  ]);
});

it('lists other parents in the order of linking', async ({ server, parent }) => {
  const lastParent = await server.signInParent(OTHER_PHONE);
  await server.signInParent('+79170000003', [CHILD]);
  server.clock.advanceBy({ seconds: 1 });
  await lastParent.post('/children', CHILD);

  expect((await parent.getBody('/children')).items[0].otherParents).toMatchObject([
    { maskedPhone: '••• 0003' },
    { maskedPhone: '••• 0022' },
  ]);
});
