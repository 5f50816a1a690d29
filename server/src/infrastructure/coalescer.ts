import { setImmediate } from 'node:timers/promises';

/**
 * Merges the reads with one key that are requested in one turn of the event loop, as those of a
 * cold start's parallel requests are. The read starts after all of them, so it is never stale.
 */
export class ReadCoalescer<Item, Result> {
  private readonly batchesByKey = new Map<string, { items: Item[]; result: Promise<Result> }>();

  /** Resolves with the result of one call of `readItems`, which gets the `item` of every caller. */
  readTogether(
    key: string,
    item: Item,
    readItems: (items: Item[]) => Promise<Result>,
  ): Promise<Result> {
    const batch = this.batchesByKey.get(key);
    if (batch) {
      batch.items.push(item);
      return batch.result;
    }

    const items = [item];
    const result = setImmediate().then(() => {
      this.batchesByKey.delete(key);
      return readItems(items);
    });
    this.batchesByKey.set(key, { items, result });
    return result;
  }
}
