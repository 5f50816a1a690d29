import { FakeStorage } from '@/dev/fakes/fakeStorage';
import {
  MAX_ENTRY_COUNT,
  MAX_ENTRY_LENGTH,
  MAX_TOTAL_LENGTH,
  ResponseCache,
} from './responseCache';

const CURRENT_ROW =
  '{"formatVersion":2,"sessionId":"s1","response":{"endpointName":"getUnreadCount","data":3,"fulfilledTimeStamp":1000}}';

async function loadRow(text) {
  const storage = new FakeStorage({ 'response:key': text });
  const cache = new ResponseCache(storage);
  await cache.loadResponses('s1');
  return { response: cache.getResponse('key'), storageKeys: await storage.getAllKeys() };
}

/** Saves one response of each length, oldest first, and returns the indexes that stay stored. */
async function saveResponses(dataLengths) {
  const storage = new FakeStorage();
  const cache = new ResponseCache(storage);
  for (const [index, length] of dataLengths.entries()) {
    await cache.saveResponse('s1', String(index), {
      endpointName: 'name',
      data: 'x'.repeat(length),
      fulfilledTimeStamp: index,
    });
  }
  return (await storage.getAllKeys()).map((key) => Number(key.replace('response:', '')));
}

it('reads a row of the current format version', async () => {
  expect((await loadRow(CURRENT_ROW)).response).toEqual({
    endpointName: 'getUnreadCount',
    data: 3,
    fulfilledTimeStamp: 1000,
  });
});

it.each([
  ['truncated', CURRENT_ROW.slice(0, 40)],
  ['of another format version', CURRENT_ROW.replace(':2,', ':1,')],
  ['of another session', CURRENT_ROW.replace('s1', 's2')],
  ['without data', CURRENT_ROW.replace('"data":3,', '')],
])('discards a row that is %s', async (_description, text) => {
  expect(await loadRow(text)).toEqual({ response: undefined, storageKeys: [] });
});

it('does not store a row that Android could not read', async () => {
  expect(await saveResponses([MAX_ENTRY_LENGTH, 10])).toEqual([1]);
});

it('evicts the largest row when the total is too large', async () => {
  const length = MAX_TOTAL_LENGTH / 3;

  expect(await saveResponses([10, length, length + 1, length])).toEqual([0, 1, 3]);
});

it('evicts the oldest row when there are too many', async () => {
  const indexes = await saveResponses(Array(MAX_ENTRY_COUNT + 1).fill(10));

  expect(indexes).toEqual(Array.from({ length: MAX_ENTRY_COUNT }, (_, index) => index + 1));
});
