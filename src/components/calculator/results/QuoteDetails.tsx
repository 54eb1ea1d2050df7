import { Receipt } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common';
import { isEmptyJob } from '@/domain/pricing/quote';
import { useDeferredCalculator } from '../calculatorContext';
import { BreakdownCard } from './BreakdownCard';
import { JobNeedsCard } from './JobNeedsCard';
import { ProfitMetrics } from './ProfitMetrics';
import { QuantityTiers } from './QuantityTiers';
import { WhatIfCard } from './WhatIfCard';

export function QuoteDetails() {
  const { t } = useTranslation('calculator');
  const { quote, canSeeMoney } = useDeferredCalculator();
  const { job, cost, price } = quote;

  if (isEmptyJob(job) && !price) {
    const message = t(canSeeMoney ? 'results.emptyMessage' : 'results.emptyMessageNoMoney');
    return <EmptyState icon={Receipt} title={t('results.emptyTitle')} message={message} />;
  }
  if (!canSeeMoney) {
    return <JobNeedsCard />;
  }
  if (!price || !cost.total) {
    return <BreakdownCard />;
  }
  return (
    <>
      <BreakdownCard />
      <ProfitMetrics price={price} />
      {price.listUnitPrice.isPositive() && <WhatIfCard price={price} cost={cost.total} />}
      <QuantityTiers />
    </>
  );
}
