import { buildItemFields } from '@/domain/stock/items';

test('packaging keeps no value that was typed while the form was for filament', () => {
  const formValues = buildItemFields('filament', {
    name: 'Box',
    type: 'PLA',
    brand: 'Acme',
    color: '#d1342f',
  });
  expect(buildItemFields('packaging', formValues)).toMatchObject({
    name: 'Box',
    unit: 'pcs',
    type: '',
    brand: '',
    color: null,
  });
});
