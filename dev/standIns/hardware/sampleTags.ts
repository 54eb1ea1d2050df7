import { EMPTY_SPOOL, type SpoolData, type TagFormat } from '@/domain/tags/spoolData';
import { CODECS } from '@/domain/tags/tagContent';
import { createIso15693Tag, createMifareClassicTag, createNtag } from './simulatedTag';

const PETG_SPOOL: SpoolData = {
  ...EMPTY_SPOOL,
  type: 'PETG',
  brand: 'Prusament',
  name: 'Signal Orange',
  color: '#f26722',
  netAmount: 850,
  density: 1.27,
  emptySpoolGrams: 190,
  diameterMm: 1.75,
  nozzleTemperature: { min: 240, max: 260 },
  bedTemperature: { min: 70, max: 90 },
};

const RESIN_BOTTLE: SpoolData = {
  ...EMPTY_SPOOL,
  category: 'resin',
  type: 'Castable Resin',
  color: '#7fd6c2',
  unit: 'ml',
  netAmount: 500,
};

function encodeImage(format: TagFormat, spool: SpoolData): Uint8Array {
  return CODECS[format].encodeSpool(spool, { capacity: 320, timestamp: Date.now() });
}

/** Keyed by the label of the dev panel's button. Writes last until the page is reloaded. */
export const SAMPLE_TAGS = {
  'OpenPrintTag spool': createIso15693Tag({ image: encodeImage('openprinttag', PETG_SPOOL) }),
  'Anycubic spool': createNtag({
    uid: '04000000000001',
    image: encodeImage('anycubic', { ...PETG_SPOOL, brand: 'Anycubic', color: '#3d54aa' }),
  }),
  'Elegoo spool': createNtag({ uid: '04000000000002', image: encodeImage('elegoo', PETG_SPOOL) }),
  'TigerTag part-used spool': createNtag({
    uid: '04000000000003',
    image: encodeImage('tigertag', { ...PETG_SPOOL, remainingAmount: 600 }),
  }),
  'TigerTag resin': createNtag({
    uid: '04000000000004',
    image: encodeImage('tigertag', RESIN_BOTTLE),
  }),
  'Blank NTAG213': createNtag({ uid: '04000000000005' }),
  'Blank SLIX2': createIso15693Tag({ uid: 'e004010800000006' }),
  'Locked NTAG': createNtag({ uid: '04000000000007', isPasswordProtected: true }),
  'Small NTAG': createNtag({ uid: '04000000000008', capacity: 48 }),
  'NTAG lost mid-write': createNtag({ uid: '04000000000009', writesBeforeLoss: 5 }),
  'Defective NTAG': createNtag({ uid: '0400000000000a', defectiveBlock: 4 }),
  'MIFARE Classic': createMifareClassicTag(),
};
