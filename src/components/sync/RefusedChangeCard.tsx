import { Copy } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/appContext';
import { showToast } from '@/contexts/overlays';
import { useFormat } from '@/hooks/useFormat';
import { useReplica } from '@/hooks/useReplica';
import { describeChange, type ChangeText } from '@/i18n/changeText';
import type { SyncNotice } from '@/store/replicaState';
import { Banner, Button, Card, FigureRow, Stack, Text } from '../common';
import { MAX_LISTED_ROWS, OmittedCount } from './OmittedCount';

interface Props {
  notice: Extract<SyncNotice, { type: 'refused' }>;
  onDismiss(): Promise<void>;
}

function formatHeading({ title, recordName }: ChangeText): string {
  return recordName === '' ? title : `${title}: ${recordName}`;
}

function formatPlainText(description: ChangeText): string {
  const lines = description.enteredValues.map(({ label, value }) => `${label}: ${value}`);
  return [formatHeading(description), ...lines].join('\n');
}

export function RefusedChangeCard({ notice, onDismiss }: Props) {
  const { t } = useTranslation(['sync', 'common']);
  const format = useFormat();
  const { records } = useReplica();
  const { textSharing } = useServices();
  const descriptions = notice.changes.map(change => describeChange({ records, format }, change));

  async function handleCopy() {
    await textSharing.copy(descriptions.map(formatPlainText).join('\n\n'));
    showToast({ message: t('common:copied') });
  }

  return (
    <Card>
      <Banner tone="danger" message={t(`refused.${notice.reason}`)} />
      {descriptions.slice(0, MAX_LISTED_ROWS).map((description, changeIndex) => (
        <Stack key={changeIndex} gap="xs">
          <Text variant="strong">{formatHeading(description)}</Text>
          {description.enteredValues.map(({ label, value }, valueIndex) => (
            <FigureRow key={valueIndex} label={label} value={value} />
          ))}
        </Stack>
      ))}
      <OmittedCount totalCount={descriptions.length} />
      <Stack row gap="sm">
        <Text variant="small" tone="quiet" grow>
          {format.date(notice.at, 'dateTime')}
        </Text>
        <Button variant="plain" icon={Copy} label={t('refused.copy')} onPress={handleCopy} />
        <Button variant="plain" label={t('refused.dismiss')} onPress={onDismiss} />
      </Stack>
    </Card>
  );
}
