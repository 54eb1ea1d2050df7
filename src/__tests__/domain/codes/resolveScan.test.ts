import { BUILT_IN_ROLES } from '@/domain/access/sections';
import { buildLabelHtml } from '@/domain/codes/labelHtml';
import { resolveScan } from '@/domain/codes/resolveScan';
import { create } from '@/domain/records/change';
import { item, order } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

async function scanText(text, role = 'owner') {
  const { records } = await openReplica([
    item('pla'),
    item('petg'),
    order('o1', 1),
    create('label', 'spoolman-s-12', { code: 'spoolman-s-12', itemId: 'pla' }),
    create('label', 'spoolman-f-12', { code: 'spoolman-f-12', itemId: 'petg' }),
  ]);
  return resolveScan(records, BUILT_IN_ROLES[role], text);
}

test.each([
  ['layerworth://items/pla', 'item', 'pla'],
  ['layerworth://orders/o1\n', 'order', 'o1'],
  ['WEB+SPOOLMAN:S-12', 'item', 'pla'],
  ['web+spoolman:f-12', 'item', 'petg'],
  ['http://nas.example:7912/spool/show/12', 'item', 'pla'],
  ['HTTPS://NAS.EXAMPLE/SPOOLMAN/FILAMENT/SHOW/12/?tab=1', 'item', 'petg'],
])('%j opens %s %s', async (text, kind, id) => {
  expect(await scanText(text)).toEqual({ type: 'label', target: { kind, id } });
});

test.each([
  ['https://example.com/menu', 'owner', 'unknownCode'],
  ['WEB+SPOOLMAN:S-13', 'owner', 'spoolNotImported'],
  ['layerworth://items/deleted', 'owner', 'notFound.item'],
  ['layerworth://orders/o1', 'storekeeper', 'notAllowed.order'],
  ['layerworth://items/pla', 'operator', 'notAllowed.item'],
])('%s scanned by the %s is refused with %s', async (text, role, errorKey) => {
  await expect(scanText(text, role)).rejects.toThrow(`scanner:errors.${errorKey}`);
});

test('a printed label escapes the names on it', () => {
  const content = { code: 'layerworth://items/pla', title: '<script>', subtitle: '<img>' };
  expect(buildLabelHtml(content)).not.toMatch(/<script|<img/);
});
