import { OptionSheet, type Choice } from '@/components/form/OptionSheet';
import type { ItemCategory } from '@/domain/records/stockFields';
import { getStock } from '@/domain/stock/getStock';
import { listActiveItems } from '@/domain/stock/items';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { joinDetails } from '@/i18n/joinDetails';
import { ItemIcon } from './ItemIcon';

interface Props extends Omit<Choice<string>, 'options'> {
  title: string;
  categories: readonly ItemCategory[];
  onClose(): void;
}

export function ItemOptionSheet({ categories, ...sheetProps }: Props) {
  const format = useFormat();
  const options = useRecords(
    records =>
      listActiveItems(records, categories).map(item => ({
        value: item.id,
        label: item.name,
        hint: joinDetails([
          format.quantity(getStock(records, item.id).qtyLeft, item.unit),
          item.type,
          item.brand,
        ]),
        start: <ItemIcon item={item} size={28} />,
      })),
    [categories, format],
  );
  return <OptionSheet {...sheetProps} options={options} />;
}
