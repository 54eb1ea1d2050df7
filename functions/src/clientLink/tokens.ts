import { randomBytes } from 'node:crypto';
import { update } from '@/domain/records/change';
import { Refusal } from '@/domain/refusal';
import { authorizeSync, readLiveRow } from '@/domain/sync/authorization';
import type { WorkshopDatabase } from '@/domain/sync/database';
import { PROTOCOL } from '@/domain/sync/protocol';
import { commitServerChanges } from '@/domain/sync/serverChanges';

const TOKEN_BYTE_COUNT = 16;

/** Hexadecimal, because messengers cut a trailing "-" or "_" from a link. */
export const TOKEN_PATTERN = /^[0-9a-f]{32}$/;

interface TokenRequest {
  userId: string;
  orderId: string;
  /** Replaces an existing token instead of returning it. */
  shouldRegenerate: boolean;
}

export function issueToken(
  workshop: WorkshopDatabase,
  { userId, orderId, shouldRegenerate }: TokenRequest,
  now: number,
): Promise<string> {
  return workshop.write(async reader => {
    const { access } = await authorizeSync(reader, userId, PROTOCOL, now);
    // The token gives access to the quote, so it counts as money.
    if (!access.seeMoney || !access.sections.includes('orders')) {
      throw new Refusal('common:errors.notAllowed');
    }
    const order = await readLiveRow(reader, 'order', orderId);
    if (!order) {
      throw new Refusal('documents:link.notSynced');
    }
    if (order.publicToken && !shouldRegenerate) {
      return { result: order.publicToken };
    }
    const publicToken = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
    const changes = [update('order', orderId, { publicToken })];
    return { result: publicToken, commit: await commitServerChanges(reader, changes, now) };
  });
}
