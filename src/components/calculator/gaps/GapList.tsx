import { TriangleAlert } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '@/components/common';
import { isEmptyCalculation } from '@/domain/pricing/drafts';
import type { Gap } from '@/domain/pricing/gaps';
import { useFormat } from '@/hooks/useFormat';
import { useAccess } from '@/hooks/useReplica';
import { useCalculator } from '../calculatorContext';
import { canFillGap } from './gapAccess';
import { GapSheet } from './GapSheet';
import { formatGapTitle } from './gapText';

export function GapList() {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const access = useAccess();
  const { calculation, quote } = useCalculator();
  const [selectedGap, setSelectedGap] = useState<Gap | null>(null);
  const isVisible = quote.gaps.length > 0 && !isEmptyCalculation(calculation);

  function renderRow(gap: Gap, index: number) {
    const canFill = canFillGap(gap, access);
    const effect = t(`gaps.${gap.type}.effect`);
    return (
      <ListRow
        key={index}
        icon={TriangleAlert}
        tone="warning"
        title={formatGapTitle(gap, calculation, format)}
        subtitle={canFill ? effect : t('gaps.askOwner', { effect })}
        onPress={canFill ? () => setSelectedGap(gap) : undefined}
      />
    );
  }

  return (
    <>
      {isVisible && (
        <Section title={t('gaps.title')}>
          <RowGroup>{quote.gaps.map(renderRow)}</RowGroup>
        </Section>
      )}
      {selectedGap ? <GapSheet gap={selectedGap} onClose={() => setSelectedGap(null)} /> : null}
    </>
  );
}
