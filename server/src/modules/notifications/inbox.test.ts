import { range } from 'es-toolkit';
import { expect } from 'vitest';
import {
  buildAttendanceRecord,
  buildPurchaseRecord,
  CHILD,
  NOW,
  OTHER_CHILD,
  SIBLING,
} from '../../../../tests/support/records.ts';
import { CHILD_URL, it } from '../../../../tests/support/server/fixtures.ts';

const ENTRY = buildAttendanceRecord('in', '07:58');
const EXIT = buildAttendanceRecord('out', '14:10');

it('creates an unread item for an entry', async ({ server, parent }) => {
  await server.postFeed('attendance', ENTRY);

  expect(await parent.getBody('/notifications')).toEqual({
    items: [
      {
        id: expect.any(String),
        type: 'entry',
        childId: CHILD.id,
        text: 'Алия entered school at 07:58. Main',
        title: 'Алия entered school',
        detail: 'Main',
        occurredAt: ENTRY.at,
        transactionId: null,
        transactionType: null,
        accountKind: null,
        isFailedTopUp: false,
        createdAt: NOW,
        read: false,
      },
    ],
    nextCursor: null,
    unreadCount: 1,
  });
});

it.for([
  ['ru', 'Алия: вход в школу 3 марта в 07:58. Main'],
  ['tt', 'Алия мәктәпкә керде (3 март, 07:58). Main'],
])(
  'renders an event of another day in %s, with its date, after the language changes',
  async ([language, expectedText], { server, parent }) => {
    await server.postFeed(
      'attendance',
      buildAttendanceRecord('in', '07:58', { date: '2025-03-03' }),
    );

    await parent.patch('/me', { language });

    expect(await parent.listNotificationTexts('entry')).toEqual([expectedText]);
  },
);

it('keeps placeholder syntax in a name as text', async ({ server, parent }) => {
  await server.postFeed('children', { ...CHILD, firstName: '{time} $&' });
  await server.postFeed('attendance', ENTRY);

  expect(await parent.listNotificationTexts('entry')).toEqual([
    '{time} $& entered school at 07:58. Main',
  ]);
});

it('counts unread items without listing them', async ({ server, parent }) => {
  await server.postFeed('attendance', [ENTRY, EXIT]);

  expect(await parent.getBody('/notifications/unread-count')).toEqual({ unreadCount: 2 });
});

it('gives a late entry its own time', async ({ server, parent }) => {
  await server.postFeed('attendance', EXIT);
  await server.postFeed('attendance', ENTRY);

  expect(await parent.listNotificationTexts('entry')).toEqual([
    'Алия entered school at 07:58. Main',
  ]);
});

it('notifies once for two entries within a minute', async ({ server, parent }) => {
  await server.postFeed('attendance', buildAttendanceRecord('in', '07:58:05'));
  await server.postFeed('attendance', buildAttendanceRecord('in', '07:58:40'));

  expect(await parent.listNotificationTexts('entry')).toHaveLength(1);
});

it('creates nothing when a month of known events is sent again', async ({ server, parent }) => {
  const records = range(1, 29).map((day) =>
    buildAttendanceRecord('in', '07:58', { date: `2025-02-${String(day).padStart(2, '0')}` }),
  );
  await server.postFeed('attendance', records);

  expect(await server.postFeed('attendance', records)).toMatchObject({ duplicateCount: 28 });
  expect(await parent.listNotificationTexts('entry')).toHaveLength(28);
});

it('notifies only the parents whose toggle is on', async ({ server, parent, otherParent }) => {
  await parent.patch(CHILD_URL, { notify: { entryExit: false } });

  await server.postFeed('attendance', EXIT);

  expect(await parent.listNotificationTexts('exit')).toEqual([]);
  expect(await otherParent.listNotificationTexts('exit')).toEqual([
    'Алия left school at 14:10. Main',
  ]);
});

