import { describe, expect } from 'vitest';
import {
  buildAttendanceRecord,
  buildAttendanceRecords,
  buildHeartbeatRecord,
  buildInstant,
  buildLessonRecords,
  CHILD,
  SCHOOL,
  TODAY,
  UNRELATED_SCHOOL,
} from '../../../../tests/support/records.ts';
import { CHILD_URL, it } from '../../../../tests/support/server/fixtures.ts';
import { PHONE } from '../../../../tests/support/server/testServer.ts';

describe('a day', () => {
  it("shows a UTC instant on the school's clock and date", async ({ server, parent }) => {
    await server.postFeed(
      'attendance',
      buildAttendanceRecord('in', '00:30', { at: '2025-03-03T21:30:00Z' }),
    );

    expect((await parent.getAttendanceDay()).firstEntryAt).toBe('2025-03-04T00:30:00+03:00');
  });

  it('has the first entry and the last exit', async ({ server, parent }) => {
    await server.postFeed('attendance', buildAttendanceRecords('in 07:58, out 12:05, in 12:40'));

    expect(await parent.getAttendanceDay()).toMatchObject({
      firstEntryAt: buildInstant('07:58'),
      lastExitAt: buildInstant('12:05'),
      lastDirection: 'in',
    });
  });

  it.for([
    ['in 08:41', 26],
    ['in 08:16', 1],
    ['in 08:15:59', null],
    ['out 08:30, in 08:41', null],
  ])('with %s is %s minutes late', async ([events, expectedMinutes], { server, parent }) => {
    await server.postFeed('lessons', buildLessonRecords());
    await server.postFeed('attendance', buildAttendanceRecords(events));

    expect((await parent.getAttendanceDay()).lateMinutes).toBe(expectedMinutes);
  });

  it.for([
    ['in 07:58, out 10:20', '13:20', 180],
    ['in 07:58, out 10:20', '13:19', null],
    ['in 07:58, out 13:05', '15:00', 15],
    ['in 07:58, out 13:05:01', '15:00', null],
    ['in 07:58, out 10:20, in 10:45', '15:00', null],
  ])(
    'with %s and data through %s ends %s minutes early',
    async ([events, time, expectedMinutes], { server, parent }) => {
      await server.postFeed('lessons', buildLessonRecords());
      await server.postFeed('attendance', buildAttendanceRecords(events));
      await server.postFeed('heartbeats', buildHeartbeatRecord(time));

      expect((await parent.getAttendanceDay()).earlyExitMinutes).toBe(expectedMinutes);
    },
  );

  it("keeps its school's clock after the child moves", async ({ server, parent }) => {
    await server.postFeed(
      'attendance',
      buildAttendanceRecord('out', '23:30', { date: '2025-03-03' }),
    );

    await server.postFeed('children', { ...CHILD, schoolId: UNRELATED_SCHOOL.id });

    expect((await parent.getAttendanceDay('2025-03-03')).lastExitAt).toBe(
      '2025-03-03T23:30:00+03:00',
    );
  });

  it('is not rewritten when the child moves within a time zone', async ({ server }) => {
    await server.postFeed('attendance', buildAttendanceRecord('in', '07:58'));
    await server.postFeed('schools', { ...SCHOOL, id: 'nearby-school' });
    const storedRows = await server.listRows('attendanceEvents');

    await server.postFeed('children', { ...CHILD, schoolId: 'nearby-school' });

    expect(await server.listRows('attendanceEvents')).toEqual(storedRows);
  });

  it("is each child's own in the list of children", async ({ server, parent }) => {
    await server.postFeed('lessons', buildLessonRecords());

    expect((await parent.getBody('/children')).items).toMatchObject([
      {
        today: {
          status: 'unknown',
          lessonsStartAt: buildInstant('08:15'),
          lessonsEndAt: buildInstant('13:20'),
        },
      },
      { today: { status: 'attended', lessonsStartAt: null } },
    ]);
  });

  it('has the last of several exits', async ({ server, parent }) => {
    await server.postFeed(
      'attendance',
      buildAttendanceRecords('in 07:58, out 11:05, in 11:35, out 14:10'),
    );

    expect((await parent.getAttendanceDay()).lastExitAt).toBe(buildInstant('14:10'));
  });

  it('has no first entry when only an exit is recorded', async ({ server, parent }) => {
    await server.postFeed('attendance', buildAttendanceRecords('out 14:10'));

    expect(await parent.getAttendanceDay()).toMatchObject({
      firstEntryAt: null,
      lastExitAt: buildInstant('14:10'),
    });
  });

  it.for([
    ['in 07:58:59, out 14:10:01', 372],
    ['in 07:52, out 11:05, in 11:35, out 14:35', 373],
    ['in 08:00, in 09:00, out 10:00, out 11:00', null],
    ['in 08:00, out 08:05, out 14:00', null],
    ['in 08:00, in 08:05, out 10:00, out 10:05', 120],
    ['out 07:00, out 07:30, in 08:00, out 10:00', 120],
    ['in 08:00:10, out 08:00:30', 0],
    ['out 14:10', null],
    ['in 07:58, out 12:05, in 12:40', null],
  ])('with %s has a duration of %s', async ([events, expectedMinutes], { server, parent }) => {
    await server.postFeed('attendance', buildAttendanceRecords(events));

    expect((await parent.getAttendanceDay()).durationMinutes).toBe(expectedMinutes);
  });

  it.for([
    ['in 08:00:10, out 08:00:30', ['in', 'out']],
    ['in 08:00:10, out 08:00:30, in 08:00:50', ['out', 'in']],
    ['out 14:10, in 07:58', ['in', 'out']],
    ['out 08:00, in 08:00', ['in', 'out']],
    ['in 08:00, out 11:00, in 11:00', ['in', 'out', 'in']],
  ])('orders %s as %j', async ([events, expectedDirections], { server, parent }) => {
    for (const record of buildAttendanceRecords(events)) {
      await server.postFeed('attendance', record);
    }

    expect((await parent.getAttendanceDay()).events.map((event) => event.direction)).toEqual(
      expectedDirections,
    );
  });

  it("does not count an event after midnight as today's", async ({ server }) => {
    server.clock.setNow(buildInstant('23:55'));
    const parent = await server.signInParent(PHONE, [CHILD]);
    await server.postFeed(
      'attendance',
      buildAttendanceRecord('in', '00:00', { date: '2025-03-05' }),
    );

    expect((await parent.getBody(`${CHILD_URL}/summary`)).attendance.events).toEqual([]);
  });

  it("does not carry yesterday's open entry into today", async ({ server, parent }) => {
    await server.postFeed(
      'attendance',
      buildAttendanceRecord('in', '07:58', { date: '2025-03-03' }),
    );

    const { attendance } = await parent.getBody(`${CHILD_URL}/summary`);

    expect(attendance).toMatchObject({ date: TODAY, lastDirection: null, events: [] });
  });
});

describe('a month', () => {
  it('counts a day with only an exit as attended', async ({ server, parent }) => {
    await server.postFeed('attendance', buildAttendanceRecords('out 14:10'));

    expect((await parent.getBody(`${CHILD_URL}/attendance`)).attendedDayCount).toBe(1);
  });

  it('lists every date, without statistics when empty', async ({ parent }) => {
    const month = await parent.getBody(`${CHILD_URL}/attendance?month=2025-02`);

    expect(month).toMatchObject({ month: '2025-02', attendedDayCount: 0, medianEntryTime: null });
    expect(month.days).toHaveLength(28);
  });

  it('has the count of attended days and the lower median of first entries', async ({
    server,
    parent,
  }) => {
    const times = ['08:10', '07:50', '07:55', '08:00'];
    await server.postFeed(
      'attendance',
      times.map((time, index) =>
        buildAttendanceRecord('in', time, { date: `2025-03-0${index + 1}` }),
      ),
    );

    expect(await parent.getBody(`${CHILD_URL}/attendance`)).toMatchObject({
      attendedDayCount: 4,
      medianEntryTime: '07:55',
    });
  });
});
