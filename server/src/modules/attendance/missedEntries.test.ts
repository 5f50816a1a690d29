import { range } from 'es-toolkit';
import { expect } from 'vitest';
import {
  buildAttendanceRecord,
  buildAttendanceRecords,
  buildHeartbeatRecord,
  buildInstant,
  buildLessonRecords,
  CHILD,
  LESSON,
  TODAY,
} from '../../../../tests/support/records.ts';
import {
  CHILD_URL,
  it as baseIt,
  runConcurrently,
} from '../../../../tests/support/server/fixtures.ts';
import { runBehindRowLock } from '../../../../tests/support/server/rowLocks.ts';
import { PHONE } from '../../../../tests/support/server/testServer.ts';

const YESTERDAY = '2025-03-03';
const ALERT = 'Алия: no entry recorded at 08:30. Lessons started at 08:15';
const ABSENCES_URL = `${CHILD_URL}/planned-absences`;
const CLASSMATES = range(6).map((index) => ({
  ...CHILD,
  id: `classmate-${index}`,
  cardNumber: `1000000${index}`,
}));

/** It is 08:30. CHILD and six classmates have lessons today and used their cards yesterday. */
const it = baseIt.extend('schoolMorning', { auto: true }, async ({ server }) => {
  const childIds = [CHILD, ...CLASSMATES].map(({ id }) => id);
  server.clock.setNow(buildInstant('08:30'));
  await server.postFeed('children', CLASSMATES);
  await server.postFeed(
    'lessons',
    childIds.flatMap((childId) => buildLessonRecords({ childId })),
  );
  await server.postFeed(
    'attendance',
    childIds.map((childId) => buildAttendanceRecord('out', '14:00', { childId, date: YESTERDAY })),
  );
});

function postClassmateEntries(server, count = 4, time = '07:58') {
  return server.postFeed(
    'attendance',
    CLASSMATES.slice(0, count).map(({ id }) => buildAttendanceRecord('in', time, { childId: id })),
  );
}

function postHeartbeat(server, time = '08:30') {
  return server.postFeed('heartbeats', buildHeartbeatRecord(time));
}

async function causeMissedEntry(server) {
  await postClassmateEntries(server);
  await postHeartbeat(server);
}

function moveCardUse(server, date) {
  return server.postFeed('attendance', [
    buildAttendanceRecord('out', '14:00', { date: YESTERDAY, deleted: true }),
    buildAttendanceRecord('out', '14:00', { date }),
  ]);
}

async function isEntryMissed(server) {
  const marks = await server.listRows('attendanceMarks');
  return marks.some(({ childId, mark }) => childId === CHILD.id && mark === 'missed');
}

it('alerts each parent once, also from concurrent heartbeats', async ({
  server,
  parent,
  otherParent,
}) => {
  await postClassmateEntries(server);

  await runConcurrently(3, () => postHeartbeat(server));

  expect(await parent.listNotificationTexts('missedEntry')).toEqual([ALERT]);
  expect(await otherParent.listNotificationTexts('missedEntry')).toEqual([ALERT]);
});

it('shows the day as missed in the list of children, beside the sibling', async ({
  server,
  parent,
}) => {
  await causeMissedEntry(server);

  const { items } = await parent.getBody('/children');

  expect(items.map(({ today }) => today.status)).toEqual(['missed', 'attended']);
});

it("counts the month's missed days", async ({ server, parent }) => {
  await causeMissedEntry(server);

  expect(await parent.getBody(`${CHILD_URL}/attendance`)).toMatchObject({
    missedDayCount: 1,
    lateDayCount: 0,
  });
});

it('counts the day as late once the entry arrives', async ({ server, parent }) => {
  await causeMissedEntry(server);

  await server.postFeed('attendance', buildAttendanceRecord('in', '08:41'));

  expect(await parent.getBody(`${CHILD_URL}/attendance`)).toMatchObject({
    missedDayCount: 0,
    lateDayCount: 1,
  });
});

it.for([
  [4, '07:00', '07:20', false],
  [4, '07:58', '08:29:59', false],
  [0, '07:58', '12:00', false],
  [3, '07:58', '12:00', false],
  [4, '09:00', '09:14', false],
  [4, '09:00', '09:15', true],
])(
  'with %i of 6 classmates in at %s and a heartbeat of %s, missed is %s',
  async ([count, entryTime, heartbeatTime, expected], { server }) => {
    server.clock.setNow(buildInstant('12:00'));
    await postClassmateEntries(server, count, entryTime);

    await postHeartbeat(server, heartbeatTime);

    expect(await isEntryMissed(server)).toBe(expected);
  },
);

