import { useMemo, useState } from 'react';
import { updateLoadedFile, type LoadedFile } from '@/contexts/modelFile';
import type { Decimal } from '@/domain/numbers/exact';
import type { Tech } from '@/domain/records/calculationFields';
import { buildImportPreview, type ImportEdits } from '@/domain/slicer/importPreview';
import { selectPlate } from '@/domain/slicer/plates';
import { usePreference } from '@/hooks/usePreference';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { diameterPreference } from './DiameterCard';

const NO_EDITS: ImportEdits = { itemIdsBySlot: {}, quantitiesBySlot: {} };

/** The preview of importing `file` into `draftId`, with setters for the user's edits. */
export function useImportForm(
  { content, plateIndex, infillPct }: LoadedFile,
  draftId: string | undefined,
) {
  const draft = useRecord('draft', draftId);
  const [diameter] = usePreference(diameterPreference);
  const [tech, setTech] = useState<Tech>(content.tech ?? draft?.tech ?? 'fdm');
  const [edits, setEdits] = useState(NO_EDITS);

  const summary = useMemo(() => selectPlate(content.plates, plateIndex), [content, plateIndex]);
  const preview = useRecords(
    records =>
      buildImportPreview(records, {
        summary,
        printerName: content.printerName,
        draftId,
        edits,
        tech,
        infillPct: infillPct === null ? null : Number(infillPct),
        assumedDiameterMm: Number(diameter),
      }),
    [summary, content, draftId, edits, tech, infillPct, diameter],
  );

  return {
    summary,
    preview,
    hasTypedValues: edits.seconds !== undefined || preview.lines.some(line => line.isEdited),
    setTech(selectedTech: Tech) {
      if (selectedTech !== tech) {
        setTech(selectedTech);
        setEdits({ ...NO_EDITS, seconds: edits.seconds });
      }
    },
    /** Typed amounts describe the previous plate, so only the selections are kept. */
    setPlateIndex(selectedIndex: number | null) {
      if (selectedIndex !== plateIndex) {
        updateLoadedFile({ plateIndex: selectedIndex });
        setEdits({ ...edits, seconds: undefined, quantitiesBySlot: {} });
      }
    },
    setPrinterId(printerId: string) {
      setEdits({ ...edits, printerId });
    },
    setSeconds(seconds: Decimal | null) {
      setEdits({ ...edits, seconds });
    },
    setItemId(slot: number, itemId: string) {
      setEdits({ ...edits, itemIdsBySlot: { ...edits.itemIdsBySlot, [slot]: itemId } });
    },
    setQuantity(slot: number, qty: Decimal | null) {
      setEdits({ ...edits, quantitiesBySlot: { ...edits.quantitiesBySlot, [slot]: qty } });
    },
  };
}
