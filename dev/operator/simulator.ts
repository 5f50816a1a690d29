import type { ChildRecord } from '@balam/contract/children';
import type {
  BanList,
  BookingRequest,
  PaymentRecord,
  PaymentRequest,
} from '@balam/contract/operator';
import type { Clock } from '@balam/server/infrastructure/context';
import type { PostFeed } from './feedClient.ts';

export interface SmsMessage {
  phone: string;
  text: string;
}

/** The in-memory state of the simulated operator and SMS gateway. */
export interface Simulator {
  clock: Clock;
  postFeed: PostFeed;
  children: ChildRecord[];
  /** The school's unsent records while its feed is stopped; null while it runs. */
  heldRequests: { stream: string; records: object[] }[] | null;
  smsMessages: SmsMessage[];
  /** The address of the payment page and the images, as a phone reaches it. */
  publicUrl: string;
  payments: Map<string, PaymentRequest & { expiresAt: Date; result?: PaymentRecord }>;
  banLists: Map<string, BanList>;
  unansweredBookings: Map<string, BookingRequest>;
}

export function createSimulator(
  options: Pick<Simulator, 'clock' | 'postFeed' | 'publicUrl'>,
): Simulator {
  return {
    ...options,
    children: [],
    heldRequests: null,
    smsMessages: [],
    payments: new Map(),
    banLists: new Map(),
    unansweredBookings: new Map(),
  };
}
