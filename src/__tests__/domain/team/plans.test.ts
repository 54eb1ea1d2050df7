import { calculatePlanUsage, listUpgradePlans } from '@/domain/team/planUsage';
import { applySubscriptions } from '@/domain/team/subscriptions';
import { createMemoryTeam } from '../../../../test/support/memoryTeam';
import { order, printer, T0 } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

describe('applySubscriptions', () => {
  const BASIC = { plan: 'basic', expiresAt: T0 + 2000 };
  const PRO = { plan: 'pro', expiresAt: T0 + 1000 };

  test.each([
    ['selects the highest plan', [BASIC, PRO], T0, { plan: 'pro', planUntil: PRO.expiresAt }],
    ['skips an expired plan', [BASIC, PRO], PRO.expiresAt, { plan: 'basic' }],
    ['falls back to Lite', [], T0, { plan: 'lite', planUntil: null }],
  ])('%s', async (_, subscriptions, now, expected) => {
    const team = await createMemoryTeam();
    await applySubscriptions(team.createContext('owner', now), async () => subscriptions);
    expect(team.database.info).toMatchObject(expected);
  });

  test('increments the epoch once when it is repeated', async () => {
    const team = await createMemoryTeam();
    const { epoch } = team.database.pulse;
    await applySubscriptions(team.createContext('owner'), async () => [PRO]);
    await applySubscriptions(team.createContext('owner'), async () => [PRO]);
    expect(team.database.pulse.epoch).toBe(epoch + 1);
  });

  test('rejects a co-owner', async () => {
    const team = await createMemoryTeam();
    const request = applySubscriptions(team.createContext('coowner'), async () => [PRO]);
    await expect(request).rejects.toThrow('ownerOnly');
  });
});

describe('calculatePlanUsage', () => {
  test('counts only active orders', async () => {
    const { records } = await openReplica([order('a', 1), order('b', 2, { status: 'delivered' })]);
    expect(calculatePlanUsage(records).activeOrders).toBe(1);
  });

  test('counts the largest group of unarchived machines', async () => {
    const { records } = await openReplica([
      printer('a'),
      printer('b'),
      printer('c', { archived: true }),
      printer('d', { tech: 'sla' }),
    ]);
    expect(calculatePlanUsage(records).machinesPerType).toBe(2);
  });
});

test.each([
  ['lite', 10, 'basic'],
  ['lite', 50, 'pro'],
  ['basic', 50, 'pro'],
])('the first upgrade from %s with %i templates is %s', (plan, usedCount, expected) => {
  expect(listUpgradePlans(plan, 'templates', usedCount)[0]).toBe(expected);
});
