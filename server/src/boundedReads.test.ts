// Checks the query plans: with other families in every table, a scan reads at least FAMILY_COUNT rows.
import { pickBy, range, sortBy } from 'es-toolkit';
import { sql } from 'kysely';
import { expect } from 'vitest';
import * as records from '../../tests/support/records.ts';
import { it } from '../../tests/support/server/fixtures.ts';
import { runOnOneConnection } from '../../tests/support/server/rowReads.ts';
import { buildPayment, postTopUp } from '../../tests/support/server/topUps.ts';
import { JOBS } from './features.ts';
import { insertRows } from './infrastructure/database/bulkWrite.ts';
import { hashText } from './infrastructure/hash.ts';

const { CHILD, CLUB, MENU_ITEM, NOW, OTHER_CHILD, SLOT, STORY, TODAY } = records;
const FAMILY_COUNT = 500;
const FOREIGN_ID = 'foreign';

function buildFeedRecords({ id: childId, cardNumber, schoolId }) {
  return {
    attendance: records.buildAttendanceRecord('in', '07:58', { childId }),
    transactions: records.buildPurchaseRecord({ id: childId, cardNumber }),
    'menu-items': { ...MENU_ITEM, id: childId, schoolId },
    grades: { ...records.GRADE, id: childId, childId },
    lessons: { ...records.LESSON, childId },
    homework: { ...records.HOMEWORK, childId },
    'library-loans': { ...records.LOAN, id: childId, childId, dueAt: '2025-05-01' },
    'link-revocations': { childId, phone: '+79270000000' },
  };
}

function buildFamilyRows(childId, id) {
  const [createdAt, expiresAt] = [new Date(NOW), new Date('2025-05-01')];
  const hash = hashText(childId);
  const link = { childId, parentId: id };
  return {
    parents: { id, phone: `+7900${id}`, language: 'ru', createdAt },
    parentChildren: { ...link, lowBalanceThreshold: 0, linkedAt: createdAt },
    sessions: { id, parentId: id, accessTokenHash: hash, generation: 1, refreshedAt: createdAt },
    refreshTokens: { tokenHash: hash, sessionId: id, generation: 1, expiresAt },
    pushTokens: { sessionId: id, parentId: id, token: childId, registeredAt: createdAt },
    signInCodes: { phoneHash: hash, sentAt: createdAt },
    quotas: { keyHash: hash, usageTimesJson: '[]', expiresAt },
    attendanceMarks: { childId, date: TODAY, mark: 'plannedAbsence' },
    topUps: { ...link, id: childId, amount: 30_000, status: 'pending', createdAt },
    banLists: { childId, version: 1 },
    foodBans: { childId, menuItemId: childId, listVersion: 1, createdBy: id, createdAt },
    bookings: { ...link, id: childId, slotId: FOREIGN_ID, status: 'requested', createdAt },
    storyViews: { parentId: id, storyId: STORY.id },
    operatorOutbox: { channel: 'bans', subjectId: childId, dueAt: expiresAt },
  };
}

async function addOtherFamilies({ database, postFeed }) {
  const children = range(FAMILY_COUNT).map((index) => ({
    ...CHILD,
    id: `${FOREIGN_ID}-${index}`,
    cardNumber: String(10_000_000 + index),
    schoolId: FOREIGN_ID,
  }));
  await postFeed('schools', { ...records.SCHOOL, id: FOREIGN_ID });
  await postFeed('children', children);
  await postFeed('stories', STORY);
  await postFeed('clubs', [CLUB, { ...CLUB, id: FOREIGN_ID }]);
  await postFeed('club-slots', [SLOT, { ...SLOT, id: FOREIGN_ID, clubId: FOREIGN_ID }]);

  const { rows } =
    await sql`SELECT MAX(GREATEST(id, parentId)) + 1 AS firstId FROM sessions`.execute(database);
  const families = children.map(({ id }, index) => buildFamilyRows(id, rows[0].firstId + index));
  for (const table of Object.keys(families[0])) {
    await insertRows(
      database,
      table,
      families.map((family) => family[table]),
    );
  }
  const feeds = children.map(buildFeedRecords);
  for (const stream of Object.keys(feeds[0])) {
    await postFeed(
      stream,
      feeds.map((feed) => feed[stream]),
    );
  }
  for (const { name } of await database.introspection.getTables()) {
    await sql`ANALYZE TABLE ${sql.table(name)}`.execute(database);
  }
}

/** Returns a valid request for each of a parent's routes, with those that remove access last. */
function listParentRequests(routes, idsByPrefix) {
  const query = new URLSearchParams({ from: TODAY, to: TODAY });
  const body = {
    ...OTHER_CHILD,
    ...Object.fromEntries(query),
    childId: CHILD.id,
    accountKind: 'wallet',
    amount: 30_000,
    slotId: SLOT.id,
    lowBalanceThreshold: 100,
    language: 'ru',
    ids: ['n'],
    newestId: 'n',
    platform: 'ios',
    token: 't',
  };
  const parentRoutes = routes.filter(({ config }) => !config?.access);
  return sortBy(parentRoutes, [({ method }) => method === 'DELETE', ({ url }) => -url.length]).map(
    ({ method, url, schema }) => {
      const path = url.replace(/:\w+/g, idsByPrefix[url.split('/')[1]]);
      return [method, `${path}?${query}`, schema.body && body];
    },
  );
}

it("reads no other family's rows in any stream, route, delivery or job", async ({
  server,
  otherParent: parent,
}) => {
  await addOtherFamilies(server);
  await server.database.updateTable('pushOutbox').set({ dueAt: '2025-05-01' }).execute();
  await parent.put('/me/push-token', { platform: 'ios', token: 'token-1' });
  const { body: topUp } = await postTopUp(parent);
  const { body: booking } = await parent.post('/bookings', { childId: CHILD.id, slotId: SLOT.id });
  const feedRecords = {
    ...buildFeedRecords(CHILD),
    children: CHILD,
    heartbeats: records.buildHeartbeatRecord('14:00'),
    balances: records.buildBalanceRecord(50_000),
    payments: buildPayment(topUp),
  };
  const requests = listParentRequests(server.routes, {
    children: CHILD.id,
    topups: topUp.id,
    clubs: CLUB.id,
    bookings: booking.id,
    stories: STORY.id,
  });

  const rowCounts = {};
  await runOnOneConnection(server, async ({ countReadRows, ...instance }) => {
    for (const [stream, record] of Object.entries(feedRecords)) {
      rowCounts[stream] = await countReadRows(() => instance.postFeed(stream, record));
    }
    rowCounts.deliveries = await countReadRows(instance.deliverDueRows);
    rowCounts.signIn = await countReadRows(async () => {
      const session = await instance.signInParent();
      const { body: tokens } = await instance.anonymous.post('/auth/refresh', session);
      await instance.anonymous.post('/auth/logout', tokens);
    });
    for (const request of requests) {
      const name = request.slice(0, 2).join(' ');
      rowCounts[name] = await countReadRows(async () => {
        const { status } = await instance.createClient(parent.accessToken).sendRequest(...request);
        expect(status, name).toBeLessThan(300);
      });
    }
    for (const { name } of JOBS) rowCounts[name] = await countReadRows(() => instance.runJob(name));
  });

  expect(pickBy(rowCounts, (rowCount) => rowCount >= FAMILY_COUNT)).toEqual({});
});
