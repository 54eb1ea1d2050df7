import { Plus } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/form';
import type { FrameProps } from '@/components/form/FieldFrame';
import { PickerButton } from '@/components/form/PickerButton';
import { groupOf, isPrinterGroup, MACHINE_GROUPS } from '@/domain/equipment/machines';
import type { Tech } from '@/domain/records/calculationFields';
import { byName } from '@/domain/search';
import { useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { AddMachineSheet } from './AddMachineSheet';
import { usePowerText } from './usePowerText';

interface Props extends FrameProps {
  /** Printers of this technology; without it, any printer. */
  tech?: Tech;
  /** Everything but printers. */
  extras?: boolean;
  value: string | null;
  onChange(id: string): void;
  /** A printer's name from a slicer file, which picks the preset to offer. */
  suggested?: string;
}

export function MachineSelect({ tech, extras, value, onChange, suggested, ...frame }: Props) {
  const { t } = useTranslation('equipment');
  const powerText = usePowerText();
  const mayAdd = useAccess().sections.includes('printers');
  const machines = useRecords(records => [...records.all('machine')].sort(byName), []);
  const [adding, setAdding] = useState(false);

  const groups = MACHINE_GROUPS.filter(group =>
    isPrinterGroup(group) ? !extras && group === (tech ?? group) : extras,
  );
  // An archived machine stays in a calculation that already names it.
  const options = machines
    .filter(each => each.id === value || (!each.archived && groups.includes(groupOf(each))))
    .map(each => ({
      value: each.id,
      label: each.name,
      hint: `${t(`group.${groupOf(each)}`)} · ${powerText(each)}`,
    }));
  const add = mayAdd
    ? { label: t(extras ? 'addMachine' : 'addPrinter'), onPress: () => setAdding(true) }
    : undefined;

  return (
    <>
      {add && options.length === 0 ? (
        <PickerButton
          {...frame}
          text={undefined}
          placeholder={add.label}
          icon={Plus}
          onPress={add.onPress}
        />
      ) : (
        <SelectField {...frame} options={options} value={value} onChange={onChange} add={add} />
      )}
      {adding && (
        <AddMachineSheet
          groups={groups}
          suggested={suggested}
          onAdded={onChange}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
