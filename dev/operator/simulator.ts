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

interface Payment extends PaymentRequest {
  expiresAt: Date;
  result?: PaymentRecord;
  /** While set, the operator answers 404 about it. */
  isLost?: boolean;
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
  payments: Map<string, Payment>;
  banLists: Map<string, BanList>;
  /** While set, the operator's API answers 503. */
  isApiDown: boolean;
  /** Each child's previous card number. */
  replacedCards: Map<string, string>;
  /** The kopecks that each child's wallet lacks on the server, compared with the operator's books. */
  walletDifferences: Map<string, number>;
  unansweredBookings: Map<string, BookingRequest>;
  confirmedBookingIds: Set<string>;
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
    isApiDown: false,
    replacedCards: new Map(),
    walletDifferences: new Map(),
    unansweredBookings: new Map(),
    confirmedBookingIds: new Set(),
  };
}