it('does not notify about an unlinked child', async ({ server, parent }) => {
  await server.postFeed('attendance', { ...ENTRY, childId: OTHER_CHILD.id });

  expect(await parent.listNotificationTexts('entry')).toEqual([]);
});

it('pages newest first', async ({ server, parent }) => {
  await server.postFeed(
    'attendance',
    range(52).map((minute) => buildAttendanceRecord('in', `08:${String(minute).padStart(2, '0')}`)),
  );

  const firstPage = await parent.getBody('/notifications');
  const lastPage = await parent.getBody(`/notifications?cursor=${firstPage.nextCursor}`);

  expect(firstPage.items[0].text).toContain('08:51');
  expect(lastPage).toMatchObject({
    items: [
      { text: 'Алия entered school at 08:01. Main' },
      { text: 'Алия entered school at 08:00. Main' },
    ],
    nextCursor: null,
  });
});

it("marks only the caller's own items as read", async ({ server, parent, otherParent }) => {
  await server.postFeed('attendance', ENTRY);
  const rows = await server.listRows('notifications');
  const ids = rows.map((row) => row.id);

  await parent.post('/notifications/read', { ids });

  expect((await parent.getBody('/notifications')).unreadCount).toBe(0);
  expect((await otherParent.getBody('/notifications')).unreadCount).toBe(1);
});

it('leaves an item that is newer than newestId unread', async ({ server, parent }) => {
  await server.postFeed('attendance', ENTRY);
  const { items } = await parent.getBody('/notifications');
  await server.postFeed('attendance', EXIT);

  await parent.post('/notifications/read-all', { newestId: items[0].id });

  expect((await parent.getBody('/notifications')).items).toMatchObject([
    { read: false },
    { read: true },
  ]);
});

it('marks only the listed items as read', async ({ server, parent }) => {
  await server.postFeed('attendance', [ENTRY, EXIT]);
  const { items } = await parent.getBody('/notifications');

  await parent.post('/notifications/read', { ids: [items[0].id] });

  expect((await parent.getBody('/notifications')).items).toMatchObject([
    { read: true },
    { read: false },
  ]);
});

it('names the transaction of a purchase', async ({ server, parent }) => {
  await server.postFeed('transactions', buildPurchaseRecord({ id: 't1' }));

  expect((await parent.getBody('/notifications')).items).toMatchObject([{ transactionId: 't1' }]);
});

it.for([
  ['Алия left school at 15:00', { type: 'exit' }],
  [
    'Алия spent 95 ₽ at 15:00. Soup',
    { type: 'spend', transactionType: 'purchase', amount: 9500, subject: 'Soup' },
  ],
  [
    'Алия: wallet topped up by 95 ₽ at 15:00',
    { type: 'topup', accountKind: 'wallet', amount: 9500 },
  ],
  ['Алия: low balance at 15:00. 95 ₽ left', { type: 'lowBalance', amount: 9500 }],
  [
    'Алия: library reminder at 15:00. “Шүрәле” is due back on 7 March',
    { type: 'libraryDue', at: undefined, title: 'Шүрәле', dueAt: '2025-03-07' },
  ],
])(
  'renders "%s" from details that 1.0.0 stored',
  async ([expectedText, details], { server, parent }) => {
    await server.database
      .insertInto('notifications')
      .values({
        parentId: parent.parent.id,
        id: crypto.randomUUID(),
        childId: CHILD.id,
        detailsJson: JSON.stringify({ at: NOW, ...details }),
        createdAt: new Date(NOW),
      })
      .execute();

    expect(await parent.listNotificationTexts(details.type)).toEqual([expectedText]);
  },
);

it('tells a child from a sibling with the same first name', async ({ server, parent }) => {
  await server.postFeed('children', { ...CHILD, firstName: SIBLING.firstName });

  await server.postFeed('attendance', ENTRY);

  expect((await parent.getBody('/notifications')).items[0].title).toBe(
    'Камиль (5Б) entered school',
  );
});
