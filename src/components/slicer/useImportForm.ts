import { useMemo, useState } from 'react';
import type { LoadedFile } from '@/contexts/modelFile';
import type { Decimal } from '@/domain/numbers/exact';
import type { Tech } from '@/domain/records/calculationFields';
import { buildImportPreview, type ImportEdits } from '@/domain/slicer/importPreview';
import { selectPlate } from '@/domain/slicer/plates';
import { usePreference } from '@/hooks/usePreference';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { diameterPreference } from './DiameterCard';

type Selections = Pick<ImportEdits, 'printerId' | 'itemIdsBySlot'>;
type Quantities = ImportEdits['quantitiesBySlot'];

/** A typed amount describes one plate, or the total of all plates. */
type ByPlate<Value> = Partial<Record<number | 'all', Value>>;

/** The preview of importing `file` into `draftId`, with setters for the user's edits. */
export function useImportForm(
  { content, plateIndex, infillPct }: LoadedFile,
  draftId: string | undefined,
) {
  const draft = useRecord('draft', draftId);
  const [diameter] = usePreference(diameterPreference);
  const [tech, setTech] = useState<Tech>(content.tech ?? draft?.tech ?? 'fdm');
  const [selections, setSelections] = useState<Selections>({ itemIdsBySlot: {} });
  const [typedSeconds, setTypedSeconds] = useState<ByPlate<Decimal | null>>({});
  const [typedQuantities, setTypedQuantities] = useState<ByPlate<Quantities>>({});
  const plateKey = plateIndex ?? 'all';
  const seconds = typedSeconds[plateKey];
  const quantities = typedQuantities[plateKey];

  const summary = useMemo(() => selectPlate(content.plates, plateIndex), [content, plateIndex]);
  const preview = useRecords(
    records =>
      buildImportPreview(records, {
        summary,
        printerName: content.printerName,
        draftId,
        edits: { ...selections, seconds, quantitiesBySlot: quantities ?? {} },
        tech,
        infillPct: infillPct === null ? null : Number(infillPct),
        assumedDiameterMm: Number(diameter),
      }),
    [summary, content, draftId, selections, seconds, quantities, tech, infillPct, diameter],
  );

  return {
    summary,
    preview,
    hasTypedValues: Object.keys({ ...typedSeconds, ...typedQuantities }).length > 0,
    setTech(selectedTech: Tech) {
      if (selectedTech !== tech) {
        setTech(selectedTech);
        setSelections({ itemIdsBySlot: {} });
        setTypedQuantities({});
      }
    },
    setPrinterId(printerId: string) {
      setSelections({ ...selections, printerId });
    },
    setItemId(slot: number, itemId: string) {
      const itemIdsBySlot = { ...selections.itemIdsBySlot, [slot]: itemId };
      setSelections({ ...selections, itemIdsBySlot });
    },
    setSeconds(value: Decimal | null) {
      setTypedSeconds({ ...typedSeconds, [plateKey]: value });
    },
    setQuantity(slot: number, qty: Decimal | null) {
      setTypedQuantities({ ...typedQuantities, [plateKey]: { ...quantities, [slot]: qty } });
    },
  };
}
