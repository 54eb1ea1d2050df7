import { readCloudConfig } from '@/api/config';

const SETTINGS = {
  region: 'europe-west1',
  siteUrl: null,
  firebase: { apiKey: 'key', projectId: 'shop' },
};

test('no Firebase project means no backend', () => {
  expect(readCloudConfig({ ...SETTINGS, firebase: null })).toBeNull();
});

test.each([
  [null, 'https://shop.web.app'],
  ['https://example.com/', 'https://example.com'],
])('siteUrl %s resolves to %s', (siteUrl, expected) => {
  expect(readCloudConfig({ ...SETTINGS, siteUrl }).siteUrl).toBe(expected);
});

test('a project without apiKey is rejected by name', () => {
  expect(() => readCloudConfig({ ...SETTINGS, firebase: { projectId: 'shop' } })).toThrow('apiKey');
});
