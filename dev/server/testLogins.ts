export const TEST_PASSWORD = 'layerworth-dev';

export const TEST_LOGINS = {
  owner: { name: 'Sample Owner', email: 'owner@example.com' },
  operator: { name: 'Sample Operator', email: 'operator@example.com' },
  storekeeper: { name: 'Sample Storekeeper', email: 'storekeeper@example.com' },
};
