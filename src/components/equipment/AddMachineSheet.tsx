import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  freeName,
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
  firstGroup?: MachineGroup;
  /** A printer's name, as a slicer file gave it. */
  suggested?: string;
  onAdded(id: string): void;
  onClose(): void;
}

/** Two steps: a brand preset, then the form that it fills. */
export function AddMachineSheet({ onAdded, onClose, ...choice }: Props) {
  const { t } = useTranslation('equipment');
  const { records, newId } = useReplica();
  const commit = useCommit();
  const [draft, setDraft] = useState<MachineDraft | null>(null);
  const title = t(choice.groups.every(isPrinterGroup) ? 'addPrinter' : 'addMachine');

  async function save(machine: Fields<'machine'>) {
    const id = newId();
    const saved = await commit(() => [create('machine', id, machine)]);
    if (saved) {
      onAdded(id);
    }
    return saved;
  }

  return draft ? (
    <MachineSheet title={title} machine={draft} onSave={save} onClose={onClose} />
  ) : (
    <PresetSheet
      {...choice}
      title={title}
      onPick={picked =>
        setDraft({ ...picked, name: freeName(picked.name, records.all('machine')) })
      }
      onClose={onClose}
    />
  );
}
