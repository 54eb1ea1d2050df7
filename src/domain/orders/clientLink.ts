import { z } from 'zod';
import type { Quote } from '../records/documentFields';
import { id } from '../records/field';
import type { OrderStatus } from '../records/orderFields';
import type { Callable } from '../server/callable';

/** Everything that the holder of a client link can read. */
export interface ClientOrder {
  number: number;
  status: OrderStatus;
  quote: Quote;
}

const linkRequestSchema = z.object({ workshopId: id, orderId: id });
type LinkRequest = z.infer<typeof linkRequestSchema>;

/** Returns the order's token, generating one if it has none. */
export const CREATE_CLIENT_LINK: Callable<LinkRequest, { token: string }> = {
  name: 'createClientLink',
  requestSchema: linkRequestSchema,
};

/** Replaces the order's token, and returns the new one. */
export const REVOKE_CLIENT_LINK: Callable<LinkRequest, { token: string }> = {
  name: 'revokeClientLink',
  requestSchema: linkRequestSchema,
};

/** Needs no sign-in. `order` is null for a malformed, unknown or revoked `token` alike. */
export const GET_CLIENT_ORDER: Callable<{ token: string }, { order: ClientOrder | null }> = {
  name: 'getClientOrder',
  requestSchema: z.object({ token: z.string() }),
};

/** `token` is in the fragment, which browsers omit from requests, access logs and referrers. */
export function buildClientLink(siteUrl: string, token: string): string {
  return `${siteUrl}/order/#${token}`;
}
