import { Trash2 } from 'lucide-react-native';
import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common';
import { ItemSelect } from '@/components/stock/ItemSelect';
import { RULES } from '@/domain/numbers/rules';
import { getMaterialLine, listMaterialLines, TECH_MATERIALS } from '@/domain/pricing/defaults';
import { assignMaterial, getMaterialUnit } from '@/domain/pricing/edits';
import { useRecords } from '@/hooks/useRecords';
import { space } from '@/theme';
import { useCalculator } from '../calculatorContext';
import { DraftNumberField } from './DraftNumberField';
import { GridCell } from './GridCell';
import { formatLineLabel } from './lineLabel';

// Memoized so that the cost of a keystroke does not grow with the item count.
const MemoizedItemSelect = memo(ItemSelect);

interface Props {
  lineKey: string;
  lineIndex: number;
}

/** Renders grid cells; the parent must be a wrapping row. */
export function MaterialLineFields({ lineKey, lineIndex }: Props) {
  const { t } = useTranslation('calculator');
  const { editor, calculation } = useCalculator();
  const { tech } = calculation;
  const fieldName = `material:${lineKey}` as const;
  const line = getMaterialLine(calculation, lineKey);
  const unit = useRecords(records => getMaterialUnit(records, line, tech), [line, tech]);
  const categories = useMemo(() => [TECH_MATERIALS[tech].category], [tech]);
  const { unmatchedName } = line;
  const suggested = useMemo(
    () => (unmatchedName ? { name: unmatchedName } : undefined),
    [unmatchedName],
  );
  const label = formatLineLabel(t('job.material'), lineIndex);

  const selectItem = useCallback(
    (itemId: string) => {
      const currentLine = getMaterialLine(editor.calculation, lineKey);
      const nextLine = assignMaterial(editor.replica.records, currentLine, tech, itemId);
      editor.setField(fieldName, nextLine);
    },
    [editor, fieldName, lineKey, tech],
  );

  return (
    <>
      <GridCell width="full">
        <MemoizedItemSelect
          label={label}
          hint={unmatchedName ? t('job.unmatchedHint', { name: unmatchedName }) : undefined}
          categories={categories}
          suggested={suggested}
          value={line.itemId}
          onChange={selectItem}
        />
      </GridCell>
      <GridCell width="half">
        <DraftNumberField
          key={unit}
          rule={RULES[unit]}
          label={formatLineLabel(t(unit === 'ml' ? 'sla.qty' : 'fdm.qty'), lineIndex)}
          hint={line.estimated ? t('job.estimatedHint') : undefined}
          value={line.qty}
          onChange={qty => editor.setField(fieldName, { ...line, qty, estimated: undefined })}
        />
      </GridCell>
      {listMaterialLines(calculation).length > 1 && (
        <GridCell width="half">
          <View style={styles.removeButton}>
            <Button
              variant="plain"
              icon={Trash2}
              label={t('remove')}
              aria-label={t('removeNamed', { name: label })}
              onPress={() => editor.setField(fieldName, null)}
            />
          </View>
        </GridCell>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { alignItems: 'flex-end', paddingTop: space.xl },
});
