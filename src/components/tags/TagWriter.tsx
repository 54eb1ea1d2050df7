import { Nfc as NfcIcon } from 'lucide-react-native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Card, ListRow, Screen, Section, Swatch } from '@/components/common';
import { FormNumber, SelectField } from '@/components/form';
import { getStock } from '@/domain/stock/getStock';
import type { Item } from '@/domain/stock/items';
import { DEFAULT_PACK_SIZES, findLastPackSize } from '@/domain/stock/receipts';
import { TAG_FORMATS, type TagFormat } from '@/domain/tags/spoolData';
import { buildSpoolFromItem } from '@/domain/tags/stockMapping';
import { listWritableFormats } from '@/domain/tags/tagContent';
import { usePreference } from '@/hooks/usePreference';
import { useReplica } from '@/hooks/useReplica';
import { joinDetails } from '@/i18n/joinDetails';
import type { Nfc } from '@/services/hardware';
import type { Preference } from '@/store/preferences';
import { FilamentFields } from './FilamentFields';
import { LinkedTags } from './LinkedTags';
import { SessionFooter } from './SessionFooter';
import { useTagSession } from './useTagSession';
import { useWriteTag } from './useWriteTag';
import { applyWriteValues, buildWriteDefaults } from './writeForm';

const DEFAULT_FORMAT = 'openprinttag';
/** The largest amount that all four formats can store. */
const MAX_NET_AMOUNT = 0xffff;

const formatPreference: Preference<TagFormat> = {
  key: 'tagFormat',
  schema: z.enum(TAG_FORMATS),
  fallback: DEFAULT_FORMAT,
};

export function TagWriter({ nfc, item }: { nfc: Nfc; item: Item }) {
  const { t } = useTranslation('tags');
  const { records } = useReplica();
  const session = useTagSession(nfc);
  const writeSpool = useWriteTag(session, item.id);
  const [preferredFormat, setPreferredFormat] = usePreference(formatPreference);

  const spool = buildSpoolFromItem(item);
  const formats = listWritableFormats(spool.category);
  const selectedFormat = formats.includes(preferredFormat) ? preferredFormat : DEFAULT_FORMAT;
  const formatOptions = formats.map(format => ({
    value: format,
    label: t(`formats.${format}.name`),
    hint: t(`formats.${format}.hint`),
  }));

  const packSize = findLastPackSize(getStock(records, item.id)) ?? DEFAULT_PACK_SIZES[item.unit];
  const { control, handleSubmit } = useForm({
    defaultValues: buildWriteDefaults(item.type, packSize),
  });
  const handleWrite = handleSubmit(values =>
    writeSpool(selectedFormat, applyWriteValues(spool, values)),
  );

  return (
    <Screen
      footer={
        <SessionFooter session={session}>
          <Button variant="primary" icon={NfcIcon} label={t('write.start')} onPress={handleWrite} />
        </SessionFooter>
      }
    >
      <Card flush>
        <ListRow
          start={<Swatch color={item.color} size={36} />}
          title={item.name}
          subtitle={joinDetails([item.type, item.brand])}
        />
      </Card>
      <Section title={t('write.title')}>
        <Card>
          <SelectField
            label={t('fields.format')}
            hint={t(`formats.${selectedFormat}.hint`)}
            options={formatOptions}
            value={selectedFormat}
            onChange={setPreferredFormat}
          />
          <FormNumber
            control={control}
            name="netAmount"
            label={t('fields.netAmount')}
            rule={{ measure: spool.unit, max: MAX_NET_AMOUNT, places: 0, positive: true }}
            required
          />
          {spool.category === 'filament' && <FilamentFields control={control} />}
        </Card>
      </Section>
      <LinkedTags itemId={item.id} session={session} />
    </Screen>
  );
}
