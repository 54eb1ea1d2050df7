import { useTranslation } from 'react-i18next';
import { Card, Stack, Text } from '@/components/common';
import type { LabelTarget } from '@/domain/codes/labels';
import { listMarkings } from '@/domain/codes/markings';
import { useRecords } from '@/hooks/useRecords';
import { useTargetText } from './useTargetText';

export function AttachProgress({ target }: { target: LabelTarget }) {
  const { t } = useTranslation('scanner');
  const { kind, id } = target;
  const text = useTargetText(target);
  const markingCount = useRecords(
    records => listMarkings(records, { kind, id }).length,
    [kind, id],
  );
  return (
    <Card>
      <Stack row>
        <Stack gap="none" grow>
          <Text variant="small" tone="quiet">
            {t('markings.attaching')}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {text?.title}
          </Text>
        </Stack>
        <Text variant="figure" testID="marking-count">
          {markingCount}
        </Text>
      </Stack>
    </Card>
  );
}
