import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormSheet } from '@/components/form';
import { describeDemand } from '@/components/stock/describeDemand';
import { ResultBox } from '@/components/stock/ResultBox';
import { ShortageQuestion } from '@/components/stock/ShortageQuestion';
import { showToast } from '@/contexts/overlays';
import type { Model } from '@/domain/catalog/jobs';
import {
  estimateProductionCost,
  getPiecesPerPlate,
  moveModelToStock,
  planProduction,
} from '@/domain/catalog/production';
import { dayOf } from '@/domain/days';
import type { Decimal } from '@/domain/numbers/exact';
import { RULES } from '@/domain/numbers/rules';
import { calculateJobDemand } from '@/domain/stock/jobDemand';
import { useFormat } from '@/hooks/useFormat';
import { useLedgerCommit } from '@/hooks/useLedgerCommit';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useAccess, useReplica } from '@/hooks/useReplica';

interface Props {
  model: Model;
  /** Defaults to one plate. */
  defaultQuantity?: Decimal;
  onClose(): void;
}

export function ToStockSheet({ model, defaultQuantity, onClose }: Props) {
  const { t } = useTranslation(['catalog', 'stock']);
  const format = useFormat();
  const { seeMoney } = useAccess();
  const commitEntries = useLedgerCommit();
  const replica = useReplica();
  const finishedGood = useRecord('item', model.itemId);
  const form = useForm<{ quantity: Decimal | null; coversShortage: boolean }>({
    defaultValues: {
      quantity: defaultQuantity ?? String(getPiecesPerPlate(replica.records, model)),
      coversShortage: false,
    },
  });
  const { field: coversShortage } = useController({
    control: form.control,
    name: 'coversShortage',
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
    const isSaved = await commitEntries(
      moveModelToStock(model.id, quantity, { coversShortage: coversShortage.value }),
    );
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
      {finishedGood ? (
        <ShortageQuestion
          item={finishedGood}
          day={dayOf(replica.now())}
          value={coversShortage.value}
          onChange={coversShortage.onChange}
        />
      ) : null}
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
