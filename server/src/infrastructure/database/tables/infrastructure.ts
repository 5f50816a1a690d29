import type { OutboxColumns } from './columns.ts';

export interface InfrastructureTables {
  quotas: {
    keyHash: Buffer;
    usageTimesJson: string;
    expiresAt: Date;
  };
  operatorOutbox: OutboxColumns<'payment' | 'bans' | 'booking'> & {
    /** The id of a top-up, a child or a booking, according to `channel`. */
    subjectId: string;
  };
}
