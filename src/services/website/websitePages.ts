import type { AppConfig } from '../config/config';

/** The pages that the instructor's website has to serve. */
export const WEBSITE_PATHS = {
  createAccount: '/account/new',
  manageSubscription: '/account/subscription',
  checkout: '/checkout',
  terms: '/terms',
  privacy: '/privacy',
} as const;

export type WebsitePage = keyof typeof WEBSITE_PATHS;

export function getWebsitePageUrl(config: AppConfig, page: WebsitePage): string {
  return `${config.websiteUrl}${WEBSITE_PATHS[page]}`;
}
