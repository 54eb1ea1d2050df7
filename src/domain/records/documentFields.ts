import { z } from 'zod';
import { id, instant, money, name } from './field';

export const DOCUMENT_TYPES = ['quote', 'invoice', 'deliveryNote'] as const;

export const documentFields = {
  orderId: money(id),
  type: money(z.enum(DOCUMENT_TYPES)),
  number: money(name),
  issuedAt: money(instant),
};
