import { Copy, Pencil, Trash2 } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/common';
import { confirm } from '@/contexts/overlays';
import { duplicateCalculation } from '@/domain/pricing/drafts';
import type { Source } from '@/domain/records/calculationFields';
import { remove } from '@/domain/records/change';
import { useCommit } from '@/hooks/useCommit';
import { useReplica } from '@/hooks/useReplica';

interface Props {
  source: Source;
  title: string;
  onRename(): void;
  onClose(): void;
}

export function CalculationMenu({ source, title, onRename, onClose }: Props) {
  const { t } = useTranslation(['calculator', 'common']);
  const { records } = useReplica();
  const commit = useCommit();

  function handleDuplicate() {
    commit(duplicateCalculation(source, t('list.copyName', { name: title })));
  }

  function getDeleteMessage(): string {
    const models = records.where('model', 'templateId', source.id).filter(model => !model.archived);
    if (models.length === 0) {
      return t(`list.${source.kind}.deleteMessage`);
    }
    return t('list.template.usedByModels', { names: models.map(model => model.name).join(', ') });
  }

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name: title }),
      message: getDeleteMessage(),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await commit(() => [remove(source.kind, source.id)]);
    }
  }

  return (
    <ActionSheet
      title={title}
      onClose={onClose}
      actions={[
        { label: t('list.rename'), icon: Pencil, onPress: onRename },
        { label: t('list.duplicate'), icon: Copy, onPress: handleDuplicate },
        { label: t('common:delete'), icon: Trash2, tone: 'danger', onPress: handleDelete },
      ]}
    />
  );
}
