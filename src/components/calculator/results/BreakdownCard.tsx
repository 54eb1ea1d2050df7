import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Section } from '@/components/common';
import { listIncompleteLines } from '@/domain/pricing/quote';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { useDeferredCalculator } from '../calculatorContext';
import { BreakdownBar } from './BreakdownBar';
import { buildCostLines, buildSaleLines, type BreakdownLine } from './breakdownLines';
import { BreakdownRow } from './BreakdownRow';
import { TotalRow } from './TotalRow';

const renderRow = (line: BreakdownLine) => <BreakdownRow key={line.name} line={line} />;

export function BreakdownCard() {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const { quote } = useDeferredCalculator();
  const { cost, price } = quote;
  const costLines = buildCostLines(quote, format);
  const saleLines = price ? buildSaleLines(price, quote, format) : [];
  const isIncomplete = listIncompleteLines(quote.gaps).length > 0;

  return (
    <Section title={t('breakdown.title')}>
      <Card style={styles.card}>
        {cost.total ? <BreakdownBar lines={[...costLines, ...saleLines]} /> : null}
        <View>
          {costLines.map(renderRow)}
          <TotalRow
            label={t(isIncomplete ? 'breakdown.partialCost' : 'breakdown.cost')}
            value={cost.total ? format.money(cost.total) : t('unknown')}
            testID="cost-total"
          />
          {saleLines.map(renderRow)}
          {price ? (
            <TotalRow
              label={t('breakdown.price')}
              value={format.money(price.total)}
              testID="breakdown-price"
            />
          ) : null}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs, gap: space.sm },
});
