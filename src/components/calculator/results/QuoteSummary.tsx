import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Figure, Text } from '@/components/common';
import { calculatePrintSeconds } from '@/domain/pricing/metrics';
import { calculateUndiscountedPrice } from '@/domain/pricing/price';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { useCalculator } from '../calculatorContext';
import { formatProfit, getProfitTone } from './profitText';

/** The padding, the chevron and the "Create order" button of `PriceBar`. */
const PRICE_BAR_CONTROLS_WIDTH = 190;

/** The price and the true profit, or the reason why there is no price. */
export function QuoteSummary({ isLarge }: { isLarge?: boolean }) {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const { calculation, quote, invalidFields } = useCalculator();
  const { price, problem, input } = quote;
  const figureVariant = isLarge ? 'figure' : 'title';
  const detailVariant = isLarge ? 'strong' : 'label';
  const invalidField = invalidFields.find(field => field.hidesPrice);

  if (invalidField) {
    return (
      <Text variant={detailVariant} tone="danger" testID="price-problem">
        {t('errors.invalidField', { label: invalidField.label })}
      </Text>
    );
  }
  if (problem) {
    const tone = problem === 'nothingKept' ? 'danger' : 'quiet';
    return (
      <Text variant={detailVariant} tone={tone} testID="price-problem">
        {t(`problems.${problem}`)}
      </Text>
    );
  }
  if (!price) {
    const printSeconds = calculatePrintSeconds(calculation, calculation.seconds);
    return (
      <View>
        <Text variant={figureVariant}>{format.quantity(input.quantity, 'pcs')}</Text>
        {printSeconds ? (
          <Text variant={detailVariant} tone="quiet">
            {t('summary.printTime', { time: format.duration(printSeconds) })}
          </Text>
        ) : null}
      </View>
    );
  }

  const listTotal = calculateUndiscountedPrice(price.listUnitPrice, null, input).total;
  return (
    <View>
      <View style={styles.line}>
        <Figure
          value={format.money(price.total)}
          maxVariant={figureVariant}
          reservedWidth={PRICE_BAR_CONTROLS_WIDTH}
          testID="price-total"
        />
        {listTotal.compare(price.total) > 0 && (
          <Text struck tone="quiet" testID="price-list">
            {format.money(listTotal)}
          </Text>
        )}
      </View>
      <View style={styles.line}>
        <Text variant={detailVariant} tone={getProfitTone(price.profit)} testID="price-profit">
          {formatProfit(price.profit, format)}
        </Text>
        {input.quantity > 1 && (
          <Text variant={detailVariant} tone="quiet" testID="price-unit">
            {format.unitPrice(price.unitPrice, 'pcs')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
