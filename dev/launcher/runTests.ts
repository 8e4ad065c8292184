// Usage: npm test [-- <Playwright arguments>]
import { isShuttingDown, runCommand, shutDown } from './lifecycle';
import { runJestProject, runPlaywrightProject, type TestCounts } from './testRunners';
import { startTestStack, type TestStack } from './testStack';

/** The suites that need no emulator come first, and run while the stack starts. */
const SUITES: Record<string, (stack: TestStack) => Promise<TestCounts>> = {
  unit: (stack) => runJestProject(stack, 'unit'),
  screens: (stack) => runJestProject(stack, 'screens'),
  rules: (stack) => stack.backendReady.then(() => runJestProject(stack, 'rules')),
  functions: (stack) => stack.backendReady.then(() => runJestProject(stack, 'functions')),
  e2e: (stack) => runPlaywrightProject(stack, 'e2e'),
};

void runCommand(async () => {
  const stack = await startTestStack();
  const results: Record<string, TestCounts> = {};
  for (const [name, runSuite] of Object.entries(SUITES)) {
    results[name] = await runSuite(stack).catch((error: Error) => {
      if (isShuttingDown()) throw error;
      console.error(`The ${name} suite could not run. ${error.message}`);
      return { passedCount: 0, failedCount: 1 };
    });
  }
  await shutDown();

  const passedCount = Object.values(results).reduce((sum, counts) => sum + counts.passedCount, 0);
  const failedCount = Object.values(results).reduce((sum, counts) => sum + counts.failedCount, 0);
  console.table(results);
  console.log(`${passedCount} passed, ${failedCount} failed`);
  return failedCount === 0 ? 0 : 1;
});
