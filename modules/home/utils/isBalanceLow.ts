import type { Child } from '@balam/contract/children';

export function isBalanceLow({ balances, lowBalanceThreshold }: Child): boolean {
  return balances.wallet < lowBalanceThreshold;
}
