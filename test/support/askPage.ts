import type { Page } from '@playwright/test';

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function askQuestion(page: Page, text: string): Promise<void> {
  await page.getByLabel(/^Ask (about|a question)/).fill(text);
  await page.getByRole('button', { name: 'Send question' }).click();
}
