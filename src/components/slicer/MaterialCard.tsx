import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Stack, Swatch, Text } from '@/components/common';
import { NumberField } from '@/components/form';
import { ItemSelect } from '@/components/stock/ItemSelect';
import type { Decimal } from '@/domain/numbers/exact';
import { RULES } from '@/domain/numbers/rules';
import { TECH_MATERIALS } from '@/domain/pricing/defaults';
import type { Tech } from '@/domain/records/calculationFields';
import type { ImportLine } from '@/domain/slicer/importPreview';
import { useQuantityHint } from './useQuantityHint';

interface Props {
  line: ImportLine;
  tech: Tech;
  /** Adds the slot to the labels, to tell several cards apart. */
  showSlot: boolean;
  onItemChange(itemId: string): void;
  onQuantityChange(qty: Decimal | null): void;
  onInvalidChange(isInvalid: boolean): void;
}

export function MaterialCard({
  line,
  tech,
  showSlot,
  onItemChange,
  onQuantityChange,
  onInvalidChange,
}: Props) {
  const { t } = useTranslation('slicer');
  const hint = useQuantityHint(line);
  const { category, unit } = TECH_MATERIALS[tech];
  const { slot, type, profileName, color } = line.filament;
  const formatLabel = (label: string) => (showSlot ? t('slotLabel', { label, slot }) : label);

  return (
    <Card>
      <Stack row>
        <Swatch color={color} size={32} />
        <Stack gap="xs" grow>
          <Stack gap="none">
            <Text variant="strong" numberOfLines={2}>
              {type ?? t(`unknownType.${category}`)}
            </Text>
            {profileName !== null && (
              <Text variant="small" tone="quiet" numberOfLines={2}>
                {profileName}
              </Text>
            )}
          </Stack>
          {line.itemId === null && (
            <Stack row>
              <Badge tone="warning" label={t('unmatched')} />
            </Stack>
          )}
        </Stack>
        <View style={styles.quantity}>
          <NumberField
            label={formatLabel(t(`quantity.${unit}`))}
            rule={RULES[unit]}
            value={line.qty}
            onChange={onQuantityChange}
            onFaulty={onInvalidChange}
          />
        </View>
      </Stack>
      <ItemSelect
        label={formatLabel(t('material'))}
        categories={[category]}
        value={line.itemId}
        onChange={onItemChange}
        suggested={{ name: profileName ?? type, type, color }}
      />
      {hint !== null && (
        <Stack row align="flex-start">
          <Text variant="small" tone="quiet" grow>
            {hint}
          </Text>
          {line.isEstimate && <Badge tone="info" label={t('estimate')} />}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ quantity: { width: '40%' } });
