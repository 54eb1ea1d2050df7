import { ChevronDown } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Stack, Touchable } from '@/components/common';
import { space, usePalette } from '@/theme';
import { useCalculator } from '../calculatorContext';
import { CreateOrderButton } from '../CreateOrderButton';
import { GapStrip } from '../gaps/GapStrip';
import { SaveErrorBanner } from '../SaveErrorBanner';
import { QuoteSummary } from './QuoteSummary';

/** The fixed footer of the one-column layout. */
export function PriceBar({ onPressSummary }: { onPressSummary(): void }) {
  const { t } = useTranslation('calculator');
  const { card, border } = usePalette();
  const { price } = useCalculator().quote;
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
            <View style={styles.figures}>
              <QuoteSummary />
            </View>
            {price ? <Icon icon={ChevronDown} size={18} /> : null}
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
  summary: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
  },
  figures: { flexShrink: 1 },
});
