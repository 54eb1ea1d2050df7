import { useNavigation } from '@react-navigation/native';
import { FolderOpen, Plus } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common';

export function HeaderActions({ onNewCalculation }: { onNewCalculation(): void }) {
  const { t } = useTranslation('calculator');
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon={FolderOpen}
        label={t('list.title')}
        onPress={() => navigation.navigate('Calculations')}
      />
      <IconButton icon={Plus} label={t('newCalculation')} onPress={onNewCalculation} />
    </>
  );
}
