// dev/babel.config.js inlines these two builds as strings. They are then part of the preview, so a document
// opens offline, and they are neither compiled by Metro nor evaluated before the first document.
import type * as PdfJs from 'pdfjs-dist';
import librarySource from 'pdfjs-dist/build/pdf.min.mjs';
import workerSource from 'pdfjs-dist/build/pdf.worker.min.mjs';

declare const pdfjsLib: typeof PdfJs;

let pdfJsPromise: Promise<typeof PdfJs> | undefined;

function createScriptUrl(source: string): string {
  return URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
}

async function evaluatePdfJs(): Promise<typeof PdfJs> {
  await new Promise((onload, onerror) => {
    const script = { type: 'module', src: createScriptUrl(librarySource), onload, onerror };
    document.head.append(Object.assign(document.createElement('script'), script));
  });
  pdfjsLib.GlobalWorkerOptions.workerSrc = createScriptUrl(workerSource);
  return pdfjsLib;
}

export function loadPdfJs(): Promise<typeof PdfJs> {
  pdfJsPromise ??= evaluatePdfJs();
  return pdfJsPromise;
}
