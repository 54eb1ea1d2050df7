import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Stack, Text } from '@/components/common';
import { listMaterialLines } from '@/domain/pricing/defaults';
import { buildFieldPatch } from '@/domain/pricing/edits';
import { space } from '@/theme';
import { useDraftValue } from '../calculatorContext';
import { AddLineButton } from './AddLineButton';
import { GridCell } from './GridCell';
import { MaterialLineFields } from './MaterialLineFields';
import { PrinterField } from './PrinterField';
import { PrintTimeField } from './PrintTimeField';
import { TechSwitch } from './TechSwitch';

export function JobCard() {
  const { t } = useTranslation('calculator');
  const lineKeys = useDraftValue(calculation => listMaterialLines(calculation).map(([key]) => key));
  const quantity = useDraftValue(calculation => calculation.quantity);
  const piecesPerPlate = useDraftValue(calculation => calculation.piecesPerPlate);
  const hasSeveralPieces = quantity > 1 || piecesPerPlate > 1;
  return (
    <Card>
      <TechSwitch />
      <PrinterField />
      <Stack row wrap align="flex-start">
        {lineKeys.map((lineKey, lineIndex) => (
          <MaterialLineFields key={lineKey} lineKey={lineKey} lineIndex={lineIndex} />
        ))}
        <GridCell width="half">
          <PrintTimeField />
        </GridCell>
      </Stack>
      <Stack row style={styles.footer}>
        <AddLineButton
          label={t('job.addMaterial')}
          buildPatch={lineKey =>
            buildFieldPatch(`material:${lineKey}`, { itemId: null, qty: null })
          }
        />
        {hasSeveralPieces && (
          <Text variant="small" tone="quiet" align="right" grow>
            {t('job.perPlate', { count: piecesPerPlate })}
          </Text>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { marginVertical: -space.sm, marginLeft: -space.sm },
});
