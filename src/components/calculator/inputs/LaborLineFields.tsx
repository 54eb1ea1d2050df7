import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/common';
import { RULES } from '@/domain/numbers/rules';
import { DEFAULT_PER } from '@/domain/pricing/defaults';
import type { LaborKind } from '@/domain/records/calculationFields';
import { settingsOf } from '@/domain/records/settings';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useCalculator } from '../calculatorContext';
import { DraftNumberField } from './DraftNumberField';
import { PerSelector } from './PerSelector';

export function LaborLineFields({ kind }: { kind: LaborKind }) {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const { editor, calculation, canSeeMoney } = useCalculator();
  const lineField = `labor:${kind}` as const;
  const rateField = `laborRate:${kind}` as const;
  const defaultRate = useRecords(records => settingsOf(records)[rateField] ?? null, [rateField]);
  const line = calculation[lineField] ?? { minutes: null, per: DEFAULT_PER[kind] };
  const name = t(`labor.kinds.${kind}`);

  return (
    <Stack gap="sm">
      <Stack row>
        <DraftNumberField
          grow
          rule={RULES.minutes}
          label={t('labor.time', { name })}
          suffix={t('labor.minutesUnit')}
          value={line.minutes}
          onChange={minutes => editor.setField(lineField, { ...line, minutes })}
        />
        {canSeeMoney && (
          <DraftNumberField
            grow
            rule={RULES.money}
            label={t('labor.rate', { name })}
            suffix={t('labor.rateUnit', { currency: format.currency })}
            placeholder={defaultRate === null ? t('notSet') : format.typed(defaultRate)}
            value={calculation[rateField] ?? defaultRate}
            onChange={rate => editor.setField(rateField, rate)}
          />
        )}
      </Stack>
      {line.minutes !== null && (
        <PerSelector
          lineName={name}
          value={line.per}
          onChange={per => editor.setField(lineField, { ...line, per })}
        />
      )}
    </Stack>
  );
}
