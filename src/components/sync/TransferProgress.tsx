import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { Progress, Stack, Text } from '../common';

interface Props {
  doneCount: number;
  /** Unknown during a download. */
  totalCount?: number;
}

export function TransferProgress({ doneCount, totalCount }: Props) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const done = format.number(doneCount);
  const caption = totalCount
    ? t('progress.uploaded', { done, total: format.number(totalCount) })
    : t('progress.downloaded', { done });
  return (
    <Stack gap="xs">
      <Progress
        label={t('progress.label')}
        share={totalCount ? doneCount / totalCount : undefined}
        tone="info"
      />
      <Text variant="small" tone="quiet">
        {caption}
      </Text>
    </Stack>
  );
}
