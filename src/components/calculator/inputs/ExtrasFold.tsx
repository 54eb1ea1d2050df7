import { Package } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/common';
import { DEFAULT_PER } from '@/domain/pricing/defaults';
import { buildBlankExtraPatch } from '@/domain/pricing/edits';
import { EXTRA_KINDS } from '@/domain/records/calculationFields';
import { joinDetails } from '@/i18n/joinDetails';
import { useCalculator } from '../calculatorContext';
import { AddLineButton } from './AddLineButton';
import { CalculatorFold } from './CalculatorFold';
import { ExtraLineFields } from './ExtraLineFields';

export function ExtrasFold() {
  const { t } = useTranslation('calculator');
  const { quote, canSeeMoney } = useCalculator();
  const { extras } = quote.job;
  const summaryParts = extras.map(line => line.stock?.name ?? t(`extras.kinds.${line.kind}`));
  if (quote.gaps.some(gap => gap.type === 'extraLine')) {
    summaryParts.push(t('unfinished'));
  }
  // Delivery is only ever a typed amount.
  const addableKinds = EXTRA_KINDS.filter(kind => canSeeMoney || kind !== 'delivery');

  return (
    <CalculatorFold
      icon={Package}
      title={t('extras.title')}
      summary={joinDetails(summaryParts) || t('none')}
    >
      {extras.map(({ key }) => (
        <ExtraLineFields key={key} lineKey={key} />
      ))}
      <Stack row wrap gap="none">
        {addableKinds.map(kind => (
          <AddLineButton
            key={kind}
            label={t(`extras.kinds.${kind}`)}
            buildPatch={lineKey =>
              buildBlankExtraPatch(lineKey, { kind, per: DEFAULT_PER[kind] }, !canSeeMoney)
            }
          />
        ))}
      </Stack>
    </CalculatorFold>
  );
}
