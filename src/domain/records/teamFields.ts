import { z } from 'zod';
import { SECTIONS } from '../access/sections';
import { id, name, server } from './field';

/** A member's record id is their user id. */
export const memberFields = {
  name: server(name),
  email: server(name),
  /** A key of the built-in roles, or the id of a custom role. */
  roleId: server(id),
  status: server(z.enum(['invited', 'active', 'removed'])),
};

export const roleFields = {
  name: server(name),
  sections: server(z.array(z.enum(SECTIONS)).max(SECTIONS.length)),
  seeMoney: server(z.boolean()),
};
