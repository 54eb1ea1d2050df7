import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/contexts/overlays';
import { matchColumns } from '@/domain/stockImport/columns';
import { parseSpools, type ImportOptions, type RowError } from '@/domain/stockImport/parseSpools';
import { planImport, type PlannedReceipt } from '@/domain/stockImport/planImport';
import type { ImportTable } from '@/domain/stockImport/table';
import { useReplica } from '@/hooks/useReplica';
import { useOpenTab } from '@/navigation/useOpenTab';
import { commitInBulk } from '@/store/commitInBulk';
import { Banner, Button, ListScreen, Progress } from '../common';
import { AmbiguityQuestions } from './AmbiguityQuestions';
import { ColumnMappingFold } from './ColumnMappingFold';
import { ImportSummary } from './ImportSummary';
import { RowErrorCard } from './RowErrorCard';
import { SpoolPreviewRow } from './SpoolPreviewRow';

interface Props {
  fileName: string;
  table: ImportTable;
  onChangeFile(): void;
}

type PreviewRow = RowError | PlannedReceipt;

function getRowKey(row: PreviewRow): string {
  return 'error' in row ? String(row.rowNumber) : row.id;
}

function renderRow(row: PreviewRow) {
  return 'error' in row ? <RowErrorCard rowError={row} /> : <SpoolPreviewRow spool={row.spool} />;
}

export function ImportPreview({ fileName, table, onChangeFile }: Props) {
  const { t } = useTranslation('stockImport');
  const replica = useReplica();
  const openTab = useOpenTab();
  const [options, setOptions] = useState<ImportOptions>(() => ({
    mapping: matchColumns(table.headers),
  }));
  const [progress, setProgress] = useState(0);
  const parsed = useMemo(() => parseSpools(table, options), [table, options]);
  // Not a live query: it would run again after every change set of the import.
  const receipts = useMemo(
    () => planImport(replica.records, parsed.spools, replica.now()),
    [replica, parsed],
  );

  const hasWeightColumn = options.mapping.weight !== undefined;
  const rowErrors = hasWeightColumn ? parsed.rowErrors : [];
  const needsDecimalMark = parsed.ambiguousNumber !== undefined && !options.decimalMark;
  const needsDateOrder = parsed.ambiguousDate !== undefined && !options.dateOrder;

  async function handleImport() {
    const currentReceipts = planImport(replica.records, parsed.spools, replica.now());
    const changeGroups = currentReceipts.map(receipt => receipt.changes);
    await commitInBulk(replica, changeGroups, (savedCount, totalCount) =>
      setProgress(savedCount / totalCount),
    );
    showToast({ message: t('done', { count: currentReceipts.length }) });
    openTab('Stock');
  }

  return (
    <ListScreen<PreviewRow>
      header={
        <>
          <AmbiguityQuestions parsed={parsed} options={options} onChange={setOptions} />
          <ImportSummary
            fileName={fileName}
            parsed={parsed}
            receipts={receipts}
            onChangeFile={onChangeFile}
          />
          {!hasWeightColumn && <Banner tone="warning" message={t('columns.weightMissing')} />}
          <ColumnMappingFold
            table={table}
            mapping={options.mapping}
            onChange={mapping => setOptions({ ...options, mapping })}
          />
          {rowErrors.length > 0 && (
            <Banner tone="warning" message={t('rows.errorCount', { count: rowErrors.length })} />
          )}
        </>
      }
      items={[...rowErrors, ...receipts]}
      keyOf={getRowKey}
      renderItem={renderRow}
      empty={null}
      footer={
        <>
          {progress > 0 && <Progress label={t('progress')} share={progress} />}
          <Button
            variant="primary"
            label={receipts.length > 0 ? t('action', { count: receipts.length }) : t('nothingNew')}
            disabled={receipts.length === 0 || needsDecimalMark || needsDateOrder}
            onPress={handleImport}
          />
        </>
      }
    />
  );
}
