import { getAuth } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';
import type { PlanId } from '@/domain/access/plans';
import { create, upsert, type Change } from '@/domain/records/change';
import { firstSettings } from '@/domain/records/firstSettings';
import { SOLE_ID, type AnyRow, type Fields, type Kind } from '@/domain/records/kinds';
import { buildCommit } from '@/domain/sync/database';
import type { Pulse } from '@/domain/sync/protocol';
import { commitServerChanges } from '@/domain/sync/serverChanges';
import { inChunks } from '@/store/storage/values';
import { FirestoreWorkshop } from '../../functions/src/firestore/firestoreWorkshop';
import { ensureOwnedWorkshop } from '../../functions/src/workshops/ownedWorkshop';
import { getAdminApp, getAdminFirestore } from './admin';
import { TEST_PASSWORD } from './testLogins';

const ROWS_PER_BATCH = 400;

export interface TestUser {
  userId: string;
  name: string;
  email: string;
  password: string;
}

/** Creates an account in the Auth emulator. `email` defaults to a unique address. */
export async function createUser({
  name = 'Test User',
  email = `${randomUUID()}@example.com`,
  emailVerified = true,
} = {}): Promise<TestUser> {
  const password = TEST_PASSWORD;
  const auth = getAuth(getAdminApp());
  const { uid } = await auth.createUser({ displayName: name, email, emailVerified, password });
  return { userId: uid, name, email, password };
}

/** A workshop in the Firestore emulator, written directly with no permission checks. */
export class TestWorkshop {
  readonly database: FirestoreWorkshop;

  constructor(
    readonly workshopId: string,
    readonly owner: TestUser,
  ) {
    this.database = new FirestoreWorkshop(getAdminFirestore(), workshopId);
  }

  setPlan(plan: PlanId, planUntil: number | null = null): Promise<void> {
    return this.database.write(async reader => {
      const { pulse, rows } = buildCommit(reader.pulse as Pulse, []);
      const nextPulse = { ...pulse, epoch: pulse.epoch + 1 };
      return { result: undefined, commit: { pulse: nextPulse, rows, info: { plan, planUntil } } };
    });
  }

  saveChanges(changes: readonly Change[]): Promise<void> {
    return this.database.write(async reader => ({
      result: undefined,
      commit: await commitServerChanges(reader, changes, Date.now()),
    }));
  }

  /** Writes `rows` as a first upload would, so they cause no notifications. */
  async importRows(rows: readonly { kind: Kind; row: AnyRow }[]): Promise<void> {
    for (const chunk of inChunks(rows, ROWS_PER_BATCH)) {
      const writes = chunk.map(write => ({ ...write, bulk: true }));
      await this.database.write(async ({ pulse }) => ({
        result: undefined,
        commit: buildCommit(pulse as Pulse, writes),
      }));
    }
  }

  setMember(
    { userId, name, email }: TestUser,
    roleId: string,
    status: Fields<'member'>['status'] = 'active',
  ): Promise<void> {
    return this.saveChanges(upsert('member', userId, { name, email, roleId, status }));
  }

  /** Creates an account and makes it a member. */
  async addMember(roleId: string, status?: Fields<'member'>['status']): Promise<TestUser> {
    const user = await createUser({ name: `Test ${roleId}` });
    await this.setMember(user, roleId, status);
    return user;
  }

  async readRow(kind: Kind, id: string): Promise<AnyRow | undefined> {
    const [row] = await this.database.read(reader => reader.rows([{ kind, id }]));
    return row;
  }
}

interface WorkshopOptions {
  owner?: TestUser;
  plan?: PlanId;
  /** Omits the settings record, as after a purchase and before the first upload. */
  isEmpty?: boolean;
}

export async function createWorkshop(options: WorkshopOptions = {}): Promise<TestWorkshop> {
  const owner = options.owner ?? (await createUser({ name: 'Test owner' }));
  const workshopId = await ensureOwnedWorkshop(getAdminFirestore(), owner, Date.now());
  const workshop = new TestWorkshop(workshopId, owner);
  await workshop.setPlan(options.plan ?? 'webTeam');
  if (!options.isEmpty) {
    const settings = { ...firstSettings('USD'), name: 'Test Workshop' };
    await workshop.saveChanges([create('settings', SOLE_ID, settings)]);
  }
  return workshop;
}
