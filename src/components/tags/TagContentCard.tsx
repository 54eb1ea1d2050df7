import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card, FigureRow, Stack, Swatch, Text } from '@/components/common';
import type { TemperatureRange } from '@/domain/tags/spoolData';
import { buildSpoolName } from '@/domain/tags/stockMapping';
import type { TagContent } from '@/domain/tags/tagContent';
import { useFormat } from '@/hooks/useFormat';

export function TagContentCard({ content }: { content: TagContent }) {
  const { t } = useTranslation('tags');
  const format = useFormat();
  const { spool } = content;
  const name = buildSpoolName(spool);

  function renderAmount(label: string, amount: number | null, unit = spool.unit) {
    return amount === null ? null : (
      <FigureRow label={label} value={format.quantity(amount, unit)} />
    );
  }

  function renderTemperature(label: string, range: TemperatureRange | null) {
    return range === null ? null : (
      <FigureRow label={label} value={t('celsiusRange', { ...range })} />
    );
  }

  return (
    <Card>
      <Stack row>
        <Swatch color={spool.color} size={44} />
        <Stack gap="none" grow>
          <Text variant="heading">{name === '' ? t('unnamed') : name}</Text>
          <Text variant="small" tone="quiet">
            {t('read.unlinked', { format: t(`formats.${content.format}.name`) })}
          </Text>
        </Stack>
      </Stack>
      <Divider />
      {renderAmount(t('fields.netAmount'), spool.netAmount)}
      {renderAmount(t('fields.remainingAmount'), spool.remainingAmount)}
      {renderAmount(t('fields.emptySpool'), spool.emptySpoolGrams, 'g')}
      {spool.diameterMm !== null && (
        <FigureRow
          label={t('fields.diameter')}
          value={t('millimeters', { value: format.number(spool.diameterMm) })}
        />
      )}
      {renderTemperature(t('fields.nozzle'), spool.nozzleTemperature)}
      {renderTemperature(t('fields.bed'), spool.bedTemperature)}
    </Card>
  );
}
