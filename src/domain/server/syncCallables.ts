import { z } from 'zod';
import type { PlanId } from '../access/plans';
import type { Access } from '../access/sections';
import {
  pullRequestSchema,
  pushRequestSchema,
  type PullReply,
  type PullRequest,
  type PushReply,
  type PushRequest,
} from '../sync/protocol';
import type { Callable } from './callable';

export const PUSH: Callable<PushRequest, PushReply> = {
  name: 'push',
  requestSchema: pushRequestSchema,
};

export const PULL: Callable<PullRequest, PullReply> = {
  name: 'pull',
  requestSchema: pullRequestSchema,
};

/** A workshop in which the caller is an active member. */
export interface Membership {
  workshopId: string;
  workshopName: string;
  access: Access;
  plan: PlanId;
  /** When the subscription expires; null for a plan with no expiry. */
  planUntil: number | null;
  /** Whether `plan` lets this member sync. */
  canSync: boolean;
}

export const LIST_WORKSHOPS: Callable<object, { memberships: Membership[] }> = {
  name: 'listWorkshops',
  requestSchema: z.object({}),
};

/** Grants the first upload of a workshop to exactly one of the owner's devices. Idempotent. */
export const CLAIM_UPLOAD: Callable<
  Pick<PushRequest, 'protocol' | 'workshopId' | 'deviceId'>,
  { isGranted: boolean }
> = {
  name: 'claimUpload',
  requestSchema: pushRequestSchema.pick({ protocol: true, workshopId: true, deviceId: true }),
};
