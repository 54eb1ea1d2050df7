import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Stack, Touchable } from '@/components/common';
import { space, usePalette } from '@/theme';
import { CreateOrderButton } from '../CreateOrderButton';
import { GapStrip } from '../gaps/GapStrip';
import { SaveErrorBanner } from '../SaveErrorBanner';
import { QuoteSummary } from './QuoteSummary';

/** The fixed footer of the one-column layout. */
export function PriceBar({ onPressSummary }: { onPressSummary(): void }) {
  const { t } = useTranslation('calculator');
  const { card, border } = usePalette();
  return (
    <View style={[styles.bar, { backgroundColor: card, borderColor: border }]}>
      <GapStrip onShowList={onPressSummary} />
      <Stack gap="sm" style={styles.content}>
        <SaveErrorBanner />
        <Stack row>
          <Touchable
            accessibilityHint={t('summary.showDetails')}
            onPress={onPressSummary}
            style={styles.summary}
          >
            <QuoteSummary />
          </Touchable>
          <CreateOrderButton />
        </Stack>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  summary: { flex: 1, minHeight: 52 },
});
