import type { ChildRecord } from '@balam/contract/children';
import type { Clock } from '@balam/server/context';
import type { PostFeed } from './feedClient.ts';

export interface SmsMessage {
  phone: string;
  text: string;
}

/** The in-memory state of the simulated operator and SMS gateway. */
export interface Simulator {
  clock: Clock;
  postFeed: PostFeed;
  pupils: ChildRecord[];
  smsMessages: SmsMessage[];
}

export function createSimulator(options: Pick<Simulator, 'clock' | 'postFeed'>): Simulator {
  return { ...options, pupils: [], smsMessages: [] };
}
