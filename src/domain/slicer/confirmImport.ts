import type { MaterialLine } from '../pricing/defaults';
import { saveDraft, truncateName } from '../pricing/drafts';
import { buildClearMaterialsPatch, type CalculationPatch } from '../pricing/edits';
import { upsert, type Action } from '../records/change';
import type { ImportLine, ImportPreview } from './importPreview';

const FILE_EXTENSIONS = /(\.(b?gcode|gco|gx?|3mf|stl|sl1s?|ufp))+$/i;

function buildMaterialLine({ filament, itemId, qty, isEstimate }: ImportLine): MaterialLine {
  const line: MaterialLine = { itemId, qty };
  const materialName = filament.profileName ?? filament.type;
  if (isEstimate) {
    line.estimated = true;
  }
  if (itemId === null && materialName !== null) {
    line.unmatchedName = materialName;
  }
  return line;
}

/**
 * Writes `preview` to the draft `draftId`, creating it if absent, and stores the user's matches.
 * An existing draft loses its material lines and keeps everything that the file does not describe.
 */
export function confirmImport(draftId: string, fileName: string, preview: ImportPreview): Action {
  return context => {
    const { tech, printerId, seconds, lines, newMatches } = preview;
    const draft = context.records.get('draft', draftId);
    const clearedLines = draft ? buildClearMaterialsPatch(draft) : {};
    const fields: CalculationPatch = { ...clearedLines, tech, printerId, seconds };
    if (!draft?.name) {
      fields.name = truncateName(fileName).replace(FILE_EXTENSIONS, '');
    }
    for (const line of lines) {
      fields[`material:${context.newId()}`] = buildMaterialLine(line);
    }
    const matchChanges = Array.from(newMatches).flatMap(([matchId, targetId]) =>
      upsert('match', matchId, { targetId }),
    );
    return [...saveDraft(draftId, fields)(context), ...matchChanges];
  };
}
