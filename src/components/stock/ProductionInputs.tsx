import { useTranslation } from 'react-i18next';
import { filterConsumption, type Entry } from '@/domain/stock/entry';
import { getMovement, sumOtherProductionCosts } from '@/domain/stock/getStock';
import { getProductionRun } from '@/domain/stock/productionRuns';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { joinDetails } from '@/i18n/joinDetails';
import { describeDemand } from './describeDemand';
import { ResultBox } from './ResultBox';

/** The parts of the derived cost of a "To stock" `receipt`. */
export function ProductionInputs({ receipt }: { receipt: Entry }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { seeMoney } = useAccess();
  const rows = useRecords(
    records => {
      const { production, linkedEntries } = getProductionRun(records, receipt);
      const componentRows = filterConsumption(linkedEntries).map(entry => {
        const { label: name, value: qty } = describeDemand(records, entry, format);
        const cost = getMovement(records, entry)?.taken?.cost;
        return { label: joinDetails([name, qty]), value: seeMoney ? format.money(cost) : '' };
      });
      if (!production?.cost) {
        return componentRows;
      }
      const otherCosts = format.money(sumOtherProductionCosts(production.cost));
      return [...componentRows, { label: t('entry.otherCosts'), value: otherCosts }];
    },
    [receipt, format, seeMoney, t],
  );
  return <ResultBox title={t('entry.madeFrom')} rows={rows} />;
}
