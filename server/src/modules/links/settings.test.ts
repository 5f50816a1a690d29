import { expect } from 'vitest';
import { CHILD_URL, it } from '../../../../tests/support/server/fixtures.ts';

const PATCH = { lowBalanceThreshold: 100, notify: { spending: false } };
const DEFAULTS = { lowBalanceThreshold: 20_000, notify: { spending: true } };

it('keeps the toggles that a patch omits', async ({ parent }) => {
  await parent.patch(CHILD_URL, { notify: { library: false } });

  const { body } = await parent.patch(CHILD_URL, { notify: { spending: false } });

  expect(body.notify).toEqual({
    entryExit: true,
    missedEntry: true,
    spending: false,
    lowBalance: true,
    library: false,
  });
});

it('changes the settings of one child only', async ({ parent }) => {
  await parent.patch(CHILD_URL, PATCH);

  expect((await parent.getBody('/children')).items).toMatchObject([PATCH, DEFAULTS]);
});

it("leaves the other parent's settings", async ({ parent, otherParent }) => {
  await parent.patch(CHILD_URL, PATCH);

  expect((await otherParent.getBody('/children')).items).toMatchObject([DEFAULTS]);
});
