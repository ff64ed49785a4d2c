export const unique = <T>(values: Iterable<T>): T[] => [...new Set(values)];

export function groupBy<T, K>(
  values: Iterable<T>,
  keyOf: (value: T) => K,
): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const value of values) {
    const key = keyOf(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

export const byId = <T extends { id: string }>(
  records: readonly T[],
): Map<string, T> => new Map(records.map(record => [record.id, record]));

export function chunk<T>(values: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(values.length / size) }, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );
}

export interface Page<T> {
  data: T[];
  next: string | null;
}
