import { createHash } from 'node:crypto';

/** Returns hex, so the result is also a valid Firestore document id. */
export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
