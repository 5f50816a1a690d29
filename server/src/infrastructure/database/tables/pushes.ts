import type { PushPlatform } from '@balam/contract/notifications';
import type { OutboxColumns } from './columns.ts';

export interface PushTables {
  pushTokens: {
    sessionId: number;
    parentId: number;
    platform: PushPlatform;
    token: string;
    registeredAt: Date;
  };
  pushOutbox: OutboxColumns<PushPlatform> & {
    sessionId: number;
    parentId: number;
    notificationId: string;
    /** A push waits while an earlier one with the same session and key is being sent. */
    orderingKey: string | null;
  };
}
