import type { ServerContext } from '../context.ts';
import type { BackgroundTask } from '../jobs/scheduler.ts';
import {
  claimOutboxRows,
  deleteOutboxRows,
  rescheduleOutboxRows,
  type OutboxQueue,
} from './queries.ts';

/** Resolves with the time of the next attempt, or with null when the row is finished. */
export type Delivery = () => Promise<Date | null>;

export interface OutboxConsumer extends OutboxQueue {
  maxConcurrency: number;
  /** Whether feed batches write its rows, so that it should poll as soon as one commits. */
  wakesOnFeedCommit: boolean;
  /** Maps claimed row ids to deliveries. A row without one is obsolete and is deleted. */
  loadDeliveries: (context: ServerContext, rowIds: number[]) => Promise<Map<number, Delivery>>;
}

/** Bounds the delay of retries and of rows that another instance wrote. */
const POLL_INTERVAL_MS = 250;
/** Deliveries that finish within this window are recorded with one statement. */
const RESULT_BATCH_WINDOW_MS = 20;

/**
 * Delivers the rows of one outbox channel at least once. Deliveries run independently, so a slow
 * one delays no other.
 */
export class OutboxWorker implements BackgroundTask {
  private readonly activeDeliveries = new Set<Promise<void>>();
  private finishedRowIds: number[] = [];
  private retryTimesById = new Map<number, Date>();
  private isWakeRequested = false;
  private isStopping = false;
  private resumeLoop?: () => void;
  private loop?: Promise<void>;

  constructor(
    private readonly consumer: OutboxConsumer,
    private readonly context: ServerContext,
  ) {}

  start(): this {
    if (this.consumer.wakesOnFeedCommit) {
      this.context.events.on('feedBatchCommitted', this.wakeLoop);
    }
    this.loop = this.runLoop();
    return this;
  }

  async stop(): Promise<void> {
    this.context.events.off('feedBatchCommitted', this.wakeLoop);
    this.isStopping = true;
    this.wakeLoop();
    await this.loop;
    await Promise.all(this.activeDeliveries);
    await this.saveResults().catch(this.logError);
  }

  private readonly wakeLoop = (): void => {
    this.isWakeRequested = true;
    this.resumeLoop?.();
  };

  /** A row that an error leaves unrecorded becomes due again when its lease ends. */
  private readonly logError = (error: unknown): void => {
    this.context.logger.error(
      { err: error, channel: this.consumer.channel },
      'Outbox worker failed',
    );
  };

  private async runLoop(): Promise<void> {
    const pollTimer = setInterval(this.wakeLoop, POLL_INTERVAL_MS);
    while (!this.isStopping) {
      this.isWakeRequested = false;
      await Promise.all([
        this.saveResults().catch(this.logError),
        this.startDueDeliveries().catch(this.logError),
      ]);
      if (!this.isWakeRequested) await new Promise<void>((resolve) => (this.resumeLoop = resolve));
    }
    clearInterval(pollTimer);
  }

  private async startDueDeliveries(): Promise<void> {
    const { consumer, context } = this;
    const capacity = consumer.maxConcurrency - this.activeDeliveries.size;
    if (capacity === 0) return;

    const rowIds = await claimOutboxRows(
      context.database,
      consumer,
      capacity,
      context.clock.getNow(),
    );
    if (rowIds.length === 0) return;

    const deliveries = await consumer.loadDeliveries(context, rowIds);
    for (const rowId of rowIds) {
      const promise = this.runDelivery(rowId, deliveries.get(rowId))
        .catch(this.logError)
        .finally(() => this.activeDeliveries.delete(promise));
      this.activeDeliveries.add(promise);
    }
  }

  private async runDelivery(rowId: number, delivery: Delivery | undefined): Promise<void> {
    const retryAt = await delivery?.();
    const isFirstResult = this.finishedRowIds.length + this.retryTimesById.size === 0;
    if (isFirstResult) setTimeout(this.wakeLoop, RESULT_BATCH_WINDOW_MS);

    if (retryAt) this.retryTimesById.set(rowId, retryAt);
    else this.finishedRowIds.push(rowId);
  }

  private async saveResults(): Promise<void> {
    const { finishedRowIds, retryTimesById, consumer, context } = this;
    this.finishedRowIds = [];
    this.retryTimesById = new Map();
    await deleteOutboxRows(context.database, consumer.table, finishedRowIds);
    await rescheduleOutboxRows(context.database, consumer.table, retryTimesById);
  }
}
