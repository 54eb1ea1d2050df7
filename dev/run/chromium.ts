import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export function findOnPath(...names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(delimiter);
  return names
    .flatMap(name => directories.map(directory => join(directory, name)))
    .find(existsSync);
}

export function chromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? findOnPath('chromium', 'chromium-browser', 'google-chrome');
  if (!executablePath) {
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  }
  // The 3D viewer needs WebGL, which a machine with no GPU draws in software.
  return { executablePath, args: ['--disable-quic', '--enable-unsafe-swiftshader'] };
}
