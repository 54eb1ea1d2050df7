import { useTranslation } from 'react-i18next';
import { moneyPlaces } from '@/domain/records/settings';
import type { ParsedSpools } from '@/domain/stockImport/parseSpools';
import type { PlannedReceipt } from '@/domain/stockImport/planImport';
import { summarizeSpools } from '@/domain/stockImport/summarizeSpools';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { Button, Card, FigureRow, Stack, Text } from '../common';

interface Props {
  fileName: string;
  parsed: ParsedSpools;
  receipts: readonly PlannedReceipt[];
  onChangeFile(): void;
}

export function ImportSummary({ fileName, parsed, receipts, onChangeFile }: Props) {
  const { t } = useTranslation('stockImport');
  const format = useFormat();
  const { seeMoney } = useAccess();
  const { filamentGrams, resinMl, value, unpricedCount } = useRecords(
    records =>
      summarizeSpools(
        receipts.map(receipt => receipt.spool),
        moneyPlaces(records),
      ),
    [receipts],
  );
  const duplicateCount = parsed.spools.length - receipts.length;

  const notes: string[] = [
    seeMoney ? t('summary.currency', { currency: format.currency }) : t('summary.pricesOmitted'),
  ];
  if (seeMoney && unpricedCount > 0) {
    notes.push(t('summary.unpriced', { count: unpricedCount }));
  }
  return (
    <Card testID="import-summary">
      <Stack row>
        <Text variant="heading" numberOfLines={2} grow>
          {fileName}
        </Text>
        <Button variant="plain" label={t('changeFile')} onPress={onChangeFile} />
      </Stack>
      <Stack gap="sm">
        <FigureRow label={t('summary.newBatches')} value={format.number(receipts.length)} />
        {duplicateCount > 0 && (
          <FigureRow label={t('summary.alreadyImported')} value={format.number(duplicateCount)} />
        )}
        {parsed.skippedCount > 0 && (
          <FigureRow label={t('summary.skipped')} value={format.number(parsed.skippedCount)} />
        )}
        {filamentGrams.isPositive() && (
          <FigureRow label={t('summary.filament')} value={format.quantity(filamentGrams, 'g')} />
        )}
        {resinMl.isPositive() && (
          <FigureRow label={t('summary.resin')} value={format.quantity(resinMl, 'ml')} />
        )}
        {seeMoney && receipts.length > 0 && (
          <FigureRow strong label={t('summary.value')} value={format.money(value)} />
        )}
      </Stack>
      <Text variant="small" tone="quiet">
        {notes.join(' ')}
      </Text>
    </Card>
  );
}
