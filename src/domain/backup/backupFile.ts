import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { dayOf } from '../days';
import type { MadeFile, OpenedFile } from '../files';
import type { StampedChange } from '../records/change';
import { recreate, USER_KINDS } from '../records/copy';
import { instant } from '../records/field';
import { SOLE_ID, type AnyRow, type Kind } from '../records/kinds';
import type { Records } from '../records/records';
import { STAMP_PATTERN } from '../records/stamp';
import { invalidField } from '../records/validate';
import { Refusal } from '../refusal';

const APP_ID = 'layerworth';
const BACKUP_FORMAT = 1;
const MAX_MEGABYTES = 200;
const PREFIX_LENGTH = 200;

interface BackupRecord {
  kind: Kind;
  row: AnyRow;
}

export interface Backup {
  createdAt: number;
  workshopName: string;
  currency: string;
  records: BackupRecord[];
}

const headerSchema = z.object({ app: z.literal(APP_ID), format: z.number() });
const bodySchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  createdAt: instant,
  records: z.record(z.string(), z.array(z.unknown())),
});

/** The row has no field stamps, author, revision or server-owned fields. */
function buildBackupRow({ id, stamp, fields }: StampedChange): AnyRow {
  return { id, created: stamp, ...fields };
}

export function writeBackup(records: Records, now: number): MadeFile {
  const rowsByKind: Partial<Record<Kind, AnyRow[]>> = {};
  for (const kind of USER_KINDS) {
    rowsByKind[kind] = records.all(kind).map(row => buildBackupRow(recreate(kind, { ...row })));
  }
  const content = { app: APP_ID, format: BACKUP_FORMAT, createdAt: now, records: rowsByKind };
  return {
    name: `layerworth-backup-${dayOf(now)}.json`,
    mimeType: 'application/json',
    bytes: strToU8(JSON.stringify(content)),
  };
}

async function parseJsonFile(file: OpenedFile): Promise<unknown> {
  const prefix = strFromU8(await file.read(0, PREFIX_LENGTH), true);
  if (!/^\W*\{/.test(prefix)) {
    throw new Refusal('backup:errors.foreign');
  }
  if (file.size > MAX_MEGABYTES * 1e6) {
    throw new Refusal('backup:errors.tooLarge', { megabytes: MAX_MEGABYTES });
  }
  const bytes = await file.read(0, file.size);
  try {
    return JSON.parse(strFromU8(bytes).trim());
  } catch {
    const isTruncatedBackup = prefix.includes(`"${APP_ID}"`);
    throw new Refusal(isTruncatedBackup ? 'backup:errors.truncated' : 'backup:errors.foreign');
  }
}

function validateRecord(kind: Kind, value: unknown): BackupRecord {
  const change = recreate(kind, Object(value));
  const hasValidStamp = typeof change.stamp === 'string' && STAMP_PATTERN.test(change.stamp);
  const field = hasValidStamp ? invalidField(change) : 'created';
  if (field) {
    throw new Refusal('backup:errors.invalidRecord', { kind, field });
  }
  return { kind, row: buildBackupRow(change) };
}

/** Validates every record in `file`. Throws a `Refusal` that names the first error. */
export async function readBackup(file: OpenedFile): Promise<Backup> {
  const content = await parseJsonFile(file);
  const header = headerSchema.safeParse(content).data;
  if (!header) {
    throw new Refusal('backup:errors.foreign');
  }
  if (header.format > BACKUP_FORMAT) {
    throw new Refusal('backup:errors.newer');
  }
  const body = bodySchema.safeParse(content).data;
  if (!body) {
    throw new Refusal('backup:errors.truncated');
  }
  const hasUnknownKind = Object.keys(body.records).some(kind => !USER_KINDS.includes(kind as Kind));
  if (hasUnknownKind) {
    throw new Refusal('backup:errors.newer');
  }
  const records = USER_KINDS.flatMap(kind =>
    (body.records[kind] ?? []).map(row => validateRecord(kind, row)),
  );
  const settings = records.find(({ kind, row }) => kind === 'settings' && row.id === SOLE_ID);
  if (!settings) {
    throw new Refusal('backup:errors.truncated');
  }
  return {
    createdAt: body.createdAt,
    workshopName: String(settings.row.name),
    currency: String(settings.row.currency),
    records,
  };
}
