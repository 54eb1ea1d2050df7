import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormSheet } from '@/components/form';
import { describeDemand } from '@/components/stock/describeDemand';
import { ResultBox } from '@/components/stock/ResultBox';
import { showToast } from '@/contexts/overlays';
import type { Model } from '@/domain/catalog/jobs';
import {
  estimateProductionCost,
  moveModelToStock,
  planProduction,
} from '@/domain/catalog/production';
import type { Decimal } from '@/domain/numbers/exact';
import { RULES } from '@/domain/numbers/rules';
import { calculateJobDemand } from '@/domain/stock/jobDemand';
import { useFormat } from '@/hooks/useFormat';
import { useLedgerCommit } from '@/hooks/useLedgerCommit';
import { useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';

interface Props {
  model: Model;
  defaultQuantity?: Decimal;
  onClose(): void;
}

export function ToStockSheet({ model, defaultQuantity = '1', onClose }: Props) {
  const { t } = useTranslation(['catalog', 'stock']);
  const format = useFormat();
  const { seeMoney } = useAccess();
  const commitEntries = useLedgerCommit();
  const form = useForm<{ quantity: Decimal | null }>({
    defaultValues: { quantity: defaultQuantity },
  });
  const quantity = Number(useWatch({ control: form.control, name: 'quantity' }) ?? 1);
  const { componentRows, cost } = useRecords(
    records => {
      const production = planProduction(records, model.id, quantity);
      return {
        componentRows: calculateJobDemand(production.job).map(demand =>
          describeDemand(records, demand, format),
        ),
        cost: estimateProductionCost(production),
      };
    },
    [model.id, quantity, format],
  );

  async function saveProduction() {
    const isSaved = await commitEntries(moveModelToStock(model.id, quantity));
    if (isSaved) {
      showToast({
        message: t('toStock.saved', { qty: format.quantity(quantity, 'pcs'), name: model.name }),
      });
    }
    return isSaved;
  }

  return (
    <FormSheet
      title={t('toStock.title', { name: model.name })}
      form={form}
      onSave={saveProduction}
      saveLabel={t('stock:order.addToStock')}
      onClose={onClose}
    >
      <FormNumber
        control={form.control}
        name="quantity"
        rule={RULES.count}
        label={t('toStock.quantity')}
        selectTextOnFocus
        required
      />
      <ResultBox title={t('toStock.uses')} rows={componentRows} note={t('toStock.once')} />
      {seeMoney && (
        <ResultBox
          rows={[
            { label: t('toStock.cost'), value: format.money(cost) },
            {
              label: t('stock:entry.unitCost'),
              value: format.unitPrice(cost?.over(quantity), 'pcs'),
            },
          ]}
        />
      )}
    </FormSheet>
  );
}
