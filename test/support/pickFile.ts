import type { Locator } from '@playwright/test';

/** Taps `button` and answers the file dialog that opens with a file under dev/sample-media. */
export async function pickFile(button: Locator, samplePath: string): Promise<void> {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(`dev/sample-media/${samplePath}`);
}
