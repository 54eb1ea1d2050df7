import { normalizeAddress } from '@/domain/signIn/address';
import { normalizeCode } from '@/domain/signIn/code';

test.each([
  ['email', ' Ada.L+shop@Example.COM ', 'ada.l+shop@example.com'],
  ['email', 'ada@example', undefined],
  ['email', 'ada@example.com, eve@example.com', undefined],
  ['email', 'Ada <ada@example.com>', undefined],
  ['phone', '+1 (555) 555-0100', '+15555550100'],
  ['phone', '0044 7700 900123', '+447700900123'],
  ['phone', '+44 (0)7700 900123', '+447700900123'],
  ['phone', '07700 900123', undefined],
  ['phone', '+1 555 555 0100 ext 4', undefined],
])('normalizeAddress(%s, %j) is %j', (channel, text, expected) => {
  expect(normalizeAddress(channel, text)).toBe(expected);
});

test.each([
  [' 012 345 ', '012345'],
  ['012-345', '012345'],
  ['12345', undefined],
  ['12345a', undefined],
])('normalizeCode(%j) is %j', (text, expected) => {
  expect(normalizeCode(text)).toBe(expected);
});
