import { PackagePlus, TriangleAlert, Undo2 } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Section, Stack } from '@/components/common';
import { showToast } from '@/contexts/overlays';
import { canMoveLineToStock } from '@/domain/catalog/production';
import { calculatePlateDemand } from '@/domain/stock/consumption';
import { listUndoableDeductions, undoOrderDeduction } from '@/domain/stock/orderDeduction';
import { compareEntries } from '@/domain/stock/replay';
import { useLedgerCommit } from '@/hooks/useLedgerCommit';
import { useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { space, usePalette } from '@/theme';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { ExtraUseButton } from './ExtraUseButton';
import { LineActionButton } from './LineActionButton';
import { LineFailedPrintSheet } from './LineFailedPrintSheet';
import { LineToStockSheet } from './LineToStockSheet';
import { OrderCostFigures } from './OrderCostFigures';
import { PendingDeductions } from './PendingDeductions';

/** An order's ledger entries and stock actions. Needs the Orders section, but not Stock. */
export function OrderStockCard({ orderId }: { orderId: string }) {
  const { t } = useTranslation('stock');
  const { border } = usePalette();
  const { seeMoney } = useAccess();
  const commitEntries = useLedgerCommit();
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);
  const lines = useRecords(records => records.where('orderLine', 'orderId', orderId), [orderId]);
  const { entries, stockableLines, canUndo } = useRecords(
    records => ({
      entries: records
        .where('entry', 'orderId', orderId)
        .filter(entry => !entry.voided)
        .sort(compareEntries),
      stockableLines: lines.filter(line => canMoveLineToStock(records, line)),
      canUndo: listUndoableDeductions(records, orderId).length > 0,
    }),
    [orderId, lines],
  );
  if (lines.length === 0 && entries.length === 0) {
    return null;
  }
  const printedLines = lines.filter(
    line => !line.soldFromStock && calculatePlateDemand(line.job).length > 0,
  );

  async function handleUndo() {
    if (await commitEntries(undoOrderDeduction(orderId))) {
      showToast({ message: t('order.undone') });
    }
  }

  return (
    <Section title={t('order.title')}>
      <Card testID="order-stock">
        {seeMoney && lines.length > 0 && <OrderCostFigures orderId={orderId} />}
        {entries.length > 0 && (
          <View
            style={[
              styles.entries,
              seeMoney ? styles.belowFigures : styles.first,
              { borderColor: border },
            ]}
          >
            {entries.map(entry => (
              <EntryRow
                key={entry.id}
                entry={entry}
                parent="order"
                onPress={() => setOpenEntryId(entry.id)}
              />
            ))}
          </View>
        )}
        <PendingDeductions orderId={orderId} />
        <Stack row wrap gap="sm">
          {canUndo && <Button grow icon={Undo2} label={t('order.undo')} onPress={handleUndo} />}
          <LineActionButton
            label={t('actions.failedPrint')}
            icon={TriangleAlert}
            lines={printedLines}
            sheet={LineFailedPrintSheet}
          />
          <ExtraUseButton orderId={orderId} />
          <LineActionButton
            label={t('actions.toStock')}
            icon={PackagePlus}
            lines={stockableLines}
            sheet={LineToStockSheet}
          />
        </Stack>
      </Card>
      {openEntryId ? (
        <EntrySheet entryId={openEntryId} parent="order" onClose={() => setOpenEntryId(null)} />
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  entries: { marginHorizontal: -space.lg, borderBottomWidth: 1 },
  belowFigures: { borderTopWidth: 1 },
  first: { marginTop: -space.md },
});
