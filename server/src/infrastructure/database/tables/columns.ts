import type { ColumnType, Generated } from 'kysely';

/** MySQL returns a BOOLEAN as 0 or 1. */
export type BooleanColumn = ColumnType<0 | 1, boolean, boolean>;
export type BooleanColumnWithDefault = ColumnType<0 | 1, boolean | undefined, boolean>;

export interface OutboxColumns<Channel> {
  id: Generated<number>;
  channel: Channel;
  dueAt: Date;
  attemptCount: Generated<number>;
  /** Whether `dueAt` ends a worker's lease rather than a backoff. */
  isLeased: BooleanColumnWithDefault;
}
