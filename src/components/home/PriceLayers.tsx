import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Text } from '@/components/common';
import { radius, usePalette } from '@/theme';

const LAYERS = [
  { name: 'profit', tone: 'accent', width: '44%' },
  { name: 'labor', tone: 'violet', width: '58%' },
  { name: 'machine', tone: 'teal', width: '72%' },
  { name: 'material', tone: 'info', width: '86%' },
] as const;

/** An illustration: a nozzle prints the parts of a price as layers. */
export function PriceLayers() {
  const { t } = useTranslation('home');
  const { accent, fieldBorder, tones } = usePalette();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={140} height={34} viewBox="0 0 140 34">
        <Rect y={7} width={140} height={4} rx={2} fill={fieldBorder} />
        <Rect x={54} width={32} height={18} rx={5} fill={tones.quiet.ink} />
        <Path d="M62 20h16l-6 8h-4z" fill={tones.quiet.ink} />
        <Rect x={68.5} y={29} width={3} height={5} rx={1.5} fill={accent} />
      </Svg>
      {LAYERS.map(({ name, tone, width }) => (
        <View key={name} style={[styles.layer, { width, backgroundColor: tones[tone].tint }]}>
          <Text variant="caps" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {t(`welcome.layers.${name}`)}
          </Text>
        </View>
      ))}
      <View style={[styles.printBed, { backgroundColor: fieldBorder }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 240, alignSelf: 'center', alignItems: 'center', gap: 3 },
  layer: { alignItems: 'center', paddingVertical: 4, borderRadius: radius.pill },
  printBed: { width: '100%', height: 4, borderRadius: radius.pill },
});
