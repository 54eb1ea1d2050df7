type EntryOf<R, Name extends string> = `${Name}:key` extends keyof R
  ? NonNullable<R[`${Name}:key`]>
  : never;

/** The live entries of a keyed field. Ids sort by age, so the oldest comes first. */
export function keyedEntries<R extends object, Name extends string>(
  row: R,
  field: Name,
): [key: string, value: EntryOf<R, Name>][] {
  const prefix = `${field}:`;
  return Object.entries(row)
    .filter(([name, value]) => name.startsWith(prefix) && value != null)
    .map(([name, value]): [string, EntryOf<R, Name>] => [name.slice(prefix.length), value])
    .sort(([a], [b]) => (a < b ? -1 : 1));
}
