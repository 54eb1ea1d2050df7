import type { ZipArchive } from '../../formats/zipArchive';
import { Metadata, splitLines } from '../metadata';
import { parseProfileName } from '../settings';
import { createFilament, hasAmount, type SlicerFile } from '../slicerFile';
import { parseColor, parseName, parsePositiveNumber, parseSeconds } from '../values';
import { readThumbnail } from './optionalEntries';

const CONFIG_PATH = 'config.ini';

export function isSl1(archive: ZipArchive): boolean {
  return archive.findEntry(CONFIG_PATH) !== undefined;
}

export async function readSl1(archive: ZipArchive): Promise<SlicerFile> {
  const metadata = new Metadata();
  metadata.addLines(splitLines(await archive.readText(CONFIG_PATH)));
  metadata.addLines(splitLines(await archive.readText('prusaslicer.ini')));

  const resin = createFilament({
    type: parseName(metadata.getValue('material_type')),
    profileName: parseProfileName(metadata.getValue('materialname')),
    color: parseColor(metadata.getValue('material_colour')),
    volumeCm3: parsePositiveNumber(metadata.getValue('usedmaterial')),
  });
  const isResinStated = hasAmount(resin) || resin.profileName !== null;
  const thumbnail = archive.entries.find(entry => /^thumbnail\/.*\.png$/.test(entry.path));
  const plate = {
    number: 1,
    seconds: parseSeconds(metadata.getValue('printtime')),
    filaments: isResinStated ? [resin] : [],
    thumbnailUri: await readThumbnail(archive, thumbnail?.path),
  };
  return {
    tech: 'sla',
    printerName: parseName(metadata.getValue('printerprofile', 'printermodel')),
    infillPct: null,
    plates: [plate],
  };
}
