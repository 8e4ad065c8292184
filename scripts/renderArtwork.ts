/** Renders assets/artwork to the bitmaps that the app ships. Run: npx tsx scripts/renderArtwork.ts */
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');
const ARTWORK_DIRECTORY = path.join(ASSETS_DIRECTORY, 'artwork');
const RENDER_DENSITY_DPI = 288;
const WEBP_QUALITY = 82;
const COVER_WIDTH_PX = 1120;
const ICON_SIZE_PX = 1024;
/** Android shows the central 72 of an adaptive icon's 108 units. */
const ADAPTIVE_ICON_MARGIN_PX = Math.round((ICON_SIZE_PX * 18) / 108);

const ILLUSTRATION_WIDTHS_PX: Record<string, number> = {
  'child-avatar': 288,
  'empty-state': 900,
  'home-illustration': 900,
  'logo-mark': 256,
  'sign-in-illustration': 1170,
};

function loadArtwork(name: string, widthPx: number): Sharp {
  return sharp(path.join(ARTWORK_DIRECTORY, `${name}.svg`), { density: RENDER_DENSITY_DPI }).resize(widthPx);
}

async function listCoverNames(): Promise<string[]> {
  const fileNames = await readdir(ARTWORK_DIRECTORY);
  return fileNames
    .map((fileName) => path.parse(fileName).name)
    .filter((name) => /^(lesson-cover|stage)-/.test(name));
}

async function renderIllustration(name: string, widthPx: number): Promise<void> {
  await loadArtwork(name, widthPx)
    .webp({ quality: WEBP_QUALITY, smartSubsample: true, effort: 6 })
    .toFile(path.join(ASSETS_DIRECTORY, 'illustrations', `${name}.webp`));
}

async function renderIcons(): Promise<void> {
  const icons = {
    // The App Store rejects an icon that has an alpha channel.
    'icon.png': loadArtwork('app-icon', ICON_SIZE_PX).removeAlpha(),
    'adaptive-icon.png': loadArtwork('app-icon', ICON_SIZE_PX - 2 * ADAPTIVE_ICON_MARGIN_PX).extend({
      top: ADAPTIVE_ICON_MARGIN_PX,
      right: ADAPTIVE_ICON_MARGIN_PX,
      bottom: ADAPTIVE_ICON_MARGIN_PX,
      left: ADAPTIVE_ICON_MARGIN_PX,
      extendWith: 'copy',
    }),
    'splash-icon.png': loadArtwork('logo-mark', ICON_SIZE_PX),
    'notification-icon.png': loadArtwork('notification-icon', 96),
  };
  for (const [fileName, image] of Object.entries(icons)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(ASSETS_DIRECTORY, fileName));
  }
}

async function renderArtwork(): Promise<void> {
  for (const name of await listCoverNames()) await renderIllustration(name, COVER_WIDTH_PX);
  for (const [name, widthPx] of Object.entries(ILLUSTRATION_WIDTHS_PX))
    await renderIllustration(name, widthPx);
  await renderIcons();
}

void renderArtwork();
