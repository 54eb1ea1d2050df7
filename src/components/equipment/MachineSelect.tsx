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
import { useMachineSubtitle } from './useMachineSubtitle';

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
  const formatSubtitle = useMachineSubtitle();
  const canAdd = useAccess().sections.includes('printers');
  const machines = useRecords(records => [...records.all('machine')].sort(byName), []);
  const [isAdding, setIsAdding] = useState(false);

  const groups = MACHINE_GROUPS.filter(group =>
    isPrinterGroup(group) ? !extras && group === (tech ?? group) : extras,
  );
  // An archived machine stays in a calculation that already names it.
  const options = machines
    .filter(
      machine => machine.id === value || (!machine.archived && groups.includes(groupOf(machine))),
    )
    .map(machine => ({
      value: machine.id,
      label: machine.name,
      hint: formatSubtitle(machine),
    }));
  const addAction = canAdd
    ? { label: t(extras ? 'addMachine' : 'addPrinter'), onPress: () => setIsAdding(true) }
    : undefined;

  return (
    <>
      {addAction && options.length === 0 ? (
        <PickerButton
          {...frame}
          text={undefined}
          placeholder={addAction.label}
          icon={Plus}
          onPress={addAction.onPress}
        />
      ) : (
        <SelectField
          {...frame}
          options={options}
          value={value}
          onChange={onChange}
          add={addAction}
        />
      )}
      {isAdding && (
        <AddMachineSheet
          groups={groups}
          suggested={suggested}
          onAdded={onChange}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
