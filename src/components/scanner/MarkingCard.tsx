import { ScanBarcode, Unlink } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, ListRow, RowGroup, Stack } from '@/components/common';
import type { LabelTarget } from '@/domain/codes/labels';
import type { MarkingCode } from '@/domain/codes/markingCode';
import { findMarkingTarget } from '@/domain/codes/markings';
import { useRecords } from '@/hooks/useRecords';
import { useOpenRoutes } from '@/navigation/openRoutes';
import { useDetachMarking } from './useDetachMarking';
import { TARGET_ROUTES, useOpenTarget } from './useOpenTarget';
import { useTargetText } from './useTargetText';

interface Props {
  code: MarkingCode;
  onAttach(kind: LabelTarget['kind']): void;
}

/** Shows what a scanned marking code is attached to, and what it can still be attached to. */
export function MarkingCard({ code, onAttach }: Props) {
  const { t } = useTranslation('scanner');
  const openRoutes = useOpenRoutes();
  const openTarget = useOpenTarget();
  const detachMarking = useDetachMarking();
  const holder = useRecords(records => findMarkingTarget(records, code), [code]);
  const holderText = useTargetText(holder);
  const canOpen = (kind: LabelTarget['kind']) => openRoutes.includes(TARGET_ROUTES[kind]);

  function renderHolder(target: LabelTarget) {
    const subtitle = t(`markings.attachedTo.${target.kind}`);
    if (!canOpen(target.kind)) {
      return <ListRow title={holderText?.title ?? t('markings.sold')} subtitle={subtitle} />;
    }
    if (holderText) {
      return (
        <ListRow title={holderText.title} subtitle={subtitle} onPress={() => openTarget(target)} />
      );
    }
    const detachButton = (
      <IconButton
        icon={Unlink}
        label={t('markings.detach')}
        onPress={() => detachMarking(code, target.kind)}
      />
    );
    return <ListRow title={t('markings.deletedOrder')} subtitle={subtitle} end={detachButton} />;
  }

  return (
    <Stack role="status">
      <RowGroup>
        <ListRow
          icon={ScanBarcode}
          title={code.serial}
          subtitle={t('markings.gtin', { gtin: code.gtin })}
        />
        {holder !== null && renderHolder(holder)}
      </RowGroup>
      {holder === null && canOpen('item') && (
        <Button
          variant="primary"
          label={t('markings.attach.item')}
          onPress={() => onAttach('item')}
        />
      )}
      {holder?.kind !== 'order' && canOpen('order') && (
        <Button label={t('markings.attach.order')} onPress={() => onAttach('order')} />
      )}
    </Stack>
  );
}
