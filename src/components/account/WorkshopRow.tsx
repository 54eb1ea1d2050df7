import { Circle, CircleCheck, type LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useBusy } from '@/hooks/useBusy';
import { size } from '@/theme';
import { Icon, ListRow } from '../common';

interface Props {
  icon: LucideIcon;
  name: string;
  description: string;
  isOpen: boolean;
  onOpen(): Promise<void>;
}

export function WorkshopRow({ icon, name, description, isOpen, onOpen }: Props) {
  const [isOpening, openWorkshop] = useBusy(onOpen);
  const tone = isOpen ? 'accent' : 'quiet';
  const radioIcon = <Icon icon={isOpen ? CircleCheck : Circle} tone={tone} />;
  return (
    <ListRow
      role="radio"
      aria-checked={isOpen}
      aria-busy={isOpening}
      icon={icon}
      tone={tone}
      title={name}
      subtitle={description}
      onPress={openWorkshop}
      end={isOpening ? <ActivityIndicator aria-hidden size={size.icon} /> : radioIcon}
    />
  );
}
