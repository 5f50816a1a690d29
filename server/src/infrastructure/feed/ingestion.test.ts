import { expect } from 'vitest';
import { buildPurchaseRecord, SCHOOL } from '../../../../tests/support/records.ts';
import { it } from '../../../../tests/support/server/fixtures.ts';

it("refuses a parent's token", async ({ parent }) => {
  expect((await parent.post('/feed/schools', SCHOOL)).status).toBe(401);
});

it('rejects a bad record alone, with its field and value', async ({ server }) => {
  const result = await server.postFeed('transactions', [
    buildPurchaseRecord({ price: 95.5 }),
    buildPurchaseRecord(),
  ]);

  expect(result).toEqual({
    acceptedCount: 1,
    duplicateCount: 0,
    rejections: [
      {
        index: 0,
        code: 'INVALID_RECORD',
        message: 'items[0].price must be an integer, received 95.5',
      },
    ],
  });
});

it('reports each rejection at the index of its record', async ({ server }) => {
  const { rejections } = await server.postFeed('transactions', [
    null,
    buildPurchaseRecord(),
    buildPurchaseRecord({ cardNumber: '11112222' }),
    buildPurchaseRecord({ type: 'gift' }),
  ]);

  expect(rejections).toEqual([
    { index: 0, code: 'INVALID_RECORD', message: 'record must be an object, received null' },
    {
      index: 2,
      code: 'UNKNOWN_REFERENCE',
      message: "cardNumber must refer to a known record, received '11112222'",
    },
    {
      index: 3,
      code: 'INVALID_RECORD',
      message: "type must have a supported value, received 'gift'",
    },
  ]);
});

it('logs each rejection', async ({ server }) => {
  await server.postFeed('schools', { ...SCHOOL, timeZone: 'Kazan' });

  expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      stream: 'schools',
      index: 0,
      code: 'INVALID_RECORD',
      field: 'timeZone',
    }),
  );
});

it('accepts an empty batch', async ({ server }) => {
  expect(await server.postFeed('attendance', [])).toEqual({
    acceptedCount: 0,
    duplicateCount: 0,
    rejections: [],
  });
});

it('returns 413 for more than 1,000 records', async ({ server }) => {
  const response = await server.operator.post('/feed/schools', Array(1001).fill(SCHOOL));

  expect(response).toMatchObject({
    status: 413,
    body: {
      code: 'PAYLOAD_TOO_LARGE',
      message: 'body must have at most 1000 records, received 1001',
    },
  });
});

it('returns 413 for more than 4 MiB', async ({ server }) => {
  const response = await server.operator.post('/feed/schools', {
    ...SCHOOL,
    name: 'x'.repeat(4 * 1024 * 1024),
  });

  expect(response).toMatchObject({
    status: 413,
    body: { code: 'PAYLOAD_TOO_LARGE', message: 'body must have at most 4194304 bytes' },
  });
});

it('counts an unchanged upsert as a duplicate', async ({ server }) => {
  expect(await server.postFeed('schools', { ...SCHOOL, unknownField: 1 })).toMatchObject({
    acceptedCount: 0,
    duplicateCount: 1,
  });
});

it('applies the last of several upserts with one key', async ({ server }) => {
  await server.postFeed('schools', [
    { ...SCHOOL, name: 'First' },
    { ...SCHOOL, name: 'Second' },
  ]);

  expect(await server.listRows('schools')).toMatchObject([{ name: 'Second' }]);
});

it('stores text with SQL syntax and emoji unchanged', async ({ server }) => {
  const name = `'); DROP TABLE schools; -- \\ ? "Әни" 🎒`;

  await server.postFeed('schools', { ...SCHOOL, name });

  expect(await server.listRows('schools')).toMatchObject([{ name }]);
});
