import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/theme';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  actions: readonly {
    label: string;
    hint?: string;
    icon: LucideIcon;
    tone?: Tone;
    onPress(): void;
  }[];
  onClose(): void;
}

/** A menu of things to do with one record. */
export function ActionSheet({ title, actions, onClose }: Props) {
  return (
    <Sheet title={title} onClose={onClose} flush>
      {actions.map(({ label, hint, icon, tone, onPress }) => (
        <ListRow
          key={label}
          title={label}
          subtitle={hint}
          icon={icon}
          tone={tone}
          end={null}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
