/** Category, name, type, color, and the price of one pack. */
export const ITEMS = [
  ['filament', 'Matte Black PLA', 'PLA', '#1b1b1f', 21],
  ['filament', 'Snow White PLA', 'PLA', '#f4f4f0', 20],
  ['filament', 'Signal Red PLA', 'PLA', '#d1342f', 23],
  ['packaging', 'Small mailer box', '', null, 42],
  ['filament', 'Ocean Blue PETG', 'PETG', '#1f6fc4', 26],
  ['resin', 'Grey standard resin', 'Standard', '#8d9096', 32],
  ['filament', 'Silk Gold PLA', 'PLA', '#d6a62c', 29],
  ['consumable', 'Key ring 25 mm', '', null, 12],
  ['filament', 'Forest Green ASA', 'ASA', '#24694a', 31],
  ['filament', 'Orange TPU 95A', 'TPU', '#f07c1e', 38],
] as const;

/** Brand, model, technology, watts and price. */
export const PRINTERS = [
  ['Bambu Lab', 'P1S', 'fdm', '105', '699'],
  ['Prusa', 'MK4S', 'fdm', '80', '999'],
  ['Elegoo', 'Saturn 3', 'sla', '60', '329'],
  ['Bambu Lab', 'A1', 'fdm', '95', '399'],
] as const;

export const CLIENTS = [
  'Sample Board Game Café',
  'Sample Robotics Club',
  'Sample Architecture Studio',
  'Sample Gift Shop',
  'Sample Bike Repair',
  'Sample Theatre Props',
  'Sample Garden Centre',
  'Sample Dental Lab',
];

export const PRODUCTS = [
  'Spiral vase',
  'Logo keychain',
  'Cable clip',
  'Dice tower',
  'Headphone stand',
  'Wall planter',
  'Camera mount',
  'Desk organizer',
  'Gear housing',
  'Name sign',
];
