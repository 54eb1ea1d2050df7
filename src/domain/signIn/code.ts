export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

/** Removes spaces and dashes. Returns undefined unless `CODE_LENGTH` digits remain. */
export function normalizeCode(text: string): string | undefined {
  const code = text.replace(/[\s-]/g, '');
  return /^\d+$/.test(code) && code.length === CODE_LENGTH ? code : undefined;
}
