import { z } from 'zod';
import { looksLikePhone } from '../clients/phone';

export const CODE_CHANNELS = ['email', 'phone'] as const;
export type CodeChannel = (typeof CODE_CHANNELS)[number];

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(200)
  .regex(z.regexes.html5Email)
  .regex(/@.+\./);

function convertToE164(text: string): string {
  // "(0)" is a trunk prefix. Any other leading zero is kept, because Italian numbers include it.
  return text
    .replace('(0)', '')
    .replace(/[^\d+]/g, '')
    .replace(/^00/, '+');
}

const phoneSchema = z
  .string()
  .max(40)
  .refine(looksLikePhone)
  .overwrite(convertToE164)
  .regex(/^\+[1-9]\d{6,14}$/);

/** Returns a lower-case e-mail address or an E.164 number, or undefined if `text` is invalid. */
export function normalizeAddress(channel: CodeChannel, text: string): string | undefined {
  const schema = channel === 'email' ? emailSchema : phoneSchema;
  return schema.safeParse(text).data;
}
