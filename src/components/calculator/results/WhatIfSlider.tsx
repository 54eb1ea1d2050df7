import Slider from '@react-native-community/slider';
import { Minus, Plus } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { IconButton, Stack } from '@/components/common';
import type { WhatIfRange } from '@/domain/pricing/whatIf';
import { size, usePalette } from '@/theme';

interface Props {
  range: WhatIfRange;
  pricePct: number;
  valueText: string;
  onChange(pricePct: number): void;
}

// The distance from each end of the slider to the thumb's center at its limit.
const TRACK_INSET = Platform.select({ ios: 14, android: 16, default: 10 });

export function WhatIfSlider({ range, pricePct, valueText, onChange }: Props) {
  const { t } = useTranslation('calculator');
  const { accent, fieldBorder, tones } = usePalette();
  const { minPct, maxPct, breakEvenPct } = range;

  function renderBreakEvenMarker() {
    if (breakEvenPct === null) {
      return null;
    }
    const offsetPct = ((breakEvenPct - minPct) / (maxPct - minPct)) * 100;
    return (
      <View
        testID="break-even-marker"
        style={[styles.marker, { left: `${offsetPct}%`, backgroundColor: tones.danger.ink }]}
      />
    );
  }

  return (
    <Stack row gap="sm">
      <IconButton
        variant="raised"
        icon={Minus}
        label={t('whatIf.lower')}
        onPress={() => onChange(Math.max(minPct, Math.ceil(pricePct) - 1))}
      />
      <Stack grow>
        <View style={styles.track}>{renderBreakEvenMarker()}</View>
        <Slider
          aria-label={t('whatIf.slider')}
          aria-valuemin={minPct}
          aria-valuemax={maxPct}
          aria-valuenow={Math.round(pricePct)}
          aria-valuetext={valueText}
          accessibilityLabel={t('whatIf.slider')}
          minimumValue={minPct}
          maximumValue={maxPct}
          step={1}
          value={pricePct}
          onValueChange={onChange}
          tapToSeek
          minimumTrackTintColor={accent}
          maximumTrackTintColor={fieldBorder}
          thumbTintColor={accent}
          style={styles.slider}
        />
      </Stack>
      <IconButton
        variant="raised"
        icon={Plus}
        label={t('whatIf.raise')}
        onPress={() => onChange(Math.min(maxPct, Math.floor(pricePct) + 1))}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  slider: { height: size.touch },
  track: { position: 'absolute', top: 0, bottom: 0, left: TRACK_INSET, right: TRACK_INSET },
  marker: { position: 'absolute', top: 8, bottom: 8, width: 2, marginLeft: -1 },
});
