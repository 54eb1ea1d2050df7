import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join, relative, sep } from 'node:path';

const OUTPUT_DIRECTORY = 'build/phone';
const DEV_ONLY_DIRECTORIES = ['dev', 'test', join('src', '__tests__')];

const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermescPath(): string {
  const binary = HERMESC_BINARIES[process.platform];
  if (!binary) {
    throw new Error(`hermes-compiler has no binary for platform ${process.platform}`);
  }
  return join(dirname(require.resolve('hermes-compiler/package.json')), 'hermesc', binary);
}

function listDevOnlySources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const paths = sources.map(source => relative(process.cwd(), source));
  if (!paths.includes('index.js')) {
    throw new Error(`${sourceMapPath} does not list index.js, so its paths cannot be checked`);
  }
  return paths.filter(path =>
    DEV_ONLY_DIRECTORIES.some(directory => path.startsWith(directory + sep)),
  );
}

/** Builds the release bundle of index.js and compiles it to Hermes bytecode. */
function buildBundle(platform: 'android' | 'ios'): void {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  const bundleArguments = [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ];
  execFileSync('react-native', ['bundle', ...bundleArguments], { stdio: 'inherit' });

  const devOnlySources = listDevOnlySources(sourceMapPath);
  if (devOnlySources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${devOnlySources.join(', ')}`);
  }

  const compilerArguments = ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath];
  execFileSync(getHermescPath(), compilerArguments, { stdio: 'inherit' });
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('android');
buildBundle('ios');
