import type { Row } from '@/domain/records/kinds';
import { calculatePlateDemand } from '@/domain/stock/consumption';
import { useRecords } from '@/hooks/useRecords';
import { FailedPrintSheet } from './FailedPrintSheet';

export function LineFailedPrintSheet({
  line,
  onClose,
}: {
  line: Row<'orderLine'>;
  onClose(): void;
}) {
  const materials = useRecords(
    records =>
      calculatePlateDemand(line.job).flatMap(({ itemId, qty }) => {
        const item = records.get('item', itemId);
        return item ? { item, plateQty: qty.toDecimal() } : [];
      }),
    [line],
  );
  return (
    <FailedPrintSheet
      materials={materials}
      orderLine={{ orderId: line.orderId, lineId: line.id }}
      onClose={onClose}
    />
  );
}
