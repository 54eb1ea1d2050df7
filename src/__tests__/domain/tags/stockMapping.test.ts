import { buildReceivePrefill, buildSpoolName, findMatchingItem } from '@/domain/tags/stockMapping';
import { findTaggedItem, linkTag, listTagUids, unlinkTag } from '@/domain/tags/tagLinks';
import { item } from '../../../../test/support/records';
import { PLA_SPOOL } from '../../../../test/support/spoolTags';
import { openReplica } from '../../../../test/support/store';

test.each([
  [{ brand: 'Acme', name: 'Galaxy Black' }, 'Acme PLA Galaxy Black'],
  [{ brand: 'eSUN', name: 'eSun PLA+ Green' }, 'eSun PLA+ Green'],
  [{}, 'PLA'],
])('the name for %j is "%s"', (fields, expectedName) => {
  expect(buildSpoolName({ ...PLA_SPOOL, ...fields })).toBe(expectedName);
});

test.each([
  [1.25, '1.21', '800'],
  [null, '1.21', '826'],
  [null, null, '909'],
])(
  '1 kg of resin with tag density %s and item density %s is %s ml',
  (tagDensity, itemDensity, expectedMl) => {
    const bottle = { ...PLA_SPOOL, category: 'resin', density: tagDensity };
    expect(buildReceivePrefill(bottle, { density: itemDensity }).packSize).toBe(expectedMl);
  },
);

test('a part-used spool is received with the amount already used', () => {
  const prefill = buildReceivePrefill({ ...PLA_SPOOL, remainingAmount: 600 });
  expect(prefill).toMatchObject({ packSize: '1000', usedBefore: '400' });
});

test('a spool matches the unarchived item of the same type, brand and color', async () => {
  const { records } = await openReplica([
    item('archived', { color: '#112233', archived: true }),
    item('blue', { color: '#0000ff' }),
    item('match', { color: '#112233', type: 'pla' }),
  ]);
  expect(findMatchingItem(records, PLA_SPOOL).id).toBe('match');
});

test('a material can have many tags', async () => {
  const replica = await openReplica([item('pla')]);
  await replica.commit(linkTag('04aa', 'pla'));
  await replica.commit(linkTag('04bb', 'pla'));
  expect(listTagUids(replica.records, 'pla')).toEqual(['04aa', '04bb']);
});

test('an unlinked tag can be linked to another material', async () => {
  const replica = await openReplica([item('pla'), item('petg')]);
  await replica.commit(linkTag('04aa', 'pla'));
  await replica.commit(unlinkTag('04aa'));
  await replica.commit(linkTag('04aa', 'petg'));
  expect(findTaggedItem(replica.records, '04aa').id).toBe('petg');
});
