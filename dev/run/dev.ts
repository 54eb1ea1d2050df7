import { relative } from 'node:path';
import { TEST_LOGINS, TEST_PASSWORD } from '../server/testLogins';
import { findMissingTool, startEmulators, type Emulators } from './emulators';
import { getPort, HOST } from './ports';

const EMULATOR_DATA_DIRECTORY = 'build/emulator-data';

async function startApp(): Promise<void> {
  // The config imports CommonJS modules, which only Vite's unused `native` loader rejects.
  process.env.VITE_CONFIG_NATIVE_IGNORE_WARNING = 'true';
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: 'dev/vite.config.mts',
    server: { host: HOST, port: getPort('app') },
  });
  await server.listen();
  server.printUrls();
}

async function stopOnSignal(emulators: Emulators): Promise<void> {
  // npm and tsx each forward Ctrl+C, so the listeners stay registered.
  await new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log('\nStopping the Firebase emulators.');
  await emulators.stop();
  process.exit(0);
}

async function startBackend(): Promise<void> {
  const missingTool = findMissingTool();
  if (missingTool) {
    console.log(`${missingTool} was not found, so the app runs locally, without sign-in or sync.`);
    return;
  }
  console.log('Starting the Firebase emulators. The app is usable meanwhile.');
  const emulators = await startEmulators(EMULATOR_DATA_DIRECTORY);
  stopOnSignal(emulators);
  try {
    await emulators.waitUntilReady();
    // Imported late, because loading the Admin SDK would delay the app's start.
    const { seedSampleWorkshop } = await import('../server/sampleWorkshop');
    await seedSampleWorkshop();
  } catch (error) {
    console.error(`${error}\nThe app runs locally, without sign-in or sync.`);
    await emulators.stop();
    return;
  }
  const emails = Object.values(TEST_LOGINS).map(login => login.email);
  console.log(`Emulators ready (log: ${relative('.', emulators.logFile)}).`);
  console.log(`Test logins: ${emails.join(', ')}; password ${TEST_PASSWORD}`);
}

startApp().then(startBackend);
