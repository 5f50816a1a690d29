export interface Section<Item> {
  key: string;
  title?: string;
  isHighlighted?: boolean;
  data: Item[];
  /** Shown while `data` is empty. */
  emptyText?: string;
}

/** Groups `items` by key, in the order in which the keys first appear. */
export function groupIntoSections<Item>(
  items: Item[],
  getKey: (item: Item) => string,
  formatTitle: (key: string) => string = (key) => key,
): Section<Item>[] {
  const sections = new Map<string, Section<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const section = sections.get(key) ?? { key, title: formatTitle(key), data: [] };
    section.data.push(item);
    sections.set(key, section);
  }
  return [...sections.values()];
}

export function createSingleSection<Item>(items: Item[] = []): Section<Item>[] {
  return items.length === 0 ? [] : [{ key: 'all', data: items }];
}
