import type { TopUp, TopUpRequest } from '@balam/contract/topUps';
import type { BooleanColumnWithDefault } from './columns.ts';

export interface TopUpTables {
  topUps: TopUpRequest & {
    id: string;
    /** Null after the account is deleted. */
    parentId: number | null;
    idempotencyKey: string | null;
    creditedAmount: number | null;
    status: TopUp['status'];
    failureReason: TopUp['failureReason'];
    isDismissed: BooleanColumnWithDefault;
    providerRef: string | null;
    paymentUrl: string | null;
    createdAt: Date;
  };
}
