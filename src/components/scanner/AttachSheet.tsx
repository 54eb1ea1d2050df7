import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/form';
import { ItemOptionSheet } from '@/components/stock/ItemOptionSheet';
import type { LabelTarget } from '@/domain/codes/labels';
import type { MarkingCode } from '@/domain/codes/markingCode';
import { attachMarking } from '@/domain/codes/markings';
import type { Records } from '@/domain/records/records';
import { useCommit } from '@/hooks/useCommit';
import { useRecords } from '@/hooks/useRecords';

const FINISHED_GOODS = ['finished'] as const;

interface Props {
  code: MarkingCode;
  kind: LabelTarget['kind'];
  onClose(): void;
}

function listOrderOptions(records: Records) {
  return records
    .all('order')
    .filter(order => order.status !== 'cancelled')
    .sort((first, second) => second.number - first.number)
    .map(order => ({
      value: order.id,
      label: `#${order.number}`,
      hint: records.get('client', order.clientId)?.name,
    }));
}

/** Selects the finished good or the order to attach `code` to. */
export function AttachSheet({ code, kind, onClose }: Props) {
  const { t } = useTranslation('scanner');
  const commit = useCommit();
  const orderOptions = useRecords(
    records => (kind === 'order' ? listOrderOptions(records) : []),
    [kind],
  );
  const sheetProps = {
    title: t(`markings.attach.${kind}`),
    value: null,
    onChange: (id: string) => commit(attachMarking(code, { kind, id })),
    onClose,
  };
  if (kind === 'item') {
    return <ItemOptionSheet {...sheetProps} categories={FINISHED_GOODS} />;
  }
  return <OptionSheet {...sheetProps} options={orderOptions} />;
}
