import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/contexts/overlays';
import { PLANS, type Limit } from '@/domain/access/plans';
import { calculatePlanUsage, listUpgradePlans } from '@/domain/team/planUsage';
import type { PaidPlanId } from '@/domain/team/subscriptions';
import { usePlan, useReplica } from '@/hooks/useReplica';
import { Banner, Button, Segmented, Sheet, Stack, Text } from '../common';
import { SignInSheet } from '../signIn/SignInSheet';
import { PlanFeatures } from './PlanFeatures';
import { PriceNote } from './PriceNote';
import { usePurchases } from './usePurchases';

/** Sign-in and purchase both happen in sheets, so the form underneath stays mounted. */
export function UpgradeSheet({ limit, onClose }: { limit: Limit; onClose(): void }) {
  const { t } = useTranslation('plans');
  const replica = useReplica();
  const currentPlan = usePlan();
  const purchases = usePurchases();
  // Captured on mount, because the purchase changes the plan before the sheet closes.
  const [initialPlan] = useState(currentPlan);
  const [upgradePlans] = useState(() =>
    listUpgradePlans(initialPlan, limit, calculatePlanUsage(replica.records)[limit]),
  );
  const [selectedPlan, setSelectedPlan] = useState(upgradePlans[0] ?? 'pro');
  const [isSigningIn, setIsSigningIn] = useState(false);

  // Signing in can bring a plan that the account already has, which must not be bought again.
  useEffect(() => {
    if (currentPlan !== initialPlan) {
      onClose();
      showToast({ message: t('activated', { plan: t(`${currentPlan}.name`) }) });
    }
  }, [currentPlan, initialPlan, onClose, t]);

  function renderAction() {
    if (purchases.status === 'signedOut') {
      return (
        <Button
          variant="primary"
          label={t('upgrade.signIn')}
          onPress={() => setIsSigningIn(true)}
        />
      );
    }
    if (purchases.status !== 'ready') {
      return <Banner message={t(purchases.status)} />;
    }
    const handlePurchase = async () => {
      if (await purchases.buyPlan(selectedPlan)) {
        onClose();
      }
    };
    const label = t('choose', { plan: t(`${selectedPlan}.name`) });
    return <Button variant="primary" label={label} onPress={handlePurchase} />;
  }

  const allowance = t(`features.${limit}`, { count: PLANS[initialPlan][limit] });
  return (
    <Sheet
      title={t('upgrade.title')}
      onClose={onClose}
      footer={
        <>
          {renderAction()}
          <Button variant="plain" label={t('upgrade.dismiss')} onPress={onClose} />
        </>
      }
    >
      <Stack gap="xs">
        <Text variant="strong">
          {t('upgrade.limit', { plan: t(`${initialPlan}.name`), allowance })}
        </Text>
        <Text tone="quiet">
          {t(`upgrade.${limit}`)} {t('upgrade.kept')}
        </Text>
      </Stack>
      <Segmented<PaidPlanId>
        label={t('upgrade.plans')}
        options={upgradePlans.map(plan => ({ value: plan, label: t(`${plan}.name`) }))}
        value={selectedPlan}
        onChange={setSelectedPlan}
      />
      <PlanFeatures plan={selectedPlan} />
      <PriceNote />
      {isSigningIn && purchases.status === 'signedOut' && (
        <SignInSheet onClose={() => setIsSigningIn(false)} />
      )}
    </Sheet>
  );
}
