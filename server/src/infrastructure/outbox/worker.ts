import { delay } from 'es-toolkit';
import type { ServerContext } from '../context.ts';
import type { BackgroundTask } from '../jobs/scheduler.ts';
import {
  claimOutboxRows,
  deleteOutboxRows,
  LEASE_DURATION_MS,
  rescheduleOutboxRows,
  type Lease,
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
/** The rows that become due or finish within this interval share the statements of one pass. */
const MIN_PASS_INTERVAL_MS = 30;
/** A backlog is claimed in parts, so that MySQL loads one part while another is being delivered. */
const MAX_CLAIM_SIZE = 500;
/** Longer than any delivery's timeout. */
const MIN_REMAINING_LEASE_MS = LEASE_DURATION_MS / 2;

/**
 * Delivers the rows of one outbox channel at least once. Deliveries run independently, so a slow
 * one delays no other.
 */
export class OutboxWorker implements BackgroundTask {
  private readonly activeDeliveries = new Map<Lease, Promise<void>>();
  private finishedRowIds: number[] = [];
  private retryTimesByLease = new Map<Lease, Date>();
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
    await Promise.all(this.activeDeliveries.values());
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
      const minIntervalEnd = delay(MIN_PASS_INTERVAL_MS);
      await Promise.all([
        this.saveResults().catch(this.logError),
        this.startDueDeliveries().catch(this.logError),
      ]);
      if (!this.isStopping) await minIntervalEnd;
      if (!this.isWakeRequested) await new Promise<void>((resolve) => (this.resumeLoop = resolve));
    }
    clearInterval(pollTimer);
  }

  private async startDueDeliveries(): Promise<void> {
    const { consumer, context } = this;
    const capacity = consumer.maxConcurrency - this.activeDeliveries.size;
    if (capacity === 0) return;

    const leases = await claimOutboxRows(context.database, consumer, {
      limit: Math.min(capacity, MAX_CLAIM_SIZE),
      now: context.clock.getNow(),
      activeLeases: [...this.activeDeliveries.keys()],
    });
    if (leases.length === 0) return;
    if (leases.length === MAX_CLAIM_SIZE) this.wakeLoop();

    const rowIds = leases.map(({ id }) => id);
    const loading = consumer.loadDeliveries(context, rowIds).catch(this.logError);
    for (const lease of leases) {
      const promise = loading
        .then((deliveries) => deliveries && this.runDelivery(lease, deliveries.get(lease.id)))
        .catch(this.logError)
        .finally(() => this.activeDeliveries.delete(lease));
      this.activeDeliveries.set(lease, promise);
    }
  }

  private async runDelivery(lease: Lease, delivery: Delivery | undefined): Promise<void> {
    // After a stall, another instance can already have delivered this row and later ones.
    const remainingLeaseMs = lease.dueAt.getTime() - this.context.clock.getNow().getTime();
    if (remainingLeaseMs < MIN_REMAINING_LEASE_MS) return;

    const retryAt = await delivery?.();
    if (retryAt) this.retryTimesByLease.set(lease, retryAt);
    else this.finishedRowIds.push(lease.id);
    this.wakeLoop();
  }

  private async saveResults(): Promise<void> {
    const { finishedRowIds, retryTimesByLease, consumer, context } = this;
    this.finishedRowIds = [];
    this.retryTimesByLease = new Map();
    await deleteOutboxRows(context.database, consumer.table, finishedRowIds);
    await rescheduleOutboxRows(context.database, consumer.table, retryTimesByLease);
  }
}
