import { BUILT_IN_ROLES } from '@/domain/access/sections';
import { create } from '@/domain/records/change';
import { createUser, createWorkshop } from '../../dev/server/fixtures';

/** The access of each active member. `accountant` is a custom role. */
export const MEMBER_ACCESS = {
  operator: BUILT_IN_ROLES.operator,
  storekeeper: BUILT_IN_ROLES.storekeeper,
  accountant: { sections: ['clients', 'finance'], seeMoney: true },
  coowner: BUILT_IN_ROLES.coowner,
  owner: BUILT_IN_ROLES.owner,
};

export const MEMBERS = Object.keys(MEMBER_ACCESS);
export const SIGNED_IN = ['stranger', 'otherOwner', 'invited', 'removed', ...MEMBERS];
/** The owner is last, so that a destructive call affects no other actor's test. */
export const ACTORS = ['signedOut', ...SIGNED_IN];

export function hasSection(actor, sections) {
  return sections.some(section => MEMBER_ACCESS[actor]?.sections.includes(section));
}

/** Creates a workshop and one user per actor. `users.signedOut` is null. */
export async function createActors() {
  const [workshop, otherWorkshop] = await Promise.all([createWorkshop(), createWorkshop()]);
  await workshop.saveChanges([
    create('role', 'accountant', { name: 'Accountant', ...MEMBER_ACCESS.accountant }),
  ]);
  const users = {
    signedOut: null,
    stranger: await createUser(),
    otherOwner: otherWorkshop.owner,
    invited: await workshop.addMember('coowner', 'invited'),
    removed: await workshop.addMember('coowner', 'removed'),
    operator: await workshop.addMember('operator'),
    storekeeper: await workshop.addMember('storekeeper'),
    accountant: await workshop.addMember('accountant'),
    coowner: await workshop.addMember('coowner'),
    owner: workshop.owner,
  };
  return { workshop, users };
}
