import { Layers } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/common';
import { Toggle } from '@/components/form';
import { RULES } from '@/domain/numbers/rules';
import { countPlates } from '@/domain/pricing/jobSize';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/i18n/joinDetails';
import { useDraftValue, useEditorState } from '../calculatorContext';
import { CalculatorFold } from './CalculatorFold';
import { DraftNumberField } from './DraftNumberField';

const COUNT_FIELDS = ['quantity', 'piecesPerPlate'] as const;

export function QuantityFold() {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const { editor } = useEditorState();
  const jobSize = useDraftValue(({ quantity, piecesPerPlate, fullPlates }) => ({
    quantity,
    piecesPerPlate,
    fullPlates,
  }));
  const plateCount = countPlates(jobSize);
  const summary = joinDetails([
    format.quantity(jobSize.quantity, 'pcs'),
    t(jobSize.fullPlates ? 'quantity.fullPlateCount' : 'quantity.plateCount', {
      count: plateCount,
      value: format.number(plateCount),
    }),
  ]);
  return (
    <CalculatorFold icon={Layers} title={t('quantity.title')} summary={summary}>
      <Stack row>
        {COUNT_FIELDS.map(name => (
          <DraftNumberField
            key={name}
            grow
            rule={RULES.count}
            label={t(`quantity.${name}`)}
            placeholder="1"
            value={String(jobSize[name])}
            onChange={count => editor.setField(name, Number(count ?? 1))}
          />
        ))}
      </Stack>
      <Toggle
        label={t('quantity.fullPlates')}
        hint={t('quantity.fullPlatesHint')}
        value={jobSize.fullPlates}
        onChange={fullPlates => editor.applyPatch({ fullPlates })}
      />
    </CalculatorFold>
  );
}
