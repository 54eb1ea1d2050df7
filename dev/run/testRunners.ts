import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

export interface TestCounts {
  passed: number;
  failed: number;
}

interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
  numRuntimeErrorTestSuites: number;
}

interface PlaywrightReport {
  stats: { expected: number; unexpected: number };
}

const REPORT_FILE = resolve(`build/test-report-${process.pid}.json`);

/** A runner that exits with an error counts as at least one failure, whatever it reported. */
async function runTests<Report>(
  command: string,
  args: string[],
  countTests: (report: Report) => TestCounts,
): Promise<TestCounts> {
  mkdirSync(dirname(REPORT_FILE), { recursive: true });
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT_FILE };
  const [exitCode] = await once(spawn(command, args, { stdio: 'inherit', env }), 'exit');
  if (!existsSync(REPORT_FILE)) {
    return { passed: 0, failed: 1 };
  }
  const { passed, failed } = countTests(JSON.parse(readFileSync(REPORT_FILE, 'utf8')));
  rmSync(REPORT_FILE);
  return { passed, failed: exitCode === 0 ? failed : Math.max(1, failed) };
}

export function runJest(projects: string[], args: string[] = []): Promise<TestCounts> {
  return runTests<JestReport>(
    'jest',
    [...args, '--json', `--outputFile=${REPORT_FILE}`, '--selectProjects', ...projects],
    report => ({
      passed: report.numPassedTests,
      failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
    }),
  );
}

export function runPlaywright(args: string[] = []): Promise<TestCounts> {
  return runTests<PlaywrightReport>(
    'playwright',
    ['test', '--reporter=list,json', ...args],
    ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected }),
  );
}
