import { expect } from 'vitest';
import {
  buildAttendanceRecord,
  buildPurchaseRecord,
  buildTopUpRecord,
  LOAN,
} from '../../../../tests/support/records.ts';
import { CHILD_URL, it } from '../../../../tests/support/server/fixtures.ts';

const CAUSED_TYPES = ['entry', 'exit', 'libraryDue', 'lowBalance', 'spend', 'topup'];

async function causeEachType(server) {
  await server.postFeed('attendance', [
    buildAttendanceRecord('in', '07:58'),
    buildAttendanceRecord('out', '14:10'),
  ]);
  await server.postFeed('transactions', buildPurchaseRecord({ price: 40_000 }));
  await server.postFeed('transactions', buildTopUpRecord());
  await server.postFeed('library-loans', LOAN);
  await server.runJob('send-library-reminders');
}

it.for([
  ['entryExit', ['entry', 'exit']],
  ['spending', ['spend']],
  ['lowBalance', ['lowBalance']],
  ['library', ['libraryDue']],
])('omits with %s off exactly %j', async ([toggle, expectedOmissions], { server, parent }) => {
  await parent.patch(CHILD_URL, { notify: { [toggle]: false } });

  await causeEachType(server);

  const receivedTypes = (await parent.getBody('/notifications')).items.map(({ type }) => type);
  expect(CAUSED_TYPES.filter((type) => !receivedTypes.includes(type))).toEqual(expectedOmissions);
});
