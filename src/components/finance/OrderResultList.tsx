import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup } from '@/components/common';
import type { OrderResult } from '@/domain/finance/summary';
import { OrderResultRow } from './OrderResultRow';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

export function OrderResultList({ results }: { results: readonly OrderResult[] }) {
  const { t } = useTranslation('finance');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextPageSize = Math.min(PAGE_SIZE, results.length - rowCount);
  return (
    <RowGroup>
      {results.slice(0, rowCount).map(result => (
        <OrderResultRow key={result.sale.order.id} result={result} />
      ))}
      {nextPageSize > 0 && (
        <Button
          variant="plain"
          label={t('orders.showMore', { count: nextPageSize })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
