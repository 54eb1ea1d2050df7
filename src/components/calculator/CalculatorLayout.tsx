import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card, Stack } from '@/components/common';
import { KeyboardClearance } from '@/components/common/KeyboardClearance';
import { useBottomInset } from '@/hooks/useBottomInset';
import { size, space, useIsWide } from '@/theme';
import { CreateOrderButton } from './CreateOrderButton';
import { CalculatorInputs } from './inputs/CalculatorInputs';
import { CalculatorResults } from './results/CalculatorResults';
import { PriceBar } from './results/PriceBar';
import { QuoteSummary } from './results/QuoteSummary';
import { SaveErrorBanner } from './SaveErrorBanner';

/** One column above a fixed price bar, or two columns on a wide window. */
export function CalculatorLayout() {
  const isWide = useIsWide();
  const paddingBottom = space.xl + useBottomInset();
  const scrollView = useRef<ScrollView>(null);
  const contentHeight = useRef(0);
  const resultsHeight = useRef(0);

  function scrollToResults() {
    const resultsOffset = contentHeight.current - resultsHeight.current - paddingBottom;
    scrollView.current?.scrollTo({ y: resultsOffset });
  }

  return (
    <KeyboardClearance>
      <View style={styles.columns}>
        <View style={styles.inputColumn}>
          <ScrollView
            ref={scrollView}
            // Keeps the focused field in place when a banner appears above it.
            maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
            onContentSizeChange={(_, height) => {
              contentHeight.current = height;
            }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.inputContent, { paddingBottom }]}
          >
            <CalculatorInputs />
            {!isWide && (
              <View
                style={styles.inlineResults}
                onLayout={event => {
                  resultsHeight.current = event.nativeEvent.layout.height;
                }}
              >
                <CalculatorResults />
              </View>
            )}
          </ScrollView>
        </View>
        {isWide && (
          <Stack style={styles.resultColumn}>
            <Card>
              <QuoteSummary isLarge />
              <SaveErrorBanner />
              <CreateOrderButton />
            </Card>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingBottom }}
            >
              <CalculatorResults />
            </ScrollView>
          </Stack>
        )}
      </View>
      {!isWide && <PriceBar onPressSummary={scrollToResults} />}
    </KeyboardClearance>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: size.twoColumns,
    alignSelf: 'center',
  },
  inputColumn: { flex: 6 },
  inputContent: { padding: space.lg, gap: space.md },
  inlineResults: { paddingTop: space.md },
  resultColumn: { flex: 5, paddingTop: space.lg, paddingRight: space.lg },
});
