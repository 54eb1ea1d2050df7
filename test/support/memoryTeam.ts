import { create } from '@/domain/records/change';
import { memoryWorkshop } from './memoryWorkshop';
import { T0 } from './records';

/** A Web Team workshop. Its `manager` holds Orders and Team through a custom role, without money. */
export async function createMemoryTeam() {
  const workshop = memoryWorkshop({ now: () => T0 });
  const { database, serverWrites, setMember } = workshop;
  await serverWrites([
    create('role', 'manager', { name: 'Manager', sections: ['orders', 'team'], seeMoney: false }),
    create('role', 'packer', { name: 'Packer', sections: ['orders'], seeMoney: false }),
    create('role', 'cashier', { name: 'Cashier', sections: ['orders'], seeMoney: true }),
  ]);
  for (const roleId of ['owner', 'coowner', 'operator', 'manager', 'packer']) {
    await setMember(roleId, roleId);
  }
  return {
    ...workshop,
    createContext: (userId, now = T0) => ({ database, userId, now }),
    getRow: (kind, id) => database.rows(kind).find(row => row.id === id && !row.deleted),
  };
}
