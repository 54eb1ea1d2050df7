import Svg, { Rect } from 'react-native-svg';
import { usePalette } from '@/theme';

/** Printed layers that form an L. */
export function Logo({ size }: { size: number }) {
  const { accent, onAccent } = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={accent} />
      {[14, 14, 22, 32].map((width, layer) => (
        <Rect
          key={layer}
          x={16}
          y={14 + layer * 9.5}
          width={width}
          height={7.5}
          rx={3.75}
          fill={onAccent}
        />
      ))}
    </Svg>
  );
}
