import { BUILT_IN_ROLES } from '@/domain/access/sections';
import { seededRandom } from '../../dev/workshops/random';
import { memoryWorkshop } from '../support/memoryWorkshop';
import { T0 } from '../support/records';
import { openReplica } from '../support/store';
import {
  assertFinalState,
  assertNoPartialAction,
  assertNoPriceStored,
  createDuplicateEditDetector,
} from './invariants';
import { SimulatedDevice } from './SimulatedDevice';
import { INITIAL_CHANGES, performRandomAction } from './userActions';

const STEP_COUNT = 60;
const HOUR_MS = 3_600_000;
const MEMBER_ROLES = ['coowner', 'operator', 'storekeeper'];

async function addDevice(world, roleId) {
  const { random, devices, workshop } = world;
  const userId = roleId === 'owner' ? 'owner' : `user${devices.length}`;
  const clockSkewMs = random.chance(0.5) ? 0 : random.between(-9, 9) * HOUR_MS;
  const device = new SimulatedDevice(world, { userId, roleId, clockSkewMs });
  const storeDevice = device.createStoreDevice();
  const start = devices.length === 0 ? 'upload' : 'download';
  if (start === 'upload') {
    await openReplica(INITIAL_CHANGES, storeDevice);
  }
  device.replica = (await workshop.join(userId, roleId, { device: storeDevice, start })).replica;
  device.hasHadMoneyAccess = BUILT_IN_ROLES[roleId].seeMoney;
  devices.push(device);
}

async function createWorld(seed) {
  const random = seededRandom(seed);
  const world = {
    random,
    time: T0,
    lossRate: 0.1,
    devices: [],
    delayedRequests: [],
    savedActions: [],
    actionCount: 0,
  };
  world.workshop = memoryWorkshop({ now: () => world.time, rowsPerPage: random.pick([5, 2000]) });
  world.workshop.database.listeners.add(createDuplicateEditDetector());
  await addDevice(world, 'owner');
  const deviceCount = random.between(3, 5);
  while (world.devices.length < deviceCount) {
    await addDevice(world, random.pick(['owner', ...MEMBER_ROLES]));
  }
  return world;
}

async function changeRole(world, device) {
  if (device.userId !== 'owner') {
    const roleId = world.random.pick(MEMBER_ROLES);
    device.hasHadMoneyAccess ||= BUILT_IN_ROLES[roleId].seeMoney;
    await world.workshop.setMember(device.userId, roleId);
  }
}

async function runRandomEvent(world) {
  const { random } = world;
  const device = random.pick(world.devices);
  const roll = random.between(1, 100);
  // A random number of microtask ticks varies how the concurrent events interleave.
  for (let tickCount = random.between(0, 80); tickCount > 0; tickCount -= 1) {
    await undefined;
  }
  if (roll <= 50) {
    await performRandomAction(world, device);
  } else if (roll <= 82) {
    await device.attemptSync();
  } else if (roll <= 88) {
    device.isOnline = !device.isOnline;
  } else if (roll <= 93) {
    device.writesUntilCrash = random.between(1, 4);
  } else if (roll <= 98) {
    await world.delayedRequests.shift()?.();
  } else {
    await changeRole(world, device);
  }
}

async function runStep(world) {
  world.time += world.random.between(1000, 600_000);
  await Promise.all([runRandomEvent(world), runRandomEvent(world), runRandomEvent(world)]);
  for (const device of world.devices) {
    if (device.hasCrashed) {
      await device.restart();
    }
    assertNoPartialAction(device);
    if (!device.hasHadMoneyAccess) {
      assertNoPriceStored(device);
    }
  }
}

async function syncWithoutErrors(world) {
  world.lossRate = 0;
  for (const device of world.devices) {
    device.isOnline = true;
    device.writesUntilCrash = Infinity;
    await device.attemptSync();
  }
  for (const sendRequest of world.delayedRequests) {
    await sendRequest();
  }
  for (const device of world.devices) {
    await device.attemptSync();
  }
}

/** Runs the history that `seed` determines, and returns its number of saved actions. */
export async function runSimulation(seed) {
  const world = await createWorld(seed);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await runStep(world);
  }
  await syncWithoutErrors(world);
  assertFinalState(world);
  return world.savedActions.length;
}
