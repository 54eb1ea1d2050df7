import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/contexts/overlays';
import { useAccount } from '@/hooks/useAccount';
import { Banner, Button, Sheet, Text } from '../common';
import { TextField } from '../form';

interface Props {
  subject: 'deleteWorkshop' | 'deleteAccount';
  onDelete(): Promise<void>;
  onClose(): void;
}

export function DeletionSheet({ subject, onDelete, onClose }: Props) {
  const { t } = useTranslation('team');
  const { memberships } = useAccount();
  const [typedWord, setTypedWord] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const word = t('deletion.word');
  const hasSubscription = memberships?.some(({ access, plan }) => access.owner && plan !== 'lite');

  async function handleDelete() {
    if (typedWord.trim().toLowerCase() !== word) {
      setErrorMessage(t('deletion.mismatch', { word }));
      return;
    }
    setErrorMessage(undefined);
    await onDelete();
    onClose();
    showToast({ message: t(`${subject}.done`) });
  }

  return (
    <Sheet
      title={t(`${subject}.title`)}
      onClose={onClose}
      footer={<Button variant="danger" label={t(`${subject}.title`)} onPress={handleDelete} />}
    >
      <Text>{t(`${subject}.message`)}</Text>
      {hasSubscription && <Banner tone="warning" message={t('deletion.subscription')} />}
      <TextField
        label={t('deletion.label', { word })}
        value={typedWord}
        onChange={setTypedWord}
        error={errorMessage}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Sheet>
  );
}
