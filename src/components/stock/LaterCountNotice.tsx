import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common';
import type { Entry } from '@/domain/stock/entry';
import { findLaterCount, resolveEntryTime } from '@/domain/stock/entryTime';
import { getStock } from '@/domain/stock/getStock';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useReplica } from '@/hooks/useReplica';

interface Props {
  itemId: string;
  type: Entry['type'];
  day: string;
}

/** Explains why an entry dated before a count leaves the current quantity unchanged. */
export function LaterCountNotice({ itemId, type, day }: Props) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const replica = useReplica();
  const count = useRecords(
    records =>
      findLaterCount(getStock(records, itemId), resolveEntryTime(type, day, replica.now())),
    [itemId, type, day, replica],
  );
  return count ? <Banner message={t('entry.laterCount', { date: format.date(count.at) })} /> : null;
}
