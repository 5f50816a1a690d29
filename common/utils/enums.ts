/** Looks up an enum value of a response, which a newer server can have added after this release. */
export function getEnumEntry<Key extends string, Entry>(
  entries: Record<Key, Entry>,
  value: string,
  defaultEntry: NoInfer<Entry>,
): Entry {
  return (entries as Partial<Record<string, Entry>>)[value] ?? defaultEntry;
}
