import { ChevronDown, ChevronUp, type LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  summary: string;
  icon?: LucideIcon;
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
}

function FoldHeaderRow({ title, summary, icon, isOpen, onOpenChange }: Props) {
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={summary}
      // While open, a summary that wrapped would move the field being edited.
      maxSubtitleLines={isOpen ? 1 : undefined}
      aria-expanded={isOpen}
      onPress={() => onOpenChange(!isOpen)}
      end={<Icon icon={isOpen ? ChevronUp : ChevronDown} />}
    />
  );
}

/** Memoized, because a `Fold` renders whenever its children change. */
export const FoldHeader = memo(FoldHeaderRow);
