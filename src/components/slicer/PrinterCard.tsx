import { Printer } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Icon, Stack, Text } from '@/components/common';
import { MachineSelect } from '@/components/equipment/MachineSelect';
import { DurationField } from '@/components/form';
import type { Decimal } from '@/domain/numbers/exact';
import type { ImportPreview } from '@/domain/slicer/importPreview';

interface Props {
  preview: ImportPreview;
  /** As the file states it. */
  printerName: string | null;
  onPrinterChange(printerId: string): void;
  onSecondsChange(seconds: Decimal | null): void;
  onInvalidChange(isInvalid: boolean): void;
}

export function PrinterCard({
  preview,
  printerName,
  onPrinterChange,
  onSecondsChange,
  onInvalidChange,
}: Props) {
  const { t } = useTranslation('slicer');
  return (
    <Card>
      {printerName !== null && (
        <Stack row>
          <Icon icon={Printer} size={24} />
          <Text variant="strong" numberOfLines={2} grow>
            {printerName}
          </Text>
          {preview.printerId === null && <Badge tone="warning" label={t('unmatched')} />}
        </Stack>
      )}
      <MachineSelect
        label={t('printer')}
        tech={preview.tech}
        value={preview.printerId}
        onChange={onPrinterChange}
        suggested={printerName ?? undefined}
      />
      <DurationField
        label={t('printTime')}
        placeholder={t('timeExample')}
        value={preview.seconds}
        onChange={onSecondsChange}
        onFaulty={onInvalidChange}
      />
    </Card>
  );
}
