import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Segmented } from '@/components/common';
import { SelectField } from '@/components/form';
import {
  LINE_ORIGINS,
  listLineSources,
  type LineOrigin,
  type LineSource,
} from '@/domain/orders/lineSources';
import { latestStamp } from '@/domain/records/merge';
import { stampTime } from '@/domain/records/stamp';
import { getStock } from '@/domain/stock/getStock';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useReplica } from '@/hooks/useReplica';
import { formatLineName } from '@/i18n/orderText';

interface Props {
  value: LineSource | null;
  error?: string;
  onChange(source: LineSource | null): void;
}

export function LineSourceSelect({ value, error, onChange }: Props) {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const replica = useReplica();
  const [origin, setOrigin] = useState<LineOrigin>('calculation');
  const sources = useRecords(records => listLineSources(records, origin), [origin]);

  function formatHint({ kind, id }: LineSource): string | undefined {
    if (kind === 'item') {
      return t('source.inStock', {
        quantity: format.number(getStock(replica.records, id).qtyLeft),
      });
    }
    if (kind === 'template') {
      return t('source.template');
    }
    const draft = replica.records.get('draft', id);
    if (!draft) {
      return undefined;
    }
    return t('source.draft', { date: format.date(stampTime(latestStamp(draft)), 'dateTime') });
  }

  function handleOriginChange(selectedOrigin: LineOrigin) {
    if (selectedOrigin !== origin) {
      setOrigin(selectedOrigin);
      onChange(null);
    }
  }

  return (
    <>
      <Segmented
        label={t('source.origin')}
        options={LINE_ORIGINS.map(name => ({ value: name, label: t(`source.${name}.tab`) }))}
        value={origin}
        onChange={handleOriginChange}
      />
      {sources.length === 0 ? (
        <Banner tone={error ? 'danger' : 'info'} message={t(`source.${origin}.empty`)} />
      ) : (
        <SelectField
          label={t(`source.${origin}.label`)}
          options={sources.map(source => ({
            value: source.id,
            label: formatLineName(source),
            hint: formatHint(source),
          }))}
          value={value?.id ?? null}
          onChange={sourceId => onChange(sources.find(({ id }) => id === sourceId) ?? null)}
          error={error}
        />
      )}
    </>
  );
}
