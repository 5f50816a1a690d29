import type { BooleanColumnWithDefault } from './columns.ts';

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
}
