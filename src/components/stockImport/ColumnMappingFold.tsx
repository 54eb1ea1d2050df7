import { Columns3 } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { EDITABLE_FIELDS, type ColumnMapping } from '@/domain/stockImport/columns';
import type { ImportTable } from '@/domain/stockImport/table';
import { useAccess } from '@/hooks/useReplica';
import { Fold } from '../common';
import { SelectField } from '../form';

const NO_COLUMN = -1;

interface Props {
  table: ImportTable;
  mapping: ColumnMapping;
  onChange(mapping: ColumnMapping): void;
}

export function ColumnMappingFold({ table, mapping, onChange }: Props) {
  const { t } = useTranslation('stockImport');
  const { seeMoney } = useAccess();
  const fields = EDITABLE_FIELDS.filter(field => seeMoney || field !== 'price');
  const options = [
    { value: NO_COLUMN, label: t('columns.none') },
    ...table.headers.map((header, columnIndex) => ({
      value: columnIndex,
      label: header || t('columns.unnamed', { columnNumber: columnIndex + 1 }),
      hint: table.rows[0]?.cells[columnIndex],
    })),
  ];
  const matchedColumns = new Set(Object.values(mapping).flatMap(columns => columns ?? []));
  return (
    <Fold
      icon={Columns3}
      title={t('columns.title')}
      summary={t('columns.summary', {
        matchedCount: matchedColumns.size,
        columnCount: table.headers.length,
      })}
      heldOpen={!mapping.weight}
    >
      {fields.map(field => (
        <SelectField
          key={field}
          label={t(`columns.${field}`)}
          options={options}
          value={mapping[field]?.[0] ?? NO_COLUMN}
          onChange={columnIndex =>
            onChange({ ...mapping, [field]: columnIndex === NO_COLUMN ? undefined : [columnIndex] })
          }
        />
      ))}
    </Fold>
  );
}
