import { Percent } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/common';
import { exact, sum, type Decimal } from '@/domain/numbers/exact';
import { RULES } from '@/domain/numbers/rules';
import { calculateFixedFees } from '@/domain/pricing/price';
import { useFormat } from '@/hooks/useFormat';
import { useRecord } from '@/hooks/useRecords';
import { joinDetails } from '@/i18n/joinDetails';
import { useCalculator } from '../calculatorContext';
import { FIXED_FEES, PERCENT_FEES } from '../feeText';
import { CalculatorFold } from './CalculatorFold';
import { ChannelSelect } from './ChannelSelect';
import { DraftTaxField } from './DraftTaxField';
import { TermField } from './TermField';

export function FeesFold() {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const { calculation, quote } = useCalculator();
  const channel = useRecord('channel', calculation.channelId);
  const { fees, tax } = quote.input;
  const isNothingKept = quote.problem === 'nothingKept';

  const feePct = sum(PERCENT_FEES.map(name => fees[name]));
  const fixedFeeTotal = calculateFixedFees(quote.input);
  const summaryParts = [channel?.name];
  if (feePct.isPositive()) {
    summaryParts.push(
      t('fees.summary.percent', { value: format.percent(feePct, RULES.share.places) }),
    );
  }
  if (fixedFeeTotal.isPositive()) {
    summaryParts.push(t('fees.summary.fixed', { value: format.money(fixedFeeTotal) }));
  }
  if (exact(tax.pct).isPositive()) {
    summaryParts.push(t('tax.summary', { percent: format.percent(tax.pct, RULES.share.places) }));
  }

  function getRateError(pct: Decimal): string | undefined {
    return isNothingKept && exact(pct).isPositive() ? t('fees.nothingKept') : undefined;
  }

  return (
    <CalculatorFold
      icon={Percent}
      title={t('fees.title')}
      summary={joinDetails(summaryParts) || t('none')}
      heldOpen={isNothingKept}
    >
      <ChannelSelect />
      <Stack row>
        {PERCENT_FEES.map(name => (
          <TermField
            key={name}
            grow
            name={name}
            rule={RULES.share}
            label={t(`fees.${name}`)}
            error={getRateError(fees[name])}
            value={fees[name]}
          />
        ))}
      </Stack>
      <Stack row>
        {FIXED_FEES.map(name => (
          <TermField
            key={name}
            grow
            name={name}
            rule={RULES.money}
            label={t(`fees.${name}`)}
            value={fees[name]}
          />
        ))}
      </Stack>
      <DraftTaxField error={getRateError(tax.pct)} />
    </CalculatorFold>
  );
}
