// Usage: tsx dev/sample-media/renderStarterFiles.ts
// Renders the starter workbook and the game guide into content/files.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { CONTENT_DIRECTORY } from './paths';
import { renderGameGuide } from './starter-files/renderGameGuide';
import { renderWorkbook } from './starter-files/renderWorkbook';

async function renderStarterFiles(): Promise<void> {
  const outputDirectory = path.join(CONTENT_DIRECTORY, 'files');
  await writeFile(path.join(outputDirectory, 'starter-workbook.pdf'), await renderWorkbook());
  await writeFile(path.join(outputDirectory, 'water-games.pdf'), await renderGameGuide());
}

void renderStarterFiles();
