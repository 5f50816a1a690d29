import { getDateAtOffset } from '@/common/utils/calendar';
import { getFreshness, getKnownThrough } from '@/common/utils/freshness';
import { buildDay } from '@/tests/support/app/responses';
import { buildInstant } from '@/tests/support/records';
import { getPresenceStatus } from './presence';

function getStatus(day, fetchedAt, currentInstant, syncedThrough = null) {
  const times = { fetchedAt: Date.parse(fetchedAt), syncedThrough };
  const now = Date.parse(currentInstant);
  const freshness = {
    level: getFreshness(times, now),
    knownDate: getDateAtOffset(getKnownThrough(times), 180),
  };
  return getPresenceStatus(day, { now, today: getDateAtOffset(now, 180), freshness });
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
    expect(
      getStatus(buildDay(eventDescriptions), buildInstant(fetchTime), buildInstant(currentTime)),
    ).toBe(expected);
  },
);

it("reports fresh data as unknown after the school's midnight", () => {
  expect(
    getStatus(
      buildDay(['in 23:00']),
      buildInstant('23:59:50'),
      buildInstant('00:00', '2025-03-05'),
    ),
  ).toBe('unknown');
});

it.each([
  [[], '07:58', '08:00', 'noEntry'],
  [[], '07:55', '08:00', 'lastNoEntry'],
  [['in 07:58'], '11:50', '12:00', 'atSchool'],
  [['in 07:58'], '11:49', '12:00', 'delayed'],
  [[], '06:00', '07:14', 'lastNoEntry'],
  [[], '06:00', '07:15', 'delayed'],
  [['in 07:58'], '12:00', '14:20', 'delayed'],
  [['in 07:58'], '12:00', '14:21', 'lastEntry'],
])('reports %j, synced through %s, at %s as %s', (events, syncTime, currentTime, expected) => {
  const now = buildInstant(currentTime);

  expect(getStatus(buildDay(events), now, now, buildInstant(syncTime))).toBe(expected);
});

it('keeps a missed entry while the feed is delayed', () => {
  const now = buildInstant('12:00');

  expect(getStatus(buildDay([], { status: 'missed' }), now, now, buildInstant('09:00'))).toBe(
    'missed',
  );
});
