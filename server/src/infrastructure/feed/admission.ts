import type { FastifyReply } from 'fastify';
import { restartDeadline } from '../http/deadline.ts';
import { ApiError, RATE_LIMITED } from '../http/errors.ts';

const FEED_QUEUE_FULL = {
  ...RATE_LIMITED,
  message: { ...RATE_LIMITED.message, en: 'The feed queue is full; retry the request' },
};

export interface AdmissionLimits {
  maxActiveCount: number;
  maxWaitingCount: number;
}

/** Queues requests before their bodies are read, which bounds memory. */
export class AdmissionQueue {
  private readonly activeReplies = new Set<FastifyReply>();
  private readonly workingReplies = new Set<FastifyReply>();
  /** In arrival order. */
  private readonly continuationsByReply = new Map<FastifyReply, () => void>();

  constructor(private readonly limits: AdmissionLimits) {}

  /** Calls `continueRequest` when a slot is free, unless the request is abandoned first. */
  admitRequest(reply: FastifyReply, continueRequest: () => void): void {
    const { maxActiveCount, maxWaitingCount } = this.limits;
    const requestCount = this.activeReplies.size + this.continuationsByReply.size;
    if (requestCount >= maxActiveCount + maxWaitingCount) {
      throw new ApiError(FEED_QUEUE_FULL, { retryAfterSeconds: 1 });
    }

    reply.raw.on('close', () => {
      this.continuationsByReply.delete(reply);
      if (!this.workingReplies.has(reply)) this.releaseSlot(reply);
    });
    this.continuationsByReply.set(reply, continueRequest);
    this.startWaitingRequests();
  }

  /** Keeps the request's slot until `work` settles, also when its client disconnects. */
  async holdSlot<Result>(reply: FastifyReply, work: Promise<Result>): Promise<Result> {
    this.workingReplies.add(reply);
    try {
      const result = await work;
      this.reportProgress();
      return result;
    } finally {
      this.workingReplies.delete(reply);
      this.releaseSlot(reply);
    }
  }

  /** A waiting request times out only when the queue has stopped moving. */
  reportProgress(): void {
    for (const reply of this.continuationsByReply.keys()) restartDeadline(reply);
  }

  private releaseSlot(reply: FastifyReply): void {
    this.activeReplies.delete(reply);
    this.startWaitingRequests();
  }

  private startWaitingRequests(): void {
    for (const [reply, continueRequest] of this.continuationsByReply) {
      if (this.activeReplies.size >= this.limits.maxActiveCount) return;
      this.continuationsByReply.delete(reply);
      this.activeReplies.add(reply);
      continueRequest();
    }
  }
}
