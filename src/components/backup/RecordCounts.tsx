import { useTranslation } from 'react-i18next';
import type { Kind } from '@/domain/records/kinds';
import { useFormat } from '@/hooks/useFormat';
import { FigureRow, Stack } from '../common';

const LISTED_KINDS = ['order', 'client', 'item', 'entry', 'machine', 'template'] as const;

export function countListedKinds(countRecords: (kind: Kind) => number) {
  return LISTED_KINDS.map(kind => ({ kind, recordCount: countRecords(kind) }));
}

export function RecordCounts({ counts }: { counts: ReturnType<typeof countListedKinds> }) {
  const { t } = useTranslation('backup');
  const format = useFormat();
  return (
    <Stack gap="sm">
      {counts.map(({ kind, recordCount }) => (
        <FigureRow key={kind} label={t(`counts.${kind}`)} value={format.number(recordCount)} />
      ))}
    </Stack>
  );
}
