import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../package.json';

type Platform = 'android' | 'ios';

interface CliConfig {
  project: Record<Platform, object | null>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const OUTPUT_DIRECTORY = 'build/codegen';

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const directory = join('node_modules', packageName);
  if (platform === 'ios') {
    return readdirSync(directory).some(fileName => fileName.endsWith('.podspec'));
  }
  return ['build.gradle', 'build.gradle.kts'].some(fileName =>
    existsSync(join(directory, 'android', fileName)),
  );
}

function checkAutolinking(config: CliConfig, platform: Platform): void {
  if (!config.project[platform]) {
    throw new Error(`react-native config found no ${platform} project`);
  }
  const nativePackages = Object.keys(dependencies).filter(
    packageName => packageName !== 'react-native' && hasNativeCode(packageName, platform),
  );
  const unlinkedPackages = nativePackages.filter(
    packageName => !config.dependencies[packageName]?.platforms[platform],
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${unlinkedPackages.join(', ')}`);
  }
  console.log(`${platform}: ${nativePackages.length} libraries are autolinked`);
}

function runCodegen(platform: Platform): void {
  const outputPath = join(OUTPUT_DIRECTORY, platform);
  execFileSync(
    'react-native',
    ['codegen', `--platform=${platform}`, `--outputPath=${outputPath}`],
    {
      stdio: 'inherit',
    },
  );
}

const cliConfig: CliConfig = JSON.parse(
  execFileSync('react-native', ['config'], { encoding: 'utf8' }),
);
for (const platform of ['android', 'ios'] as const) {
  checkAutolinking(cliConfig, platform);
  runCodegen(platform);
}
