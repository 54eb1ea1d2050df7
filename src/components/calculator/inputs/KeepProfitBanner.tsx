import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common';
import { calculateRequestedProfit, findMinimumListPrice } from '@/domain/pricing/profit';
import { useFormat } from '@/hooks/useFormat';
import { useCalculator } from '../calculatorContext';

/** Shown while the true profit is below the one that the pricing mode asks for. */
export function KeepProfitBanner() {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const { editor, quote, invalidFields } = useCalculator();
  const cost = quote.cost.total;
  const profit = quote.price?.profit;
  if (!cost || !profit || invalidFields.some(field => field.hidesPrice)) {
    return null;
  }
  const requestedProfit = calculateRequestedProfit(quote.input, cost);
  if (!requestedProfit || profit.compare(requestedProfit) >= 0) {
    return null;
  }

  const message = t('pricing.shortfall', {
    profit: format.money(profit),
    requested: format.money(requestedProfit),
  });
  const listPrice = findMinimumListPrice(requestedProfit, cost, quote.input);
  if (!listPrice) {
    return <Banner tone="warning" message={message} />;
  }
  const keepProfit = () =>
    editor.applyPatch({ pricing: { mode: 'manual', value: listPrice.toDecimal() } });
  return (
    <Banner
      tone="warning"
      message={message}
      action={{ label: t('pricing.keepProfit'), onPress: keepProfit }}
    />
  );
}
