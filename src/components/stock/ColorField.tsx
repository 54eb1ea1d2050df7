import { Ban } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipRow, Icon, Swatch, Touchable } from '@/components/common';
import { FieldFrame } from '@/components/form';
import { radius, usePalette } from '@/theme';

const PRESET_COLORS = [
  ['none', null],
  ['black', '#1b1b1f'],
  ['white', '#f4f4f0'],
  ['grey', '#8d9096'],
  ['red', '#d1342f'],
  ['orange', '#f07c1e'],
  ['yellow', '#f2cf2b'],
  ['green', '#2f9e56'],
  ['blue', '#1f6fc4'],
  ['purple', '#7b4bc4'],
  ['pink', '#ec7fb0'],
  ['brown', '#7a5230'],
  ['gold', '#d6a62c'],
] as const;

interface Props {
  value: string | null;
  onChange(color: string | null): void;
}

export function ColorField({ value, onChange }: Props) {
  const { t } = useTranslation('stock');
  const { tones } = usePalette();
  // An exact color from a tag, a slicer file or an import stays selectable beside the presets.
  const [initialColor] = useState(value);
  const isPreset = PRESET_COLORS.some(([, color]) => color === initialColor);
  const options = isPreset ? PRESET_COLORS : [['custom', initialColor] as const, ...PRESET_COLORS];
  return (
    <FieldFrame label={t('itemForm.color')}>
      <ChipRow label={t('itemForm.color')}>
        {options.map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`colors.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.option, color === value && { borderColor: tones.accent.ink }]}
          >
            {color ? <Swatch color={color} size={34} /> : <Icon icon={Ban} size={26} />}
          </Touchable>
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
