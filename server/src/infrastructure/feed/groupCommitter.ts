import { MAX_FEED_RECORD_COUNT } from '@balam/contract/limits';
import { chunk, difference, partition } from 'es-toolkit';
import pLimit from 'p-limit';
import type { ServerContext } from '../context.ts';
import { DatabaseUnavailableError, LockUnavailableError } from '../database/errors.ts';
import { noWaitPlugin } from '../database/noWaitPlugin.ts';
import { createAbandonedError } from '../http/deadline.ts';
import { commitSubmissions, type Submission } from './commit.ts';
import type { FeedStream, RecordOutcome } from './stream.ts';

// With the limits on large and slow requests, these leave parents half of the connection pool.
export const MAX_CONCURRENT_GROUP_COUNT = 6;
const MAX_CONCURRENT_LOCK_WAIT_COUNT = 4;
/** A stream's next group starts when its previous one has committed, or has run for this long. */
const MAX_GROUP_DELAY_MS = 40;

interface Member extends Submission {
  resolve: (outcomes: RecordOutcome[]) => void;
  reject: (error: unknown) => void;
}

/** Never splits a request, because a stream's rules can depend on the state after a whole one. */
function takeGroup(queue: Member[]): Member[] {
  let recordCount = 0;
  const endIndex = queue.findIndex(
    ({ records }) => (recordCount += records.length) > MAX_FEED_RECORD_COUNT,
  );
  return queue.splice(0, endIndex === -1 ? queue.length : endIndex);
}

/**
 * Commits the concurrent requests of a stream in one transaction, which costs about as much as that
 * of one request. A group waits for no row lock, and one that fails is split, so a request that
 * is blocked or fails affects no other.
 */
export class GroupCommitter {
  /** Has an entry for each stream whose queue is being drained. */
  private readonly queuesByStream = new Map<FeedStream, Member[]>();
  private readonly limitGroups = pLimit(MAX_CONCURRENT_GROUP_COUNT);
  private readonly limitLockWaits = pLimit(MAX_CONCURRENT_LOCK_WAIT_COUNT);

  constructor(private readonly context: ServerContext) {}

  /** Resolves with the outcomes of `submission` after its commit. */
  commitSubmission(stream: FeedStream, submission: Submission): Promise<RecordOutcome[]> {
    return new Promise((resolve, reject) => {
      const member = { resolve, reject, ...submission };
      const queue = this.queuesByStream.get(stream);
      if (queue) queue.push(member);
      else void this.drainQueue(stream, [member]);
    });
  }

  private async drainQueue(stream: FeedStream, queue: Member[]): Promise<void> {
    this.queuesByStream.set(stream, queue);
    while (queue.length > 0) await this.startGroup(stream, queue);
    this.queuesByStream.delete(stream);
  }

  /**
   * Resolves when the stream's next group can start. The group is taken only once it has a slot, so
   * groups grow as commits slow down.
   */
  private startGroup(stream: FeedStream, queue: Member[]): Promise<void> {
    return new Promise((resolve) => {
      void this.limitGroups(async () => {
        const timer = setTimeout(resolve, MAX_GROUP_DELAY_MS);
        await this.commitGroup(stream, takeGroup(queue));
        clearTimeout(timer);
        resolve();
      });
    });
  }

  private async commitGroup(stream: FeedStream, members: Member[]): Promise<void> {
    const [abandonedMembers, group] = partition(members, ({ isAbandoned }) =>
      Boolean(isAbandoned?.()),
    );
    for (const { reject } of abandonedMembers) reject(createAbandonedError());
    if (group.length === 0) return;

    try {
      const database = this.context.database.withPlugin(noWaitPlugin);
      const outcomes = await commitSubmissions({ ...this.context, database }, stream, group);
      for (const { records, resolve } of group) resolve(outcomes.splice(0, records.length));
    } catch (error) {
      await this.isolateFailure(stream, group, error);
    }
  }

  private async isolateFailure(stream: FeedStream, group: Member[], error: unknown): Promise<void> {
    if (error instanceof LockUnavailableError) return this.isolateBlockedMembers(stream, group);

    const isOutage = error instanceof DatabaseUnavailableError;
    if (group.length > 1 && !isOutage) return this.commitHalves(stream, group);
    for (const { reject } of group) reject(error);
  }

  private async isolateBlockedMembers(stream: FeedStream, group: Member[]): Promise<void> {
    let blockedMembers: Member[];
    try {
      blockedMembers = await this.findBlockedMembers(stream, group);
    } catch (error) {
      for (const { reject } of group) reject(error);
      return;
    }
    if (blockedMembers.length === 0) return this.commitHalves(stream, group);

    for (const member of blockedMembers) this.commitAfterLockWait(stream, member);
    await this.commitGroup(stream, difference(group, blockedMembers));
  }

  private async findBlockedMembers(stream: FeedStream, group: Member[]): Promise<Member[]> {
    if (group.length === 1) return group;

    const records = group.flatMap((member) => member.records);
    const blockedRecords = new Set(
      await stream.findBlockedRecords?.(records, this.context.database),
    );
    return group.filter((member) => member.records.some((record) => blockedRecords.has(record)));
  }

  private async commitHalves(stream: FeedStream, group: Member[]): Promise<void> {
    for (const half of chunk(group, Math.ceil(group.length / 2))) {
      await this.commitGroup(stream, half);
    }
  }

  private commitAfterLockWait(stream: FeedStream, member: Member): void {
    this.limitLockWaits(commitSubmissions, this.context, stream, [member]).then(
      member.resolve,
      member.reject,
    );
  }
}
