import type { TopUp, TopUpRequest } from '@balam/contract/topUps';

export interface TopUpTables {
  topUps: TopUpRequest & {
    id: string;
    /** Null after the account is deleted. */
    parentId: number | null;
    idempotencyKey: string | null;
    creditedAmount: number | null;
    status: TopUp['status'];
    providerRef: string | null;
    paymentUrl: string | null;
    createdAt: Date;
  };
}
