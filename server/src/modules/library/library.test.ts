import { expect } from 'vitest';
import {
  buildInstant,
  CHILD,
  LOAN,
  OTHER_CHILD,
  TODAY,
} from '../../../../tests/support/records.ts';
import { CHILD_URL, it, runConcurrently } from '../../../../tests/support/server/fixtures.ts';
import { OTHER_PHONE } from '../../../../tests/support/server/testServer.ts';

async function countRemindersAfterRun(server, time, date) {
  server.clock.setNow(buildInstant(time, date));
  await server.runJob('send-library-reminders');
  return (await server.listRows('notifications')).length;
}

it('lists unreturned books, overdue from the day after the due date', async ({
  server,
  parent,
}) => {
  await server.postFeed('library-loans', [
    { ...LOAN, id: 'due', dueAt: TODAY },
    { ...LOAN, id: 'overdue', dueAt: '2025-03-03' },
    { ...LOAN, id: 'returned', returnedAt: TODAY },
  ]);

  expect((await parent.getBody(`${CHILD_URL}/library-loans`)).items).toMatchObject([
    { id: 'overdue', isOverdue: true },
    { id: 'due', isOverdue: false },
  ]);
});

it('sends one reminder from concurrent runs', async ({ server, parent }) => {
  await server.postFeed('library-loans', LOAN);

  await runConcurrently(4, () => server.runJob('send-library-reminders'));

  expect(await parent.listNotificationTexts('libraryDue')).toEqual([
    'Алия: library reminder at 15:00. “Шүрәле” is due back on 7 March',
  ]);
});

it('does not remind again after the loan is corrected', async ({ server, parent }) => {
  for (const author of ['Тукай', 'Габдулла Тукай']) {
    await server.postFeed('library-loans', { ...LOAN, author });
    await server.runJob('send-library-reminders');
  }

  expect(await parent.listNotificationTexts('libraryDue')).toHaveLength(1);
});

it('reminds 3 days before the due date and on it, and never after', async ({
  server,
  parent: _,
}) => {
  await server.postFeed('library-loans', LOAN);

  const counts = [];
  for (const day of [3, 4, 5, 6, 7, 8]) {
    counts.push(await countRemindersAfterRun(server, '12:00', `2025-03-0${day}`));
  }

  expect(counts).toEqual([0, 1, 1, 1, 2, 2]);
});

it("waits for the school's daytime", async ({ server, parent: _ }) => {
  await server.postFeed('library-loans', LOAN);

  expect(await countRemindersAfterRun(server, '08:59')).toBe(0);
  expect(await countRemindersAfterRun(server, '09:00')).toBe(1);
});

it('does not remind about a returned book', async ({ server, parent }) => {
  await server.postFeed('library-loans', { ...LOAN, returnedAt: TODAY });

  await server.runJob('send-library-reminders');

  expect(await parent.listNotificationTexts('libraryDue')).toEqual([]);
});

it('sends one reminder for fourteen books with one due date', async ({ server, parent }) => {
  await server.postFeed(
    'library-loans',
    Array.from({ length: 14 }, (_, index) => ({ ...LOAN, id: `loan-${index}` })),
  );

  await server.runJob('send-library-reminders');

  expect(await parent.listNotificationTexts('libraryDue')).toEqual([
    'Алия: library reminder at 15:00. “Шүрәле” and 13 more are due back on 7 March',
  ]);
});

it('sends a missed advance notice at the next run', async ({ server, parent }) => {
  await server.postFeed('library-loans', { ...LOAN, dueAt: '2025-03-05' });

  await server.runJob('send-library-reminders');

  expect(await parent.listNotificationTexts('libraryDue')).toHaveLength(1);
});

it('sends a separate reminder for each child and due date', async ({ server }) => {
  const parent = await server.signInParent(OTHER_PHONE, [CHILD, OTHER_CHILD]);
  await server.postFeed('library-loans', [
    LOAN,
    { ...LOAN, id: 'loan-2', dueAt: '2025-03-06' },
    { ...LOAN, id: 'loan-3', childId: OTHER_CHILD.id },
  ]);

  await server.runJob('send-library-reminders');

  expect((await parent.listNotificationTexts('libraryDue')).sort()).toEqual([
    'Алия: library reminder at 15:00. “Шүрәле” is due back on 6 March',
    'Алия: library reminder at 15:00. “Шүрәле” is due back on 7 March',
    'Тимур: library reminder at 15:00. “Шүрәле” is due back on 7 March',
  ]);
});

it("keeps a child's books together and continues when they exceed a batch", async ({ server }) => {
  const parent = await server.signInParent(OTHER_PHONE, [CHILD, OTHER_CHILD]);
  await server.postFeed('library-loans', [
    ...Array.from({ length: 501 }, (_, index) => ({ ...LOAN, id: `loan-${index}` })),
    { ...LOAN, id: 'other-loan', childId: OTHER_CHILD.id },
  ]);

  await server.runJob('send-library-reminders');

  expect((await parent.listNotificationTexts('libraryDue')).sort()).toEqual([
    expect.stringMatching(/^Алия.* and 500 more /),
    expect.stringMatching(/^Тимур/),
  ]);
});
