import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { radius, usePalette, type Tone } from '@/theme';

interface Props {
  label: string;
  /** From 0 to 1; leave it out while the end is not known. */
  share?: number;
  tone?: Tone;
}

const TRACK = { height: 8, borderRadius: radius.pill };

export function Progress({ label, share, tone }: Props) {
  const { accent, tones } = usePalette();
  return (
    <View style={TRACK}>
      <ProgressBar
        aria-label={label}
        indeterminate={share === undefined}
        animatedValue={share === undefined ? undefined : Math.min(1, Math.max(0, share))}
        color={tone ? tones[tone].ink : accent}
        style={TRACK}
      />
    </View>
  );
}
