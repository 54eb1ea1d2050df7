import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common';
import { buildQuote } from '@/domain/pricing/quote';
import type { Source } from '@/domain/records/calculationFields';
import { useFormat } from '@/hooks/useFormat';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { formatGapList } from './gapText';

/** Names the gaps of a stored draft or template at `quantity` pieces, if it has any. */
export function CalculationGapsBanner({ kind, id, quantity }: Source & { quantity: number }) {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const { seeMoney } = useAccess();
  const calculation = useRecord(kind, id);
  const gaps = useRecords(
    records =>
      calculation ? buildQuote(records, { ...calculation, quantity }, seeMoney).gaps : [],
    [calculation, quantity, seeMoney],
  );
  if (!calculation || gaps.length === 0) {
    return null;
  }
  const message = `${t('gaps.title')}\n${formatGapList(gaps, calculation, format)}`;
  return <Banner tone="warning" message={message} />;
}
