import type { BrowserContextOptions, Page } from '@playwright/test';
import type { Coordinates } from '@domain/pools';

export async function openCommunitySection(page: Page, name: 'Feed' | 'Pool map' | 'Agenda'): Promise<void> {
  await page.getByRole('tab', { name: 'Community' }).click();
  await page.getByRole('tab', { name }).click();
}

export function grantPosition({ lat, lng }: Coordinates): BrowserContextOptions {
  return { permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } };
}
