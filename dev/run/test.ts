import { clearFirestore } from '../server/admin';
import { startEmulators, type Emulators } from './emulators';
import { getPortOffset } from './ports';
import { runJest, runPlaywright, type TestCounts } from './testRunners';

const SUITES: Record<string, (args: string[]) => Promise<TestCounts>> = {
  unit: args => runJest(['logic', 'phone'], args),
  rules: args => runJest(['server'], ['test/rules', ...args]),
  server: args => runJest(['server'], args),
  browser: runPlaywright,
};

// `server` includes `rules`. `unit` runs first, while the emulators start.
const DEFAULT_SUITES = ['unit', 'server', 'browser'];

async function runSuite(name: string, args: string[], emulators: Emulators): Promise<TestCounts> {
  const runTests = SUITES[name];
  if (!runTests) {
    throw new Error(`Unknown suite "${name}"; expected one of ${Object.keys(SUITES).join(', ')}`);
  }
  if (name !== 'unit') {
    await emulators.waitUntilReady();
    await clearFirestore();
  }
  return runTests(args);
}

async function runSuites(suiteNames: string[], args: string[]): Promise<void> {
  // Adjacent ports let the tests run while `npm run dev` is running.
  process.env.PORT_OFFSET = String(getPortOffset() + 1);
  const total = { passed: 0, failed: 0 };
  let emulators: Emulators | undefined;
  try {
    emulators = await startEmulators();
    for (const name of suiteNames) {
      const { passed, failed } = await runSuite(name, args, emulators);
      total.passed += passed;
      total.failed += failed;
    }
  } catch (error) {
    console.error(String(error));
    total.failed += 1;
  }
  await emulators?.stop();
  console.log(`${total.passed} passed, ${total.failed} failed`);
  process.exitCode = total.failed > 0 ? 1 : 0;
}

const [requestedSuite, ...runnerArgs] = process.argv.slice(2);
runSuites(requestedSuite ? [requestedSuite] : DEFAULT_SUITES, runnerArgs);
