import { cloneDeep, countBy, flattenObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import * as fc from 'fast-check';
import { describe, expect } from 'vitest';
import * as records from '../../tests/support/records.ts';
import { it, runConcurrently } from '../../tests/support/server/fixtures.ts';
import { OTHER_PHONE } from '../../tests/support/server/testServer.ts';
import { FEED_STREAMS } from './features.ts';

const { CHILD, NOW, TODAY } = records;
const JSON_HEADERS = { 'content-type': 'application/json' };

const VALID_RECORDS = {
  schools: records.SCHOOL,
  children: { ...CHILD, openingBalancesAt: NOW, cardIssuedAt: NOW, leftAt: TODAY },
  'link-revocations': { childId: CHILD.id, phone: OTHER_PHONE },
  heartbeats: records.buildHeartbeatRecord('14:00'),
  attendance: records.buildAttendanceRecord('in', '07:58'),
  transactions: records.buildPurchaseRecord({ amount: 4750, accountKind: 'wallet' }),
  balances: records.buildBalanceRecord(50_000),
  payments: { topUpId: 'top-up-1', status: 'succeeded', amount: 1, occurredAt: NOW },
  'menu-items': records.MENU_ITEM,
  grades: { ...records.GRADE, deleted: false },
  lessons: { ...records.LESSON, deleted: false },
  homework: { ...records.HOMEWORK, lessonIndex: 1, deleted: false },
  'library-loans': { ...records.LOAN, returnedAt: TODAY },
  clubs: { ...records.CLUB, timeZone: 'Europe/Moscow' },
  'club-slots': records.SLOT,
  bookings: { id: 'booking-1', status: 'confirmed' },
  stories: records.STORY,
};

/** Has a valid value for every field of every parent route; a route ignores the others. */
const VALID_REQUEST = {
  params: { id: CHILD.id, transactionId: 't1', menuItemId: 'm17' },
  querystring: { month: '2025-03', kind: 'all', from: TODAY, to: TODAY },
  body: {
    ...CHILD,
    phone: OTHER_PHONE,
    code: '123456',
    refreshToken: 'r',
    childId: CHILD.id,
    accountKind: 'wallet',
    amount: 30_000,
    slotId: 's',
    ids: ['n'],
    newestId: 'n',
    platform: 'ios',
    token: 't',
  },
};

const BOUNDARY_VALUES = [
  null,
  '',
  ' ',
  0,
  -1,
  1.5,
  2 ** 31,
  2 ** 53,
  1e308,
  true,
  [],
  {},
  ['🎒'],
  { toString: 1 },
  '\u0000',
  '\ud800',
  "'\\%",
  '🎒'.repeat(32),
  'я'.repeat(255),
  'я'.repeat(10_001),
  '0000-00-00',
  '9999-12-31',
  '2025-02-30',
  '1970-01',
  '1970-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59.999999-23:59',
];
const TEST_VALUES = [
  ...BOUNDARY_VALUES,
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: 3, numRuns: 15 }),
];

function buildUrl(urlPattern, { params, querystring }) {
  function formatValue(value) {
    return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
  }

  const path = urlPattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(formatValue(params[name])),
  );
  return `${path}?${new URLSearchParams(Object.entries(querystring).map(([name, value]) => [name, formatValue(value)]))}`;
}

it.for(FEED_STREAMS.map(({ name }) => name))(
  'gives an outcome to any value in any field of a %s record',
  async (stream, { server }) => {
    await server.postFeed('clubs', records.CLUB);
    const inputs = Object.keys(flattenObject(VALID_RECORDS[stream])).flatMap((path) =>
      TEST_VALUES.map((value) => set(cloneDeep(VALID_RECORDS[stream]), path, value)),
    );

    const { acceptedCount, duplicateCount, rejections } = await server.postFeed(stream, inputs);

    expect(acceptedCount + duplicateCount + rejections.length).toBe(inputs.length);
    expect(
      rejections.filter(({ message }) => !/^[\w.[\]]+ (must|is) .+, received /.test(message)),
    ).toEqual([]);
  },
);

