import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/form';
import { buildChannelPatch } from '@/domain/pricing/edits';
import { byName } from '@/domain/search';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { joinDetails } from '@/i18n/joinDetails';
import { useCalculator } from '../calculatorContext';
import { describeFees } from '../feeText';
import { ChannelSheet } from '../settings/ChannelSheet';

export function ChannelSelect() {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const { editor, calculation, quote } = useCalculator();
  const channels = useRecords(records => [...records.all('channel')].sort(byName), []);
  const [isAdding, setIsAdding] = useState(false);
  const channelOptions = channels.map(({ id, name, fees }) => ({
    value: id,
    label: name,
    hint: joinDetails(describeFees(fees, format)) || t('fees.noFees'),
  }));

  function selectChannel(channelId: string | null) {
    editor.applyPatch(buildChannelPatch(channelId));
  }

  return (
    <>
      <SelectField<string | null>
        label={t('channels.channel')}
        options={[
          { value: null, label: t('channels.direct'), hint: t('fees.noFees') },
          ...channelOptions,
        ]}
        value={calculation.channelId ?? null}
        onChange={selectChannel}
        add={{ label: t('channels.add'), onPress: () => setIsAdding(true) }}
      />
      {isAdding && (
        <ChannelSheet
          channel={{ fees: quote.input.fees }}
          onSaved={selectChannel}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
