import { Calculator } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Button, Stack } from '@/components/common';
import { useReplica } from '@/hooks/useReplica';
import { useOpenRoutes } from '@/navigation/openRoutes';
import { useOpenTab } from '@/navigation/useOpenTab';
import { ShortcutButton } from './ShortcutButton';
import { useShortcuts } from './useShortcuts';

export function HomeActions() {
  const { t } = useTranslation('home');
  const { newId } = useReplica();
  const openTab = useOpenTab();
  const canCalculate = useOpenRoutes().includes('Calculator');
  const shortcuts = useShortcuts();
  return (
    <Stack>
      {canCalculate && (
        <Button
          variant="primary"
          icon={Calculator}
          label={t('newCalculation')}
          onPress={() => openTab('Calculator', { fresh: newId() })}
        />
      )}
      <Stack row gap="sm" align="flex-start">
        {shortcuts.map(shortcut => (
          <ShortcutButton key={shortcut.label} {...shortcut} />
        ))}
      </Stack>
    </Stack>
  );
}
