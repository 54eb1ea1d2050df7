import { ChevronRight, TriangleAlert } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '@/components/common';
import { isEmptyCalculation } from '@/domain/pricing/drafts';
import type { Gap } from '@/domain/pricing/gaps';
import { useFormat } from '@/hooks/useFormat';
import { useAccess } from '@/hooks/useReplica';
import { space, usePalette } from '@/theme';
import { useCalculator } from '../calculatorContext';
import { canFillGap } from './gapAccess';
import { GapSheet } from './GapSheet';
import { formatGapTitle } from './gapText';

/** Names the first gap above the price. A press opens a single gap, or else the list. */
export function GapStrip({ onShowList }: { onShowList(): void }) {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const access = useAccess();
  const { tint } = usePalette().tones.warning;
  const { calculation, quote } = useCalculator();
  const [selectedGap, setSelectedGap] = useState<Gap | null>(null);
  const [firstGap, ...otherGaps] = isEmptyCalculation(calculation) ? [] : quote.gaps;

  function handlePress() {
    if (firstGap && otherGaps.length === 0 && canFillGap(firstGap, access)) {
      setSelectedGap(firstGap);
    } else {
      onShowList();
    }
  }

  return (
    <>
      {firstGap ? (
        <Touchable
          testID="gap-strip"
          onPress={handlePress}
          style={[styles.strip, { backgroundColor: tint }]}
        >
          <Icon icon={TriangleAlert} tone="warning" size={18} />
          <Text variant="label" numberOfLines={2} grow>
            {formatGapTitle(firstGap, calculation, format)}
          </Text>
          {otherGaps.length > 0 && (
            <Text variant="label" tone="warning">
              {t('gaps.more', { count: otherGaps.length })}
            </Text>
          )}
          <Icon icon={ChevronRight} tone="warning" size={18} />
        </Touchable>
      ) : null}
      {selectedGap ? <GapSheet gap={selectedGap} onClose={() => setSelectedGap(null)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
});
