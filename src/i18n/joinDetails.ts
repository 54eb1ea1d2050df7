/** Joins the non-empty `details` into one line. */
export function joinDetails(details: readonly (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
