import { Plus } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ListRow, RowGroup, Section } from '@/components/common';
import { buildOrderQuote } from '@/domain/documents/quote';
import { addOrderLine } from '@/domain/orders/editOrder';
import { listOrderLines } from '@/domain/orders/lines';
import type { Row } from '@/domain/records/kinds';
import { isLineInStock } from '@/domain/stock/productionRuns';
import { useCommit } from '@/hooks/useCommit';
import { useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { formatLineName } from '@/i18n/orderText';
import { AddLineSheet } from '../lines/AddLineSheet';
import { EditLineSheet } from '../lines/EditLineSheet';
import { LineRow } from '../lines/LineRow';
import { TaxSummary } from './TaxSummary';

export function OrderLinesSection({ order }: { order: Row<'order'> }) {
  const { t } = useTranslation('orders');
  const { seeMoney } = useAccess();
  const commit = useCommit();
  const [isAdding, setIsAdding] = useState(false);
  const [editedLineId, setEditedLineId] = useState<string | null>(null);
  const lines = useRecords(records => listOrderLines(records, order.id), [order.id]);
  const totals = useRecords(records => buildOrderQuote(records, order.id).totals, [order.id]);
  const stockedLines = useRecords(
    records => lines.filter(line => isLineInStock(records, line.id)),
    [lines],
  );
  const editedLine = lines.find(line => line.id === editedLineId);
  const unpricedLine = lines.find(line => !line.price && !stockedLines.includes(line));

  return (
    <Section title={t('lines.title')}>
      {seeMoney && unpricedLine && (
        <Banner
          tone="warning"
          message={t('lines.unpriced', { name: formatLineName(unpricedLine) })}
          action={{ label: t('lines.setPrice'), onPress: () => setEditedLineId(unpricedLine.id) }}
        />
      )}
      <RowGroup>
        {lines.map(line => (
          <LineRow
            key={line.id}
            line={line}
            isMovedToStock={stockedLines.includes(line)}
            onPress={() => setEditedLineId(line.id)}
          />
        ))}
        {totals && totals.taxes.length > 0 && <TaxSummary totals={totals} />}
        <ListRow
          icon={Plus}
          title={t('lines.add')}
          subtitle={lines.length === 0 ? t('lines.addHint') : undefined}
          end={null}
          onPress={() => setIsAdding(true)}
        />
      </RowGroup>
      {isAdding && (
        <AddLineSheet
          clientId={order.clientId}
          onAdd={line => commit(addOrderLine(order.id, line))}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedLine && (
        <EditLineSheet
          line={editedLine}
          clientId={order.clientId}
          onClose={() => setEditedLineId(null)}
        />
      )}
    </Section>
  );
}
