import { Trash2 } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { IconButton, Stack, Text } from '@/components/common';

interface Props {
  title: string;
  onRemove(): void;
}

/** A removable line under a divider and its title. */
export function LineFrame({ title, onRemove, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation('calculator');
  return (
    <Stack gap="xs">
      <Divider />
      <Stack row>
        <Text variant="strong" grow>
          {title}
        </Text>
        <IconButton icon={Trash2} label={t('removeNamed', { name: title })} onPress={onRemove} />
      </Stack>
      <Stack>{children}</Stack>
    </Stack>
  );
}
