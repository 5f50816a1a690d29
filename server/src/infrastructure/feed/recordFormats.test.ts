import { gzipSync } from 'node:zlib';
import { expect } from 'vitest';
import {
  buildAttendanceRecord,
  buildPurchaseRecord,
  buildRefundRecord,
  buildTransitRecord,
  GRADE,
  LESSON,
  NOW,
  SCHOOL,
} from '../../../../tests/support/records.ts';
import { it } from '../../../../tests/support/server/fixtures.ts';

const ACCEPTED = { acceptedCount: 1, duplicateCount: 0, rejections: [] };
const JSON_HEADERS = { 'content-type': 'application/json' };

it.for([
  ['attendance', { id: 12345, direction: 'IN', gate: null }, buildAttendanceRecord('in', '07:58')],
  ['attendance', { id: undefined, gate: undefined }, buildAttendanceRecord('in', '07:58')],
  ['transactions', { type: 'TRANSIT', accountKind: 'Wallet', place: null }, buildTransitRecord()],
  ['transactions', { type: 'REFUSEDPURCHASE', reason: 'insufficientfunds' }, buildPurchaseRecord()],
  ['transactions', { refundedType: 'Purchase ', deleted: false }, buildRefundRecord()],
  ['grades', { workType: null }, GRADE],
  ['lessons', { room: undefined }, LESSON],
])('accepts in %s the fields %j', async ([stream, fields, record], { server }) => {
  expect(await server.postFeed(stream, { ...record, ...fields })).toEqual(ACCEPTED);
});

it.for([
  ['payments', { topUpId: 'unknown', status: 'SUCCEEDED', amount: 100, occurredAt: NOW }],
  ['bookings', { id: 'unknown', status: 'Confirmed' }],
])('reads a status of any letter case in %s', async ([stream, record], { server }) => {
  expect((await server.postFeed(stream, record)).rejections).toMatchObject([
    { code: 'UNKNOWN_REFERENCE' },
  ]);
});

it('reads an integer identifier as its decimal string', async ({ server }) => {
  const result = await server.postFeed('transactions', [
    buildPurchaseRecord({ id: '12345' }),
    buildPurchaseRecord({ id: 12345 }),
  ]);

  expect(result).toMatchObject({ acceptedCount: 1, duplicateCount: 1 });
});

it.for([2 ** 53, 1.5])('rejects the identifier %d', async (id, { server }) => {
  const { rejections } = await server.postFeed('transactions', buildPurchaseRecord({ id }));

  expect(rejections).toMatchObject([{ message: `id must be a string, received ${id}` }]);
});

it('refuses a Windows-1251 body, naming UTF-8', async ({ server }) => {
  const body = Buffer.from(JSON.stringify({ ...SCHOOL, name: '\xd8\xea\xee\xeb\xe0' }), 'latin1');

  expect(await server.operator.post('/feed/schools', body, JSON_HEADERS)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('must be valid UTF-8') },
  });
});

it('refuses a gzip body, naming its Content-Encoding', async ({ server }) => {
  const headers = { ...JSON_HEADERS, 'content-encoding': 'gzip' };

  expect(
    await server.operator.post('/feed/schools', gzipSync(JSON.stringify(SCHOOL)), headers),
  ).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(/^Content-Encoding must be absent.*'gzip'$/) },
  });
});
