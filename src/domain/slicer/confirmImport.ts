import type { Calculation } from '../pricing/calculation';
import { createDraft } from '../pricing/drafts';
import { update, upsert, type Action } from '../records/change';
import { keyedEntries } from '../records/keyedEntries';
import type { ImportLine, ImportPreview } from './importPreview';

const FILE_EXTENSIONS = /(\.(b?gcode|gco|gx?|3mf|stl|sl1s?|ufp))+$/i;
const MAX_NAME_LENGTH = 200;

function buildMaterialLine({ filament, itemId, qty, isEstimate }: ImportLine) {
  const line: NonNullable<Calculation[`material:${string}`]> = { itemId, qty };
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
    const fields: Partial<Calculation> = { tech, printerId, seconds };
    if (!draft?.name) {
      fields.name = fileName.slice(0, MAX_NAME_LENGTH).replace(FILE_EXTENSIONS, '');
    }
    for (const line of lines) {
      fields[`material:${context.newId()}`] = buildMaterialLine(line);
    }
    const matchChanges = Array.from(newMatches).flatMap(([matchId, targetId]) =>
      upsert('match', matchId, { targetId }),
    );
    if (!draft) {
      return [...createDraft(draftId, fields)(context), ...matchChanges];
    }

    for (const [key] of keyedEntries(draft, 'material')) {
      fields[`material:${key}`] = null;
    }
    return [update('draft', draftId, fields), ...matchChanges];
  };
}
