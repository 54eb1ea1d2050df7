import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import functionsPackage from '../../functions/package.json';
import { bundleFunctions } from '../../scripts/bundleFunctions';
import { getPort, HOST } from './ports';

const EMULATOR_NAMES = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;

function writeJson(file: string, value: unknown): void {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(value, null, 2));
}

/** Writes a Firebase project into `directory`: the real rules, the dev functions entry, offset ports. */
export async function writeEmulatorProject(directory: string): Promise<void> {
  const addresses = EMULATOR_NAMES.map(name => [name, { host: HOST, port: getPort(name) }]);
  writeJson(join(directory, 'firebase.json'), {
    firestore: { rules: resolve('firestore.rules') },
    functions: { source: 'functions' },
    emulators: {
      ...Object.fromEntries(addresses),
      firestore: {
        host: HOST,
        port: getPort('firestore'),
        websocketPort: getPort('firestoreWebsocket'),
      },
      ui: { enabled: false },
    },
  });
  // A recent `motd.fetched` stops the CLI from downloading its message of the day.
  writeJson(join(directory, 'config/configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });
  writeJson(join(directory, 'functions/package.json'), {
    ...functionsPackage,
    name: `functions-on-port-${getPort('functions')}`,
  });
  await bundleFunctions(
    'dev/server/functions.ts',
    join(directory, 'functions', functionsPackage.main),
  );
}
