import {
  ArrowDownToLine,
  ArrowUpRight,
  PackagePlus,
  Scale,
  TriangleAlert,
} from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Stack } from '@/components/common';
import { isMaterial, type Item } from '@/domain/stock/items';

const ACTION_ICONS = {
  toStock: PackagePlus,
  receive: ArrowDownToLine,
  logUse: ArrowUpRight,
  count: Scale,
  failedPrint: TriangleAlert,
};

export type ItemAction = keyof typeof ACTION_ICONS;

interface Props {
  item: Item;
  hasModel: boolean;
  onPress(action: ItemAction): void;
}

export function ItemActions({ item, hasModel, onPress }: Props) {
  const { t } = useTranslation('stock');
  const actions: ItemAction[] = ['receive', 'logUse', 'count'];
  if (hasModel) {
    actions.unshift('toStock');
  }
  if (isMaterial(item.category)) {
    actions.push('failedPrint');
  }
  return (
    <Stack row wrap gap="sm">
      {actions.map((action, index) => (
        <View key={action} style={styles.cell}>
          <Button
            variant={index === 0 ? 'primary' : 'secondary'}
            icon={ACTION_ICONS[action]}
            label={t(`actions.${action}`)}
            onPress={() => onPress(action)}
          />
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexBasis: 140 } });
