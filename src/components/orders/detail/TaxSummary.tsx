import { useTranslation } from 'react-i18next';
import { FigureRow } from '@/components/common';
import { listTotalRows, type QuoteTotals } from '@/domain/documents/totalRows';
import { useFormat } from '@/hooks/useFormat';
import { FigureBlock } from './FigureBlock';

export function TaxSummary({ totals }: { totals: QuoteTotals }) {
  const { t } = useTranslation('documents');
  const format = useFormat();
  return (
    <FigureBlock>
      {listTotalRows(totals, null).map(({ labelKey, pct, amount, isTotal }) => (
        <FigureRow
          key={`${labelKey} ${pct}`}
          label={t(`template.${labelKey}`, { percent: format.number(pct, 4) })}
          value={format.formatStoredAmount(amount)}
          strong={isTotal}
        />
      ))}
    </FigureBlock>
  );
}
