import { useTranslation } from 'react-i18next';
import { Button, Sheet, Stack } from '@/components/common';
import type { Calculation } from '@/domain/pricing/calculation';
import { listMaterialLines } from '@/domain/pricing/defaults';
import type { Gap } from '@/domain/pricing/gaps';
import { useCalculator } from '../calculatorContext';
import { ChannelSelect } from '../inputs/ChannelSelect';
import { ExtraLineFields } from '../inputs/ExtraLineFields';
import { LaborLineFields } from '../inputs/LaborLineFields';
import { MachineLineFields } from '../inputs/MachineLineFields';
import { MaterialLineFields } from '../inputs/MaterialLineFields';
import { PrinterField } from '../inputs/PrinterField';
import { PrintTimeField } from '../inputs/PrintTimeField';

/** Returns null if `gap` is not a field of `calculation`, or its line was removed. */
function renderFields(gap: Gap, calculation: Calculation) {
  switch (gap.type) {
    case 'printer':
      return <PrinterField />;
    case 'time':
      return <PrintTimeField />;
    case 'deletedChannel':
      return <ChannelSelect />;
    case 'laborRate':
      return <LaborLineFields kind={gap.kind} />;
    case 'extraLine':
      return calculation[`extra:${gap.lineKey}`] ? <ExtraLineFields lineKey={gap.lineKey} /> : null;
    case 'machineLine':
      return calculation[`machine:${gap.lineKey}`] ? (
        <MachineLineFields lineKey={gap.lineKey} lineIndex={gap.lineIndex} />
      ) : null;
    case 'material':
    case 'unmatchedMaterial':
    case 'mismatchedMaterial':
    case 'materialQty':
    case 'estimatedQty':
      return listMaterialLines(calculation).some(([lineKey]) => lineKey === gap.lineKey) ? (
        <Stack row wrap align="flex-start">
          <MaterialLineFields lineKey={gap.lineKey} lineIndex={gap.lineIndex} />
        </Stack>
      ) : null;
    default:
      return null;
  }
}

/** Shows the draft's own fields that fill `gap`. They autosave, as they do on the page. */
export function DraftFieldsSheet({ gap, onClose }: { gap: Gap; onClose(): void }) {
  const { t } = useTranslation(['calculator', 'common']);
  const fields = renderFields(gap, useCalculator().calculation);
  if (!fields) {
    return null;
  }
  return (
    <Sheet
      title={t('gaps.sheetTitle')}
      onClose={onClose}
      footer={<Button variant="primary" label={t('common:done')} onPress={onClose} />}
    >
      {fields}
    </Sheet>
  );
}
