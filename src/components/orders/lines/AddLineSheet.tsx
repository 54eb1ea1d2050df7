import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CalculationGapsBanner } from '@/components/calculator/gaps/CalculationGapsBanner';
import { Banner, Stack } from '@/components/common';
import { FormNumber, FormSheet, FormText } from '@/components/form';
import type { Decimal } from '@/domain/numbers/exact';
import { RULES } from '@/domain/numbers/rules';
import { freezeLine, type LineInput } from '@/domain/orders/lines';
import { buildLine, type LineSource } from '@/domain/orders/lineSources';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { LineSourceSelect } from './LineSourceSelect';
import { PricePreview } from './PricePreview';

interface Props {
  clientId: string | null;
  /** Resolves to whether `line` was added. */
  onAdd(line: LineInput): Promise<boolean>;
  onClose(): void;
}

interface LineValues {
  source: LineSource | null;
  name: string;
  quantity: Decimal | null;
  listUnitPrice: Decimal | null;
}

export function AddLineSheet({ clientId, onAdd, onClose }: Props) {
  const { t } = useTranslation(['orders', 'common']);
  const format = useFormat();
  const { seeMoney } = useAccess();
  const form = useForm<LineValues>({
    defaultValues: { source: null, name: '', quantity: '1', listUnitPrice: null },
  });
  const { control } = form;
  const { field: sourceField, fieldState: sourceState } = useController({
    control,
    name: 'source',
    rules: { required: t('source.required') },
  });
  const source = sourceField.value;
  const [quantity, listUnitPrice] = useWatch({ control, name: ['quantity', 'listUnitPrice'] });
  const preview = useRecords(
    records => {
      if (!source || !records.get(source.kind, source.id)) {
        return null;
      }
      const line = { ...buildLine(records, source, Number(quantity ?? 1)), listUnitPrice };
      return { line, price: freezeLine(records, line, clientId).price };
    },
    [source, quantity, listUnitPrice, clientId],
  );

  function handleSourceChange(selectedSource: LineSource | null) {
    sourceField.onChange(selectedSource);
    form.setValue('name', selectedSource?.name ?? '');
    form.setValue('quantity', String(selectedSource?.defaultQuantity ?? 1));
    form.setValue('listUnitPrice', null);
  }

  async function addLine({ name }: LineValues) {
    return preview ? onAdd({ ...preview.line, name: name.trim() }) : false;
  }

  return (
    <FormSheet
      title={t('lines.add')}
      saveLabel={t('common:add')}
      form={form}
      onSave={addLine}
      onClose={onClose}
    >
      <LineSourceSelect
        value={source}
        error={sourceState.error?.message}
        onChange={handleSourceChange}
      />
      {preview && (
        <>
          {(source?.kind === 'draft' || source?.kind === 'template') && (
            <CalculationGapsBanner
              kind={source.kind}
              id={source.id}
              quantity={preview.line.job.quantity}
            />
          )}
          <FormText
            control={control}
            name="name"
            label={t('lines.name')}
            placeholder={t('lines.untitled')}
          />
          <Stack row>
            <FormNumber
              control={control}
              name="quantity"
              rule={RULES.count}
              label={t('lines.quantity')}
              required
              grow
            />
            {seeMoney && (
              <FormNumber
                control={control}
                name="listUnitPrice"
                rule={RULES.money}
                label={t('lines.unitPrice')}
                placeholder={preview.price ? format.typed(preview.price.listUnitPrice) : undefined}
                grow
              />
            )}
          </Stack>
          {seeMoney && preview.price && (
            <PricePreview price={preview.price} quantity={preview.line.job.quantity} />
          )}
          {seeMoney && !preview.price && <Banner tone="warning" message={t('lines.cannotPrice')} />}
        </>
      )}
    </FormSheet>
  );
}
