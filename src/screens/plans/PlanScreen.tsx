import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Screen, Section, Text } from '@/components/common';
import { PlanCard } from '@/components/plans/PlanCard';
import { PlanUsageCard } from '@/components/plans/PlanUsageCard';
import { PriceNote } from '@/components/plans/PriceNote';
import { usePurchases } from '@/components/plans/usePurchases';
import { PAID_PLAN_IDS } from '@/domain/team/planUsage';
import type { PaidPlanId } from '@/domain/team/subscriptions';

export default function PlanScreen() {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const purchases = usePurchases();
  const isSignedOut = purchases.status === 'signedOut';
  const openSignIn = () => navigation.navigate('SignIn');

  function getSelectHandler(plan: PaidPlanId) {
    if (purchases.status === 'ready') {
      return () => purchases.buyPlan(plan);
    }
    return isSignedOut ? openSignIn : undefined;
  }

  return (
    <Screen>
      <PlanUsageCard />
      {purchases.status !== 'ready' && (
        <Banner
          message={t(purchases.status)}
          action={isSignedOut ? { label: t('signIn'), onPress: openSignIn } : undefined}
        />
      )}
      <Section title={t('all')}>
        <PriceNote />
        <PlanCard plan="lite" />
        {PAID_PLAN_IDS.map(plan => (
          <PlanCard key={plan} plan={plan} onSelect={getSelectHandler(plan)} />
        ))}
      </Section>
      <Text variant="small" tone="quiet" align="center">
        {t('downgradeNote')}
      </Text>
      {purchases.status === 'ready' && (
        <Button variant="plain" label={t('restore')} onPress={purchases.restorePurchase} />
      )}
    </Screen>
  );
}
