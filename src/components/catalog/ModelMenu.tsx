import { useNavigation } from '@react-navigation/native';
import { Archive, ArchiveRestore, Boxes, Pencil } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/common';
import type { Model } from '@/domain/catalog/jobs';
import { update } from '@/domain/records/change';
import { useCommit } from '@/hooks/useCommit';

interface Props {
  model: Model;
  onEdit(): void;
  onClose(): void;
}

export function ModelMenu({ model, onEdit, onClose }: Props) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  const commit = useCommit();
  const actions = [
    { icon: Pencil, label: t('edit'), onPress: onEdit },
    {
      icon: Boxes,
      label: t('openStock'),
      onPress: () => navigation.navigate('Item', { id: model.itemId }),
    },
    {
      icon: model.archived ? ArchiveRestore : Archive,
      label: t(model.archived ? 'restore' : 'archive'),
      onPress: () => commit(() => [update('model', model.id, { archived: !model.archived })]),
    },
  ];
  return <ActionSheet title={model.name} actions={actions} onClose={onClose} />;
}
