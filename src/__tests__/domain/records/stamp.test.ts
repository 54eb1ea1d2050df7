import fc from 'fast-check';
import { nextStamp, stampDevice, stampTime } from '@/domain/records/stamp';

const NOW = Date.UTC(2026, 0, 1);

test('a stamp encodes its time and device', () => {
  const stamp = nextStamp(null, NOW, 'phone');
  expect([stampTime(stamp), stampDevice(stamp)]).toEqual([NOW, 'phone']);
});

test('each stamp is greater than its predecessor for any clock readings', () => {
  const reading = fc.tuple(fc.integer({ min: -1000, max: 2 * NOW }), fc.constantFrom('a', 'z'));
  fc.assert(
    fc.property(fc.array(reading), readings => {
      let previousStamp = nextStamp(null, NOW, 'm');
      for (const [now, deviceId] of readings) {
        const stamp = nextStamp(previousStamp, now, deviceId);
        expect(stamp > previousStamp).toBe(true);
        previousStamp = stamp;
      }
    }),
  );
});

test('a counter overflow carries into the time', () => {
  const saturatedStamp = nextStamp(null, NOW, 'a').replace(/000a$/, 'zzza');
  expect(nextStamp(saturatedStamp, NOW, 'a')).toBe(nextStamp(null, NOW + 1, 'a'));
});

test('string order follows time order when the digit count changes', () => {
  expect(nextStamp(null, 35, 'z') < nextStamp(null, 36, 'a')).toBe(true);
});
