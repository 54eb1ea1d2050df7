import { z } from 'zod';
import { PLAN_IDS } from '../access/plans';
import { Refusal } from '../refusal';
import { SyncStop } from '../sync/protocol';

/** The contract of one callable function, shared by the app and the server. */
export interface Callable<Request, Response> {
  name: string;
  requestSchema: z.ZodType<Request>;
  /** Never set. It carries the `Response` type to callers and handlers. */
  responseType?: Response;
}

const errorDetailsSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('stop'),
    reason: z.enum(['notMember', 'plan', 'outdated']),
    plan: z.enum(PLAN_IDS).nullish(),
  }),
  z.object({
    type: z.literal('refusal'),
    textKey: z.templateLiteral([z.string(), ':', z.string()]),
    values: z.record(z.string(), z.union([z.string(), z.number()])),
  }),
]);

/** Returns the wire form of a `SyncStop` or `Refusal`, and null for any other `error`. */
export function encodeErrorDetails(error: unknown): z.infer<typeof errorDetailsSchema> | null {
  if (error instanceof SyncStop) {
    return { type: 'stop', reason: error.reason, plan: error.plan ?? null };
  }
  if (error instanceof Refusal) {
    return { type: 'refusal', textKey: error.textKey, values: error.values };
  }
  return null;
}

/** Returns null if `details` was not produced by `encodeErrorDetails`. */
export function decodeErrorDetails(details: unknown): SyncStop | Refusal | null {
  const { data } = errorDetailsSchema.safeParse(details);
  if (!data) {
    return null;
  }
  if (data.type === 'stop') {
    return new SyncStop(data.reason, data.plan ?? undefined);
  }
  return new Refusal(data.textKey, data.values);
}
