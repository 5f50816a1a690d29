import { expect, it } from 'vitest';
import { ReadCoalescer } from './coalescer.ts';

async function joinItems(items) {
  return items.join('');
}

it('reads the concurrent items of each key with one call', async () => {
  const coalescer = new ReadCoalescer();

  const results = await Promise.all([
    coalescer.readTogether('first', 'a', joinItems),
    coalescer.readTogether('second', 'b', joinItems),
    coalescer.readTogether('first', 'c', joinItems),
  ]);

  expect(results).toEqual(['ac', 'b', 'ac']);
});

it('does not share a read that has already started', async () => {
  const coalescer = new ReadCoalescer();
  let laterResult;

  await coalescer.readTogether('key', 'a', async () => {
    laterResult = coalescer.readTogether('key', 'b', joinItems);
  });

  expect(await laterResult).toBe('b');
});
