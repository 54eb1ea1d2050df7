import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  findUniqueName,
  isPrinterGroup,
  type MachineDraft,
  type MachineGroup,
} from '@/domain/equipment/machines';
import { create } from '@/domain/records/change';
import type { Fields } from '@/domain/records/kinds';
import { useCommit } from '@/hooks/useCommit';
import { useReplica } from '@/hooks/useReplica';
import { MachineSheet } from './MachineSheet';
import { PresetSheet } from './PresetSheet';

interface Props {
  groups: readonly MachineGroup[];
  initialGroup?: MachineGroup;
  /** A printer's name, as a slicer file gave it. */
  suggested?: string;
  onAdded(id: string): void;
  onClose(): void;
}

/** Two steps: a brand preset, then the form that it fills. */
export function AddMachineSheet({ onAdded, onClose, ...presetProps }: Props) {
  const { t } = useTranslation('equipment');
  const { records, newId } = useReplica();
  const commit = useCommit();
  const [draft, setDraft] = useState<MachineDraft | null>(null);
  const title = t(presetProps.groups.every(isPrinterGroup) ? 'addPrinter' : 'addMachine');

  async function saveMachine(machine: Fields<'machine'>) {
    const id = newId();
    const isSaved = await commit(() => [create('machine', id, machine)]);
    if (isSaved) {
      onAdded(id);
    }
    return isSaved;
  }

  return draft ? (
    <MachineSheet title={title} machine={draft} onSave={saveMachine} onClose={onClose} />
  ) : (
    <PresetSheet
      {...presetProps}
      title={title}
      onPick={machine =>
        setDraft({ ...machine, name: findUniqueName(machine.name, records.all('machine')) })
      }
      onClose={onClose}
    />
  );
}
