import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { PROJECT_ID } from '../server/project';
import { findOnPath } from './chromium';
import { writeEmulatorProject } from './emulatorProject';
import { getLoopbackEnvironment } from './loopback';
import { getPortOffset } from './ports';

const POLL_INTERVAL_MS = 200;

export interface Emulators {
  logFile: string;
  /** Rejects with the CLI's output if it exits or cannot load the functions. */
  waitUntilReady(): Promise<void>;
  /** Resolves once every emulator process has exited. */
  stop(): Promise<void>;
}

/** Returns the name of a required tool that is not installed, or null. */
export function findMissingTool(): string | null {
  if (!findOnPath('firebase')) {
    return 'The Firebase CLI';
  }
  // macOS has a `java` launcher on PATH even when no runtime is installed.
  return spawnSync('java', ['-version']).status === 0 ? null : 'Java';
}

function buildPersistenceArguments(dataDirectory: string | undefined): string[] {
  if (!dataDirectory) {
    return [];
  }
  mkdirSync(dataDirectory, { recursive: true });
  return ['--import', resolve(dataDirectory), '--export-on-exit', resolve(dataDirectory)];
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Starts Auth, Firestore and Functions on loopback. Data persists only if `dataDirectory` is set. */
export async function startEmulators(dataDirectory?: string): Promise<Emulators> {
  const missingTool = findMissingTool();
  if (missingTool) {
    throw new Error(`${missingTool} is required to start the Firebase emulators`);
  }
  const projectDirectory = resolve(`build/emulators/offset-${getPortOffset()}`);
  const logFile = join(projectDirectory, 'emulators.log');
  const readyFile = join(projectDirectory, 'ready');
  // The CLI locates its hub through a file in TMPDIR that is named after the project alone.
  const temporaryDirectory = join(tmpdir(), `layerworth-${getPortOffset()}`);
  mkdirSync(temporaryDirectory, { recursive: true });
  rmSync(readyFile, { force: true });
  await writeEmulatorProject(projectDirectory);

  const logDescriptor = openSync(logFile, 'w');
  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      `node "${join(__dirname, 'holdEmulators.js')}"`,
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      ...buildPersistenceArguments(dataDirectory),
    ],
    {
      cwd: projectDirectory,
      // Ctrl+C must not reach the CLI: a signal during start-up orphans its Java process.
      detached: true,
      stdio: ['pipe', logDescriptor, logDescriptor],
      env: {
        ...process.env,
        ...getLoopbackEnvironment(),
        XDG_CONFIG_HOME: join(projectDirectory, 'config'),
        TMPDIR: temporaryDirectory,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        EMULATORS_READY_FILE: readyFile,
      },
    },
  );
  const exit = once(cli, 'exit');

  return {
    logFile,
    async waitUntilReady() {
      while (!existsSync(readyFile) && !hasExited(cli)) {
        await sleep(POLL_INTERVAL_MS);
      }
      const output = readFileSync(logFile, 'utf8');
      if (hasExited(cli) || output.includes('Failed to load function definition')) {
        throw new Error(`The Firebase emulators did not start:\n${output}`);
      }
    },
    async stop() {
      cli.stdin?.end();
      await exit;
    },
  };
}
