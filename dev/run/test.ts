import { execFileSync } from 'node:child_process';

const [only, ...rest] = process.argv.slice(2);

if (only !== 'browser') {
  execFileSync('jest', ['--selectProjects', 'logic', 'phone', '--passWithNoTests'], { stdio: 'inherit' });
}
execFileSync('playwright', ['test', ...rest], { stdio: 'inherit' });
