import { runSimulation } from '../../../../test/simulation/runSimulation';

const SEED_COUNT = Number(process.env.SIMULATION_SEEDS ?? 200);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

test.each(SEEDS)('devices converge with no action lost or repeated (seed %i)', async seed => {
  expect(await runSimulation(seed)).toBeGreaterThan(0);
});

/** Loads the simulation with `mutateUpdate` applied to every update that the merge receives. */
function loadWithBrokenMerge(mutateUpdate) {
  jest.resetModules();
  jest.doMock('@/domain/records/merge', () => {
    const merge = jest.requireActual('@/domain/records/merge');
    function applyChange(row, change, author) {
      const isUpdate = row && change.op === 'update';
      return merge.applyChange(
        row,
        isUpdate ? mutateUpdate(change, merge.latestStamp(row)) : change,
        author,
      );
    }
    return { ...merge, applyChange };
  });
  return require('../../../../test/simulation/runSimulation').runSimulation;
}

test.each([
  [
    'lets the last arrival win',
    (change, rowStamp) => ({ ...change, stamp: `${rowStamp.slice(0, 22)}z` }),
  ],
  [
    'compares whole records',
    (change, rowStamp) => (change.stamp > rowStamp ? change : { ...change, fields: {} }),
  ],
])('the simulation fails if the merge %s', async (_, mutateUpdate) => {
  const runBrokenSimulation = loadWithBrokenMerge(mutateUpdate);
  const runs = SEEDS.slice(0, 40).map(seed => runBrokenSimulation(seed));
  const results = await Promise.allSettled(runs);
  expect(results.map(result => result.reason?.message)).toContainEqual(
    expect.stringMatching(/lost/),
  );
});
