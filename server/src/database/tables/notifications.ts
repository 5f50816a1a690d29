import type { PushPlatform } from '@balam/contract/notifications';
import type { BooleanColumnWithDefault, OutboxColumns } from './columns.ts';

export interface NotificationTables {
  notifications: {
    parentId: number;
    /** A version 7 UUID, so id order is creation order. */
    id: string;
    childId: string;
    detailsJson: string;
    createdAt: Date;
    isRead: BooleanColumnWithDefault;
  };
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
  };
}