it('answers any value in any field of any route without a server error', async ({
  server,
  parent,
}) => {
  const failures = [];
  for (const { method, url, schema } of server.routes.filter(
    (route) => route.method !== 'DELETE',
  )) {
    const paths = Object.keys(VALID_REQUEST).flatMap((part) =>
      Object.keys(schema[part]?.shape ?? {}).map((field) => `${part}.${field}`),
    );
    // A new instance for each route keeps the parent under the rate limit.
    const client = server.createInstance().createClient(parent.accessToken);
    for (const path of paths) {
      for (const value of TEST_VALUES) {
        const request = set(cloneDeep(VALID_REQUEST), path, value);
        const { status } = await client.sendRequest(
          method,
          buildUrl(url, request),
          schema.body && request.body,
        );
        if (status >= 500) failures.push({ method, url, path, value });
      }
    }
  }

  expect(failures).toEqual([]);
});

it.for([
  ['truncated', '[{"id":"a', 400],
  ['empty', '', 400],
  ['of another type', '"text"', 400],
  ['oversized', `"${'x'.repeat(4 * 1024 * 1024)}"`, 413],
])(
  'refuses a body that is %s on every route that takes one',
  async ([, body, expectedStatus], { server, parent }) => {
    const routes = server.routes.filter(
      ({ schema, config }) => schema.body || config?.access === 'operator',
    );

    for (const { method, url, config } of routes) {
      const client = config?.access === 'operator' ? server.operator : parent;
      const response = await client.sendRequest(
        method,
        buildUrl(url, VALID_REQUEST),
        body,
        JSON_HEADERS,
      );

      expect(response, url).toMatchObject({
        status: expectedStatus,
        body: { message: expect.stringMatching(/body/i) },
      });
    }
  },
);

it('rejects a deeply nested record', async ({ server }) => {
  const response = await server.operator.post(
    '/feed/schools',
    '['.repeat(500_000) + ']'.repeat(500_000),
    JSON_HEADERS,
  );

  expect(response.body.rejections).toMatchObject([
    { message: 'record must be an object, received [ [Array] ]' },
  ]);
});

it('rejects an overlong list by its length', async ({ server }) => {
  const { rejections } = await server.postFeed(
    'transactions',
    records.buildPurchaseRecord({ items: Array(1_000_000).fill({}) }),
  );

  expect(rejections[0].message).toMatch(/^items must have a length of at most 100/);
});

it('rejects a record with a __proto__ key alone', async ({ server }) => {
  const response = await server.operator.post(
    '/feed/schools',
    `[{"__proto__":{}},${JSON.stringify(records.SCHOOL)}]`,
    JSON_HEADERS,
  );

  expect(response.body).toMatchObject({ duplicateCount: 1, rejections: [{ index: 0 }] });
});

describe('feed JSON as other systems write it', () => {
  const record = records.buildTransitRecord({ place: 'Автобус 35й' });
  const json = JSON.stringify(record, null, 2);

  it.for([
    ['a byte order mark', `\ufeff${json}`],
    ['CRLF', json.replaceAll('\n', '\r\n')],
    ['decomposed letters', json.normalize('NFD')],
    ['escaped Cyrillic', json.replace('А', '\\u0410')],
    ['a whole number with a decimal point', json.replace('4200', '4200.0')],
    ['null for optional fields', JSON.stringify({ ...record, id: null, accountKind: null })],
  ])('reads %s as the same record', async ([, body], { server }) => {
    await server.postFeed('transactions', record);

    expect(
      (await server.operator.post('/feed/transactions', body, JSON_HEADERS)).body,
    ).toMatchObject({ duplicateCount: 1 });
  });
});

it('limits one parent to 1,200 requests a minute', async ({ server, otherParent }) => {
  const parent = await server.signInParent();

  const responses = await runConcurrently(1201, () => parent.get('/me'));

  expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 1200, 429: 1 });
  expect((await otherParent.get('/me')).status).toBe(200);
});

it('answers every request of a feed burst', async ({ server }) => {
  const results = await runConcurrently(60, (index) =>
    server.postFeed('transactions', records.buildPurchaseRecord({ id: `t${index}` })),
  );

  expect(countBy(results, ({ acceptedCount }) => acceptedCount)).toEqual({ 1: 60 });
});
