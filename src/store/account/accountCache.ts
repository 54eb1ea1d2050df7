import { z } from 'zod';
import { PLAN_IDS } from '@/domain/access/plans';
import { SECTIONS } from '@/domain/access/sections';
import type { Membership } from '@/domain/server/syncCallables';
import type { Preference } from '../preferences';
import type { AccountUser } from './accountServer';

const noticeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('removed'), workshopName: z.string(), unsentCount: z.int() }),
  z.object({ type: z.literal('sessionEnded') }),
]);

export type AccountNotice = z.infer<typeof noticeSchema>;

/** The server's last responses, stored so that the app starts signed in while offline. */
export interface AccountCache {
  user: AccountUser | null;
  /** Null until the server has responded for `user`. */
  memberships: Membership[] | null;
  /** Kept until the user dismisses it. */
  notice: AccountNotice | null;
}

export const accountCachePreference: Preference<AccountCache> = {
  key: 'account',
  schema: z.object({
    user: z
      .object({
        uid: z.string(),
        email: z.string().nullable(),
        emailVerified: z.boolean(),
        phoneNumber: z.string().nullable(),
        displayName: z.string().nullable(),
      })
      .nullable(),
    memberships: z
      .object({
        workshopId: z.string(),
        workshopName: z.string(),
        access: z.object({
          sections: z.array(z.enum(SECTIONS)),
          seeMoney: z.boolean(),
          owner: z.boolean(),
        }),
        plan: z.enum(PLAN_IDS),
        planUntil: z.number().nullable(),
        canSync: z.boolean(),
      })
      .array()
      .nullable(),
    notice: noticeSchema.nullable(),
  }),
  fallback: { user: null, memberships: null, notice: null },
};
