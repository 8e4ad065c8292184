import { openBrowserAsync } from 'expo-web-browser';
import { useServices } from '../services';
import { showErrorToast } from '../toast';
import { getWebsitePageUrl, type WebsitePage } from './websitePages';

/** Returns a function that opens a page of the instructor's website in the in-app browser. */
export function useOpenWebsitePage(): (page: WebsitePage) => void {
  const { config } = useServices();
  return (page) => void openBrowserAsync(getWebsitePageUrl(config, page)).catch(showErrorToast);
}
