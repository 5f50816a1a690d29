import { chunk } from 'es-toolkit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context.ts';
import { restartDeadline } from '../http/deadline.ts';
import { AdmissionQueue, type AdmissionLimits } from './admission.ts';
import { commitSubmissions, type Submission } from './commit.ts';
import { GroupCommitter } from './groupCommitter.ts';
import type { FeedStream, RecordOutcome } from './stream.ts';

/** Each kind of request has its own queue, so neither an import nor a heartbeat delays live events. */
type QueueName = 'small' | 'large' | 'slow';

interface FeedQueue {
  admission: AdmissionQueue;
  commitSubmission: (
    stream: FeedStream,
    submission: Submission,
    reply: FastifyReply,
  ) => Promise<RecordOutcome[]>;
}

const MAX_SMALL_BODY_BYTES = 16 * 1024;
const SLOW_RECORDS_PER_TRANSACTION = 4;

export const ADMISSION_LIMITS: Record<QueueName, AdmissionLimits> = {
  small: { maxActiveCount: 1024, maxWaitingCount: 0 },
  large: { maxActiveCount: 4, maxWaitingCount: 128 },
  slow: { maxActiveCount: 1, maxWaitingCount: 256 },
};

export function getQueueName(stream: FeedStream, { headers }: FastifyRequest): QueueName {
  if (stream.isSlow) return 'slow';
  return Number(headers['content-length']) <= MAX_SMALL_BODY_BYTES ? 'small' : 'large';
}

function createSlowQueue(context: ServerContext): FeedQueue {
  const admission = new AdmissionQueue(ADMISSION_LIMITS.slow);
  return {
    admission,
    async commitSubmission(stream, submission, reply) {
      const outcomes: RecordOutcome[] = [];
      for (const records of chunk(submission.records, SLOW_RECORDS_PER_TRANSACTION)) {
        outcomes.push(...(await commitSubmissions(context, stream, [{ ...submission, records }])));
        restartDeadline(reply);
        admission.reportProgress();
      }
      return outcomes;
    },
  };
}

export function createFeedQueues(context: ServerContext): Record<QueueName, FeedQueue> {
  const groupCommitter = new GroupCommitter(context);
  return {
    small: {
      admission: new AdmissionQueue(ADMISSION_LIMITS.small),
      commitSubmission: (stream, submission) => groupCommitter.commitSubmission(stream, submission),
    },
    large: {
      admission: new AdmissionQueue(ADMISSION_LIMITS.large),
      commitSubmission: (stream, submission) => commitSubmissions(context, stream, [submission]),
    },
    slow: createSlowQueue(context),
  };
}
