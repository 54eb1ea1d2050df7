import {
  filterMachines,
  findUniqueName,
  listMachines,
  MACHINE_GROUPS,
} from '@/domain/equipment/machines';
import { presetNamed, PRESETS } from '@/domain/equipment/presets';
import { create } from '@/domain/records/change';
import { invalidField } from '@/domain/records/validate';
import { MACHINE_TYPES } from '@/domain/records/workshopFields';
import { printer } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

test.each([
  ['all', '', ['P2', 'P10', 'Mars', 'Dryer']],
  ['sla', '', ['Mars']],
  ['archived', '', ['Old']],
  ['all', 'elegoo', ['Mars']],
])('the filter %s with the query "%s" lists %j', async (filter, query, expected) => {
  const { records } = await openReplica([
    printer('Dryer', { type: 'dryer', tech: null }),
    printer('Mars', { tech: 'sla', brand: 'Elegoo' }),
    printer('P10'),
    printer('P2'),
    printer('Old', { archived: true }),
  ]);
  const machines = filterMachines(listMachines(records), filter, query);
  expect(machines.map(machine => machine.name)).toEqual(expected);
});

test('a further machine of the same name gets the next free number', () => {
  expect(findUniqueName('MK4', [{ name: 'MK4' }, { name: 'MK4 #2' }])).toBe('MK4 #3');
});

test('every machine type has presets', () => {
  expect(new Set(PRESETS.map(preset => preset.machine.type))).toEqual(new Set(MACHINE_TYPES));
});

test('every preset is a valid machine record', () => {
  expect(PRESETS.filter(preset => invalidField(create('machine', 'id', preset.machine)))).toEqual(
    [],
  );
});

test('the power of everything but a filament printer is marked as an estimate', () => {
  const publishedPresets = PRESETS.filter(preset => !preset.machine.wattsEstimated);
  expect(new Set(publishedPresets.map(preset => preset.group))).toEqual(new Set(['fdm']));
});

test.each([
  ['Bambu Lab A1 mini 0.4 nozzle', 'Bambu Lab A1 mini'],
  ['Bambu Lab A1', 'Bambu Lab A1'],
  ['Original Prusa MK4S HF0.4 nozzle', 'Prusa MK4S'],
  ['ENDER3V2', 'Creality Ender-3 V2'],
  ['Creality K1 Max', 'Creality K1 Max'],
  ['Monoprice Select Mini', undefined],
])('the slicer name "%s" selects the preset %s', (slicerName, expected) => {
  expect(presetNamed(slicerName, MACHINE_GROUPS)?.machine.name).toBe(expected);
});
