import type { Page } from '@playwright/test';

declare global {
  interface Window {
    firestoreStreamText: string;
  }
}

/** Runs in the page before the app, and copies what Firestore's listen stream delivers. */
function recordListenStream(): void {
  const originalFetch = window.fetch.bind(window);
  window.firestoreStreamText = '';
  window.fetch = async (...parameters) => {
    const response = await originalFetch(...parameters);
    if (response.url.includes('/Listen/')) {
      const recorder = new WritableStream<string>({
        write: (text) => void (window.firestoreStreamText += text),
      });
      response
        .clone()
        .body?.pipeThrough(new TextDecoderStream())
        .pipeTo(recorder)
        .catch(() => {});
    }
    return response;
  };
}

/** Returns a function that counts the documents that Firestore has delivered since the last launch. */
export async function trackFirestoreReads(page: Page): Promise<() => Promise<number>> {
  await page.addInitScript(recordListenStream);
  return () => page.evaluate(() => window.firestoreStreamText.split('"documentChange"').length - 1);
}
