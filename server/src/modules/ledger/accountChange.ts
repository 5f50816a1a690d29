import type { Account } from './accountQueries.ts';
import type { LedgerEntry } from './queries.ts';

const MIN_FARE_COUNT = 2;

/** An account with what the entries of one request did to it. */
export interface AccountChange {
  account: Account;
  /** The highest balance after any of the entries. */
  peakBalance: number;
  latestOccurredAt: Date;
  /** The last ride that set `isLowFareAlerted`. */
  lowFareRide?: LedgerEntry;
}

export function isBelowMinFares(balance: number, ride: LedgerEntry): boolean {
  return balance < MIN_FARE_COUNT * Math.abs(ride.amount);
}

/** Adds `entry` to the balance of `change.account`, and records its effect in `change`. */
export function applyEntry(change: AccountChange, entry: LedgerEntry): void {
  const { account } = change;
  account.balance += entry.amount;
  change.peakBalance = Math.max(change.peakBalance, account.balance);
  if (entry.occurredAt > change.latestOccurredAt) change.latestOccurredAt = entry.occurredAt;

  if (entry.amount > 0) account.isLowFareAlerted = false;
  const isTransportRide = entry.type === 'transit' && account.kind === 'transport';
  if (isTransportRide && !account.isLowFareAlerted && isBelowMinFares(account.balance, entry)) {
    account.isLowFareAlerted = true;
    change.lowFareRide = entry;
  }
}
