import { useTranslation } from 'react-i18next';
import { Toggle } from '@/components/form';
import { ItemSelect } from '@/components/stock/ItemSelect';
import { RULES } from '@/domain/numbers/rules';
import { buildBlankExtraPatch, isStockExtra } from '@/domain/pricing/edits';
import { useCalculator } from '../calculatorContext';
import { DraftNumberField } from './DraftNumberField';
import { LineFrame } from './LineFrame';
import { PerSelector } from './PerSelector';

const STOCK_CATEGORIES = {
  consumables: ['consumable'],
  packaging: ['packaging'],
  delivery: [],
} as const;

export function ExtraLineFields({ lineKey }: { lineKey: string }) {
  const { t } = useTranslation('calculator');
  const { editor, calculation, canSeeMoney } = useCalculator();
  const lineField = `extra:${lineKey}` as const;
  const amountField = `extraAmount:${lineKey}` as const;
  const line = calculation[lineField];
  if (!line) {
    return null;
  }
  const name = t(`extras.kinds.${line.kind}`);
  const categories = STOCK_CATEGORIES[line.kind];
  const isFromStock = isStockExtra(line);

  return (
    <LineFrame
      title={name}
      onRemove={() => editor.applyPatch({ [lineField]: null, [amountField]: null })}
    >
      {canSeeMoney && categories.length > 0 && (
        <Toggle
          label={t('extras.fromStock')}
          value={isFromStock}
          onChange={isOn => editor.applyPatch(buildBlankExtraPatch(lineKey, line, isOn))}
        />
      )}
      {isFromStock && (
        <ItemSelect
          label={t('extras.item', { name })}
          categories={categories}
          value={line.itemId}
          onChange={itemId => editor.setField(lineField, { ...line, itemId })}
        />
      )}
      {line.itemId !== null && (
        <DraftNumberField
          rule={RULES.pcs}
          label={t('extras.qty', { name })}
          value={line.qty}
          onChange={qty => editor.setField(lineField, { ...line, qty })}
        />
      )}
      {canSeeMoney && !isFromStock && (
        <DraftNumberField
          rule={RULES.money}
          label={t('extras.amount', { name })}
          value={calculation[amountField] ?? null}
          onChange={amount => editor.setField(amountField, amount)}
        />
      )}
      <PerSelector
        lineName={name}
        value={line.per}
        onChange={per => editor.setField(lineField, { ...line, per })}
      />
    </LineFrame>
  );
}
