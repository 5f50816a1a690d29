import { useClockValue } from '@/common/hooks/useClockValue';

interface StartPartition<Item> {
  /** The earliest first. */
  upcoming: Item[];
  /** The latest first. */
  past: Item[];
}

/** Splits slots or bookings at the current time, because one can start after it was fetched. */
export function useStartPartition<Item extends { startsAt: string }>(
  items: Item[] = [],
): StartPartition<Item> {
  const earliestFirst = [...items].sort(
    (left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt),
  );
  const pastCount = useClockValue(
    (now) => items.filter(({ startsAt }) => Date.parse(startsAt) <= now).length,
  );
  return {
    upcoming: earliestFirst.slice(pastCount),
    past: earliestFirst.slice(0, pastCount).reverse(),
  };
}
