import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import type { TrendMonth } from '@/domain/finance/trend';
import { useFormat } from '@/hooks/useFormat';
import { typeScale, usePalette } from '@/theme';

const CHART_HEIGHT = 220;
// In a browser, SVG text defaults to a serif typeface.
const FONT_FAMILY = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});
const THOUSAND = 1000;
const MILLION = 1_000_000;

export function TrendChart({ months }: { months: readonly TrendMonth[] }) {
  const { t } = useTranslation('finance');
  const format = useFormat();
  const { card, border, text, accent, tones } = usePalette();
  const [width, setWidth] = useState(0);

  // Hermes on iOS lacks Intl's compact notation.
  function formatAxisValue(value: number): string {
    if (Math.abs(value) >= MILLION) {
      return t('trend.millions', { value: format.number(value / MILLION) });
    }
    if (Math.abs(value) >= THOUSAND) {
      return t('trend.thousands', { value: format.number(value / THOUSAND) });
    }
    return format.number(value);
  }

  return (
    <View style={styles.frame} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <BarChart
          accessibilityLabel={t('trend.chartLabel')}
          width={width}
          height={CHART_HEIGHT}
          data={months.map(({ period, revenue, profit }) => ({
            month: format.date(period.from, 'shortMonth'),
            revenue: revenue.toNumber(),
            profit: profit?.toNumber() ?? null,
          }))}
          xKey="month"
          series={[
            { yKey: 'revenue', label: t('revenue'), color: accent },
            { yKey: 'profit', label: t('profit'), color: tones.teal.ink },
          ]}
          legend
          barRadius={3}
          yTickCount={4}
          showHorizontalGridLines
          formatYLabel={formatAxisValue}
          theme={{
            background: card,
            plotBackground: card,
            grid: border,
            axis: border,
            text,
            mutedText: tones.quiet.ink,
            typography: {
              fontFamily: FONT_FAMILY,
              axisLabelSize: typeScale.caps.fontSize,
              legendLabelSize: typeScale.small.fontSize,
            },
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: CHART_HEIGHT, overflow: 'hidden' } });
