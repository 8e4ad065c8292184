import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { logProgress } from './lifecycle';
import { startSubprocess } from './subprocess';
import type { TestStack } from './testStack';

export interface TestCounts {
  passedCount: number;
  failedCount: number;
}

interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
  numRuntimeErrorTestSuites: number;
}

interface PlaywrightReport {
  stats: { expected: number; unexpected: number; flaky: number };
}

async function readReport<Report>(reportPath: string): Promise<Report> {
  return JSON.parse(await readFile(reportPath, 'utf8')) as Report;
}

/** A runner can fail outside any test, for example on a syntax error. That counts as one failure. */
function countResults(exitCode: number, passedCount: number, failedCount: number): TestCounts {
  return { passedCount, failedCount: exitCode === 0 ? failedCount : Math.max(1, failedCount) };
}

export async function runJestProject(stack: TestStack, project: string): Promise<TestCounts> {
  logProgress(`Running the ${project} tests`);
  const reportPath = path.join(stack.temporaryDirectory, `${project}.json`);
  const exitCode = await startSubprocess({
    name: 'Jest',
    command: 'jest',
    args: ['--selectProjects', project, '--maxWorkers', '2', '--json', '--outputFile', reportPath],
    onLine: console.log,
  }).exitCode;
  const report = await readReport<JestReport>(reportPath);
  return countResults(
    exitCode,
    report.numPassedTests,
    report.numFailedTests + report.numRuntimeErrorTestSuites,
  );
}

/** Waits for the stack, then runs the project with the launcher's own arguments passed on to Playwright. */
export async function runPlaywrightProject(stack: TestStack, project: string): Promise<TestCounts> {
  await Promise.all([stack.backendReady, stack.previewReady]);
  logProgress(`Running the ${project} tests`);
  const reportPath = path.join(stack.temporaryDirectory, `${project}.json`);
  const exitCode = await startSubprocess({
    name: 'Playwright',
    command: 'playwright',
    args: ['test', `--project=${project}`, '--reporter=list,json', '--forbid-only', ...process.argv.slice(2)],
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
    onLine: console.log,
  }).exitCode;
  const { stats } = await readReport<PlaywrightReport>(reportPath);
  return countResults(exitCode, stats.expected, stats.unexpected + stats.flaky);
}
