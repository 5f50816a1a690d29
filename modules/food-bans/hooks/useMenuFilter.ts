import type { MenuItem } from '@balam/contract/foodBans';
import { useState } from 'react';
import { matchesSearch } from '../utils/matchesSearch';

export const MENU_TABS = ['menu', 'banned'] as const;

interface Filter {
  tab: (typeof MENU_TABS)[number];
  search: string;
}

interface MenuFilter extends Filter {
  rows: MenuItem[];
  changeFilter: (changes: Partial<Filter>) => void;
  /** Keeps the current rows at their indexes until the filter changes, whatever happens to their bans. */
  pinRows: () => void;
}

export function useMenuFilter(items: MenuItem[]): MenuFilter {
  const [filter, setFilter] = useState<Filter>({ tab: 'menu', search: '' });
  const [pinnedRows, setPinnedRows] = useState<MenuItem[]>([]);
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const pinnedIds = new Set(pinnedRows.map(({ id }) => id));

  // The server omits a dish that is neither on the menu nor banned.
  function getCurrentItem(row: MenuItem): MenuItem {
    return itemsById.get(row.id) ?? { ...row, active: false, ban: null, isUnbanPending: false };
  }

  function matchesFilter({ name, category, ban, isUnbanPending }: MenuItem): boolean {
    const isInTab = filter.tab === 'menu' || ban !== null || isUnbanPending;
    return isInTab && matchesSearch(`${name} ${category}`, filter.search);
  }

  function changeFilter(changes: Partial<Filter>): void {
    setFilter({ ...filter, ...changes });
    setPinnedRows([]);
  }

  const rows = [
    ...pinnedRows.map(getCurrentItem),
    ...items.filter((item) => !pinnedIds.has(item.id) && matchesFilter(item)),
  ];
  return { ...filter, rows, changeFilter, pinRows: () => setPinnedRows(rows) };
}
