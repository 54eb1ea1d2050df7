import type { Billing, Purchase } from '@/services/team';
import type { Device } from '@/store/device';

const STORAGE_KEY = 'dev/subscription';
const BILLING_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

/** Approves every purchase at no cost. Only the dev functions entry accepts its receipts. */
export function createLocalBilling({ storage, now }: Device): Billing {
  async function getPlan(): Promise<Purchase | null> {
    const storedValues = await storage.getMany([STORAGE_KEY]);
    return JSON.parse(storedValues[STORAGE_KEY] ?? 'null');
  }

  return {
    getPlan,
    restore: getPlan,
    async purchase(plan, userId) {
      const receipt = `purchaseId=${userId}&plan=${plan}&expiresAt=${now() + BILLING_PERIOD_MS}`;
      const purchase = { plan, userId, receipt };
      await storage.setMany({ [STORAGE_KEY]: JSON.stringify(purchase) });
      return purchase;
    },
  };
}
