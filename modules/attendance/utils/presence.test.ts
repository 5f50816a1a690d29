import { buildDay } from '@/tests/support/app/responses';
import { buildInstant } from '@/tests/support/records';
import { getPresenceStatus } from './presence';

function getStatus(eventDescriptions, fetchedAt, now) {
  return getPresenceStatus(buildDay(eventDescriptions), {
    fetchedAt: Date.parse(fetchedAt),
    now: Date.parse(now),
    utcOffsetMinutes: 180,
  });
}

it.each([
  [['in 07:58'], '12:00:00', '12:02:00', 'atSchool'],
  [['in 07:58'], '12:00:00', '12:02:01', 'lastEntry'],
  [['in 07:58'], '17:58:00', '17:58:00', 'atSchool'],
  [['in 07:58'], '17:58:01', '17:58:01', 'lastEntry'],
  [['in 15:00'], '12:00:00', '12:00:00', 'lastEntry'],
  [['in 07:58'], '12:00:00', '09:00:00', 'lastEntry'],
  [['in 07:58', 'out 14:10'], '15:00:00', '15:00:00', 'left'],
  [['in 07:58', 'out 14:10'], '15:00:00', '16:00:00', 'lastExit'],
  [[], '07:00:00', '07:00:00', 'noEntry'],
  [[], '07:00:00', '09:00:00', 'lastNoEntry'],
])(
  'reports %j, fetched at %s, at %s as %s',
  (eventDescriptions, fetchTime, currentTime, expected) => {
    expect(getStatus(eventDescriptions, buildInstant(fetchTime), buildInstant(currentTime))).toBe(
      expected,
    );
  },
);

it("reports fresh data as unknown after the school's midnight", () => {
  expect(
    getStatus(['in 23:00'], buildInstant('23:59:50'), buildInstant('00:00', '2025-03-05')),
  ).toBe('unknown');
});
