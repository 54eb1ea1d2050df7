import {
  closeModelFile,
  loadModelFile,
  retainModelFile,
  useModelFileState,
} from '@/contexts/modelFile';
import { buildBinaryStl, createCylinder } from '../../../dev/slicerFiles/meshFiles';
import { createMemoryFile } from '../../../test/support/memoryFile';
import { PRUSA_GCODE } from '../../../test/support/slicerFiles';

const LARGE_STL = buildBinaryStl(createCylinder(10, 10, 12_000));

/** Makes every progress report due, as on a slow device. */
function simulateSlowDevice() {
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 1000));
}

afterEach(() => jest.restoreAllMocks());

test('publishes increasing progress during a long read', async () => {
  simulateSlowDevice();
  const states = [];
  const unsubscribe = useModelFileState.subscribe(state => states.push(state));
  await loadModelFile(async () => createMemoryFile(LARGE_STL));
  unsubscribe();

  const fractions = states.map(state => state.progress).filter(progress => progress > 0);
  expect(fractions.length).toBeGreaterThan(3);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
});

test('closing stops the read', async () => {
  const file = createMemoryFile(LARGE_STL);
  const loading = loadModelFile(async () => file);
  closeModelFile();
  await loading;

  expect(useModelFileState.getState()).toEqual({ status: 'empty' });
  expect(file.bytesRead).toBeLessThan(file.size / 2);
});

test('a second file replaces one that is still being read', async () => {
  simulateSlowDevice();
  await Promise.all([
    loadModelFile(async () => createMemoryFile(LARGE_STL, 'first.stl')),
    loadModelFile(async () => createMemoryFile(PRUSA_GCODE, 'second.gcode')),
  ]);
  expect(useModelFileState.getState().name).toBe('second.gcode');
});

test('a file that cannot be opened ends in the failed state', async () => {
  await loadModelFile(() => Promise.reject(new Error('EACCES')));
  expect(useModelFileState.getState().status).toBe('failed');
});

test('the file stays loaded until the last screen releases it', async () => {
  const [releasePreview, releaseViewer] = [retainModelFile(), retainModelFile()];
  await loadModelFile(async () => createMemoryFile(PRUSA_GCODE));

  releaseViewer();
  expect(useModelFileState.getState().status).toBe('loaded');
  releasePreview();
  expect(useModelFileState.getState().status).toBe('empty');
});
