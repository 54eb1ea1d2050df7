import { useTranslation } from 'react-i18next';
import { FigureRow, Stack } from '@/components/common';
import type { QuotedPrice } from '@/domain/records/calculationFields';
import { useFormat } from '@/hooks/useFormat';

/** Shows how the list price of one piece leads to the total of its line. */
export function PricePreview({ price, quantity }: { price: QuotedPrice; quantity: number }) {
  const { t } = useTranslation(['orders', 'documents']);
  const { formatStoredAmount, number } = useFormat();
  const unitPrice = formatStoredAmount(price.unitPrice);
  return (
    <Stack gap="sm">
      {price.listUnitPrice !== price.unitPrice && (
        <FigureRow
          label={t('lines.afterDiscount', {
            price: formatStoredAmount(price.listUnitPrice),
            percent: number(price.discountPct, 4),
          })}
          value={unitPrice}
        />
      )}
      <FigureRow
        label={t('lines.quantityAtPrice', { quantity, price: unitPrice })}
        value={formatStoredAmount(price.subtotal)}
      />
      {price.total !== price.subtotal && (
        <>
          <FigureRow
            label={t('documents:template.tax.added', { percent: number(price.taxTerms.pct, 4) })}
            value={formatStoredAmount(price.tax)}
          />
          <FigureRow strong label={t('total')} value={formatStoredAmount(price.total)} />
        </>
      )}
    </Stack>
  );
}
