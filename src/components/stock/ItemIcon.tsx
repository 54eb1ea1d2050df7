import { Droplet, Package, Shapes, Spool, Wrench, type LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon, Swatch } from '@/components/common';
import type { ItemCategory } from '@/domain/records/stockFields';
import type { ItemFields } from '@/domain/stock/items';
import { radius, usePalette } from '@/theme';

export const CATEGORY_ICONS: Record<ItemCategory, LucideIcon> = {
  filament: Spool,
  resin: Droplet,
  packaging: Package,
  consumable: Wrench,
  finished: Shapes,
};

interface Props {
  item: Pick<ItemFields, 'category' | 'color'>;
  size?: number;
}

/** The item's color, or its category's icon if it has none. */
export function ItemIcon({ item, size = 38 }: Props) {
  const { raised } = usePalette();
  if (item.color) {
    return <Swatch color={item.color} size={size} />;
  }
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: raised }]}>
      <Icon icon={CATEGORY_ICONS[item.category]} size={Math.max(16, size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
