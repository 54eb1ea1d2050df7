import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/appContext';
import { REDEEM_PURCHASE } from '@/domain/server/teamCallables';
import { useAccount, useAccountManager } from '@/hooks/useAccount';
import { useIsAppActive } from '@/hooks/useIsAppActive';

/** Redeems a subscription that the server has missed, such as one whose first request failed. */
export function SubscriptionWatcher() {
  const { billing, cloud } = useServices();
  const { user, memberships } = useAccount();
  const accountManager = useAccountManager();
  const isAppActive = useIsAppActive();
  const serverPlan = memberships?.find(({ access }) => access.owner)?.plan;

  async function redeemMissedPurchase(): Promise<boolean> {
    const purchase = await billing?.getPlan();
    if (!cloud || !purchase || purchase.userId !== user?.uid || purchase.plan === serverPlan) {
      return false;
    }
    await cloud.call(REDEEM_PURCHASE, { receipt: purchase.receipt });
    await accountManager.refresh();
    return true;
  }

  useQuery({
    queryKey: ['missedPurchase', user?.uid, serverPlan],
    queryFn: redeemMissedPurchase,
    enabled: isAppActive && memberships !== null,
    gcTime: 0,
  });
  return null;
}
