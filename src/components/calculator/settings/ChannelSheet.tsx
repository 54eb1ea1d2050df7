import { Trash2 } from 'lucide-react-native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Stack } from '@/components/common';
import { FormNumber, FormSheet, FormText } from '@/components/form';
import { confirm } from '@/contexts/overlays';
import { sum, type Decimal } from '@/domain/numbers/exact';
import { RULES } from '@/domain/numbers/rules';
import type { Fees } from '@/domain/records/calculationFields';
import { remove, upsert } from '@/domain/records/change';
import type { Fields } from '@/domain/records/kinds';
import { useCommit } from '@/hooks/useCommit';
import { useReplica } from '@/hooks/useReplica';
import { FIXED_FEES, PERCENT_FEES } from '../feeText';

/** A channel without an `id` is new. */
export type EditedChannel = Partial<Fields<'channel'>> & { id?: string };

type FormValues = Partial<Record<keyof Fees, Decimal | null>> & { name: string };

interface Props {
  channel: EditedChannel;
  onSaved?(channelId: string): void;
  onClose(): void;
}

function buildFees(values: FormValues): Fees {
  return {
    marketplacePct: values.marketplacePct ?? '0',
    acquiringPct: values.acquiringPct ?? '0',
    feePerOrder: values.feePerOrder ?? '0',
    feePerPiece: values.feePerPiece ?? '0',
  };
}

export function ChannelSheet({ channel, onSaved, onClose }: Props) {
  const { t } = useTranslation(['calculator', 'common']);
  const { newId } = useReplica();
  const commit = useCommit();
  const { id, name = '', fees } = channel;
  const form = useForm<FormValues>({ defaultValues: { name, ...fees } });
  const { control } = form;

  function validatePercentFees(_: Decimal, values: FormValues): string | undefined {
    const totalPct = sum(PERCENT_FEES.map(feeName => values[feeName] ?? 0));
    return totalPct.compare(100) >= 0 ? t('channels.tooHigh') : undefined;
  }

  async function saveChannel(values: FormValues): Promise<boolean> {
    const channelId = id ?? newId();
    const fields = { name: values.name.trim(), fees: buildFees(values) };
    const isSaved = await commit(() => upsert('channel', channelId, fields));
    if (isSaved) {
      onSaved?.(channelId);
    }
    return isSaved;
  }

  async function deleteChannel(channelId: string) {
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name }),
      message: t('channels.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (isConfirmed && (await commit(() => [remove('channel', channelId)]))) {
      onClose();
    }
  }

  return (
    <FormSheet
      title={t(id ? 'channels.edit' : 'channels.add')}
      form={form}
      onSave={saveChannel}
      onClose={onClose}
    >
      <FormText control={control} name="name" label={t('name')} required />
      <Stack row>
        {PERCENT_FEES.map(feeName => (
          <FormNumber
            key={feeName}
            control={control}
            name={feeName}
            rule={RULES.share}
            label={t(`fees.${feeName}`)}
            placeholder="0"
            check={validatePercentFees}
            grow
          />
        ))}
      </Stack>
      <Stack row>
        {FIXED_FEES.map(feeName => (
          <FormNumber
            key={feeName}
            control={control}
            name={feeName}
            rule={RULES.money}
            label={t(`fees.${feeName}`)}
            placeholder="0"
            grow
          />
        ))}
      </Stack>
      {id ? (
        <Button
          variant="danger"
          icon={Trash2}
          label={t('channels.delete')}
          onPress={() => deleteChannel(id)}
        />
      ) : null}
    </FormSheet>
  );
}
