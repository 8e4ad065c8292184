// Usage: npm run screenshots [-- <Playwright arguments>]
import { runCommand } from './lifecycle';
import { runPlaywrightProject } from './testRunners';
import { startTestStack } from './testStack';

void runCommand(async () => {
  const { failedCount } = await runPlaywrightProject(await startTestStack(), 'screenshots');
  console.log('The screenshots are in artifacts/screenshots.');
  return failedCount === 0 ? 0 : 1;
});
