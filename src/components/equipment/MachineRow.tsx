import {
  Droplet,
  Lightbulb,
  Printer,
  Sun,
  Waves,
  Wind,
  type LucideIcon,
} from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/common';
import { groupOf, type MachineGroup } from '@/domain/equipment/machines';
import type { Row } from '@/domain/records/kinds';
import type { Tone } from '@/theme';
import { useMachineSubtitle } from './useMachineSubtitle';

const GROUP_STYLES: Record<MachineGroup, { icon: LucideIcon; tone: Tone }> = {
  fdm: { icon: Printer, tone: 'accent' },
  sla: { icon: Droplet, tone: 'teal' },
  dryer: { icon: Wind, tone: 'warning' },
  uvStation: { icon: Sun, tone: 'violet' },
  lamp: { icon: Lightbulb, tone: 'violet' },
  ultrasonicBath: { icon: Waves, tone: 'info' },
};

export function MachineRow({ machine, end }: { machine: Row<'machine'>; end: ReactNode }) {
  const formatSubtitle = useMachineSubtitle();
  return (
    <ListRow
      {...GROUP_STYLES[groupOf(machine)]}
      title={machine.name}
      subtitle={formatSubtitle(machine)}
      end={end}
    />
  );
}
