import { useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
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
  const bottomPadding = { paddingBottom: space.xl + useBottomInset() };
  const scrollView = useRef<ScrollView>(null);
  const resultsOffset = useRef(0);

  function scrollToResults() {
    Keyboard.dismiss();
    scrollView.current?.scrollTo({ y: resultsOffset.current });
  }

  return (
    <KeyboardClearance>
      <View style={styles.columns}>
        <View style={styles.inputColumn}>
          <ScrollView
            ref={scrollView}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.inputContent, bottomPadding]}
          >
            <View
              onLayout={({ nativeEvent: { layout } }) => {
                resultsOffset.current = layout.y + layout.height;
              }}
            >
              <CalculatorInputs />
            </View>
            {!isWide && <CalculatorResults />}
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
              contentContainerStyle={bottomPadding}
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
  inputContent: { padding: space.lg, gap: space.lg },
  resultColumn: { flex: 5, paddingTop: space.lg, paddingRight: space.lg },
});
