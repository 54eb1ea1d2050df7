import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { size as sizes, usePalette, type Tone } from '@/theme';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

function IconView({ icon: Glyph, tone = 'quiet', size = sizes.icon }: Props) {
  const { ink } = usePalette().tones[tone];
  return (
    <View aria-hidden>
      <Glyph size={size} color={ink} />
    </View>
  );
}

/** Memoized, because each glyph is a tree of SVG components. */
export const Icon = memo(IconView);
