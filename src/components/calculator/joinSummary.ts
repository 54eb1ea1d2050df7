/** Joins the non-empty `parts` into one line. Returns `fallback` if there are none. */
export function joinSummary(parts: readonly (string | null | undefined)[], fallback = ''): string {
  const nonEmptyParts = parts.filter(Boolean);
  return nonEmptyParts.length > 0 ? nonEmptyParts.join(' · ') : fallback;
}
