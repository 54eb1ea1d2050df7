import { createSingleWriter } from '@/store/device';
import { Workshops } from '@/store/workshops';
import { memoryStorage } from '../../dev/standIns/memoryDevice';
import { syncOnce } from '../support/memoryWorkshop';

export class InjectedError extends Error {}

/** The real store and sync code over storage that crashes and a network that drops messages. */
export class SimulatedDevice {
  storedValues = new Map();
  isOnline = true;
  hasCrashed = false;
  writesUntilCrash = Infinity;

  constructor(world, { userId, roleId, clockSkewMs }) {
    Object.assign(this, { world, userId, roleId, clockSkewMs });
  }

  createStoreDevice() {
    const storage = memoryStorage(this.storedValues);
    const setMany = async values => {
      if (this.hasCrashed) {
        throw new InjectedError('write after crash');
      }
      this.writesUntilCrash -= 1;
      this.hasCrashed = this.writesUntilCrash <= 0;
      // A crash falls either just before the atomic write or just after it.
      if (!this.hasCrashed || this.world.random.chance(0.5)) {
        await storage.setMany(values);
      }
      if (this.hasCrashed) {
        throw new InjectedError('crash');
      }
    };
    return {
      storage: { ...storage, setMany },
      writers: createSingleWriter(),
      now: () => this.world.time + this.clockSkewMs,
      randomBytes: this.world.random.bytes,
    };
  }

  /** Discards all in-memory state. */
  async restart() {
    this.hasCrashed = false;
    this.writesUntilCrash = Infinity;
    this.replica = (await Workshops.open(this.createStoreDevice(), 'USD')).replica;
  }

  hasStoredText(text) {
    return [...this.storedValues.values()].some(value => value.includes(text));
  }

  async callServer(method, request) {
    const { random, workshop, lossRate, delayedRequests } = this.world;
    const sendRequest = () => workshop.serverFor(this.userId)[method](request);
    if (!this.isOnline) {
      throw new InjectedError('offline');
    }
    if (method === 'push' && random.chance(lossRate * 2)) {
      delayedRequests.push(sendRequest);
    }
    if (random.chance(lossRate)) {
      throw new InjectedError('request lost');
    }
    const response = await sendRequest();
    if (random.chance(lossRate)) {
      throw new InjectedError('response lost');
    }
    return response;
  }

  async attemptSync() {
    const server = {
      push: request => this.callServer('push', request),
      pull: request => this.callServer('pull', request),
    };
    try {
      await syncOnce(this.replica, server);
    } catch (error) {
      if (!(error instanceof InjectedError)) {
        throw error;
      }
    }
  }
}