it.for([
  ['is in another class', (server) => server.postFeed('children', { ...CHILD, className: '5А' })],
  ['has left the school', (server) => server.postFeed('children', { ...CHILD, leftAt: TODAY })],
  ['has no lessons', (server) => server.postFeed('lessons', buildLessonRecords({ deleted: true }))],
  ['has no first lesson', (server) => server.postFeed('lessons', { ...LESSON, deleted: true })],
  ['last used the card 31 days ago', (server) => moveCardUse(server, '2025-02-01')],
])('does not count a child who %s', async ([, changeChild], { server }) => {
  await changeChild(server);

  await causeMissedEntry(server);

  expect(await isEntryMissed(server)).toBe(false);
});

it('counts a child who last used the card 30 days ago', async ({ server }) => {
  await moveCardUse(server, '2025-02-02');

  await causeMissedEntry(server);

  expect(await isEntryMissed(server)).toBe(true);
});

it.for([
  [1, false],
  [2, true],
])('with all %i remaining classmates in, missed is %s', async ([count, expected], { server }) => {
  await server.postFeed(
    'children',
    CLASSMATES.slice(count).map((child) => ({ ...child, leftAt: TODAY })),
  );
  await postClassmateEntries(server, count);

  await postHeartbeat(server);

  expect(await isEntryMissed(server)).toBe(expected);
});

it('stores the day without an alert when the lessons have ended', async ({ server }) => {
  server.clock.setNow(buildInstant('13:20'));
  const parent = await server.signInParent(PHONE, [CHILD]);

  await causeMissedEntry(server);

  expect(await isEntryMissed(server)).toBe(true);
  expect(await parent.listNotificationTexts('missedEntry')).toEqual([]);
});

it("does not evaluate a day from the next day's heartbeat", async ({ server }) => {
  await postClassmateEntries(server);
  server.clock.advanceBy({ days: 1 });

  await server.postFeed('heartbeats', buildHeartbeatRecord('08:30', '2025-03-05'));

  expect(await isEntryMissed(server)).toBe(false);
});

it("sees an entry that commits while it waits for the child's lock", async ({ server }) => {
  await postClassmateEntries(server);
  const occurredAt = new Date(buildInstant('08:30'));
  const entry = {
    childId: CHILD.id,
    direction: 'in',
    gate: '',
    occurredAt,
    epochMinute: occurredAt / 60_000,
  };

  await runBehindRowLock(server.database, () => postHeartbeat(server), {
    writeConcurrently: (transaction) =>
      transaction.insertInto('attendanceEvents').values(entry).execute(),
  });

  expect(await isEntryMissed(server)).toBe(false);
});

it('does not alert about a day that is marked as at home', async ({ server, parent }) => {
  await parent.put(ABSENCES_URL, { from: TODAY, to: TODAY });

  await causeMissedEntry(server);

  expect(await parent.listNotificationTexts('missedEntry')).toEqual([]);
});

it.for([
  [{ entryExit: false }, ['entry', 'missedEntry']],
  [{ missedEntry: false }, ['entry', 'exit', 'entry']],
  [{ entryExit: false, missedEntry: false }, []],
])('with the toggles %j notifies %j', async ([notify, expectedTypes], { server, parent }) => {
  await parent.patch(CHILD_URL, { notify });

  await causeMissedEntry(server);
  await server.postFeed('attendance', buildAttendanceRecords('in 08:41, out 08:42, in 08:43'));

  const { items } = await parent.getBody('/notifications');
  const todayItems = items.filter(({ occurredAt }) => occurredAt.startsWith(TODAY));
  expect(todayItems.map(({ type }) => type)).toEqual(expectedTypes);
});

it.for([
  ['nothing', ['missedEntry'], () => {}],
  [
    'the entry',
    ['entry'],
    (server) => server.postFeed('attendance', buildAttendanceRecord('in', '08:30')),
  ],
  ['a planned absence', [], (_, parent) => parent.put(ABSENCES_URL, { from: TODAY, to: TODAY })],
])(
  'when %s follows the queued alert, pushes %j',
  async ([, expectedTypes, changeDay], { server, parent }) => {
    await parent.put('/me/push-token', { platform: 'ios', token: 'token-1' });
    await causeMissedEntry(server);

    await changeDay(server, parent);
    await server.deliverDueRows();

    expect(server.sendPush.mock.calls.map(([push]) => push.data.type)).toEqual(expectedTypes);
  },
);
