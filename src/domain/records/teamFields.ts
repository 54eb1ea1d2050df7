import { z } from 'zod';
import { SECTIONS } from '../access/sections';
import { id, instant, name, server } from './field';

/** The record id is the member's user id, or a random id for a pending invitation. */
export const memberFields = {
  name: server(name),
  email: server(name),
  /** A key of the built-in roles, or the id of a custom role. */
  roleId: server(id),
  status: server(z.enum(['invited', 'active', 'removed'])),
  /** Set only while `status` is "invited". */
  invitedBy: server(id.optional()),
  expiresAt: server(instant.optional()),
};

export const roleFields = {
  name: server(name),
  sections: server(z.array(z.enum(SECTIONS)).max(SECTIONS.length)),
  seeMoney: server(z.boolean()),
};
