import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/appContext';
import { showToast } from '@/contexts/overlays';
import { Refusal } from '@/domain/refusal';
import { REDEEM_PURCHASE } from '@/domain/server/teamCallables';
import type { PaidPlanId } from '@/domain/team/subscriptions';
import { useAccount, useAccountManager } from '@/hooks/useAccount';
import { useAccess } from '@/hooks/useReplica';
import type { Purchase } from '@/services/team';

type Purchases =
  | { status: 'ownerOnly' | 'unavailable' | 'signedOut' }
  | {
      status: 'ready';
      /** Resolves to false if the user cancels in the store. */
      buyPlan(plan: PaidPlanId): Promise<boolean>;
      restorePurchase(): Promise<void>;
    };

export function usePurchases(): Purchases {
  const { t } = useTranslation('plans');
  const { billing, cloud } = useServices();
  const { owner: isOwner } = useAccess();
  const { user } = useAccount();
  const accountManager = useAccountManager();

  if (!isOwner) {
    return { status: 'ownerOnly' };
  }
  if (!billing || !cloud) {
    return { status: 'unavailable' };
  }
  if (!user) {
    return { status: 'signedOut' };
  }

  const assertEmailVerified = async () => {
    if (user.email === null || user.emailVerified) {
      return;
    }
    // The link may have been opened since the profile was loaded.
    await cloud.reloadUser();
    if (!accountManager.state.getState().user?.emailVerified) {
      throw new Refusal('plans:errors.unverifiedEmail', { email: user.email });
    }
  };

  const redeemPurchase = async ({ receipt }: Purchase) => {
    const { plan } = await cloud.call(REDEEM_PURCHASE, { receipt });
    await accountManager.refresh();
    // A workshop that has synced before receives its plan from the sync loop.
    accountManager.sync.wake();
    showToast({ message: t('activated', { plan: t(`${plan}.name`) }) });
  };

  return {
    status: 'ready',
    async buyPlan(plan) {
      // The server checks this too, but only after the store has charged.
      await assertEmailVerified();
      const purchase = await billing.purchase(plan, user.uid);
      if (!purchase) {
        return false;
      }
      await redeemPurchase(purchase);
      return true;
    },
    async restorePurchase() {
      const purchase = await billing.restore();
      if (!purchase) {
        showToast({ tone: 'info', message: t('nothingToRestore') });
        return;
      }
      await redeemPurchase(purchase);
    },
  };
}
