import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { size as sizes, usePalette, type Tone } from '@/theme';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function Icon({ icon: Glyph, tone = 'quiet', size = sizes.icon }: Props) {
  const { ink } = usePalette().tones[tone];
  return (
    <View aria-hidden>
      <Glyph size={size} color={ink} />
    </View>
  );
}
