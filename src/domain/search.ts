/** Lower case without accents, so that "grun" finds "Grün". */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** A test of whether folded text holds every word of the query. */
export function wordMatcher(query: string): (folded: string) => boolean {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return folded => words.every(word => folded.includes(word));
}

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

export function byName(a: { name: string }, b: { name: string }): number {
  return collator.compare(a.name, b.name);
}
