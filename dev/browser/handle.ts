import type { Change } from '@/domain/records/change';
import type { Services } from '@/services';
import { findLocalSlot } from '@/store/account/slots';
import { openStore } from '@/store/openStore';
import { emptyWorkshop, type NewWorkshop } from '@/store/workshops';
import { generateWorkshop, type WorkshopSize } from '../workshops/generate';

/** What the dev panel, the browser tests and the benchmarks drive the app through. */
export async function createDevHandle(services: Services) {
  const store = await openStore(services.device, services.locale.currency);
  const { workshops } = store;

  function replaceLocal(workshop: NewWorkshop) {
    return workshops.add(workshop, findLocalSlot(workshops)?.id);
  }

  return {
    ...store,
    services,
    /** Saves records directly, whatever the plan's limits. */
    seed: (changes: Change[]) => workshops.replica.commit(() => changes, { bulk: true }),
    wipe: () => replaceLocal(emptyWorkshop(services.device, services.locale.currency)),
    load: (size: WorkshopSize, seed = 1) =>
      replaceLocal({
        account: null,
        rows: generateWorkshop(size, seed, Date.now()),
        state: { plan: 'pro' },
      }),
  };
}

export type DevHandle = Awaited<ReturnType<typeof createDevHandle>>;

declare global {
  interface Window {
    layerworth: Promise<DevHandle>;
  }
}
