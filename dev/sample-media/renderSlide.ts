import sharp, { type OutputInfo, type OverlayOptions } from 'sharp';
import { getCoverArtworkPath } from './artwork';
import type { SourceLesson } from '../../scripts/content/types';
import type { Slide } from './lessonSlides';
import { FONT_PATHS } from './paths';

const WIDTH_PX = 960;
const HEIGHT_PX = 600;
const ARTWORK_HEIGHT_PX = 540;
const ARTWORK_CROP_TOP_PX = 36;
const PANEL_TOP_PX = 420;
const TEXT_LEFT_PX = 132;
const TEXT_WIDTH_PX = WIDTH_PX - TEXT_LEFT_PX - 28;
const BADGE = { x: 72, y: 480, radius: 36 };

const FONT_NAMES = { heading: 'Nunito ExtraBold', body: 'Nunito SemiBold' };

const PANEL_COLORS = {
  title: { panel: '#08717F', badge: '#FF8467', symbol: '#16323F', heading: '#FFFFFF', body: '#FFFFFF' },
  step: { panel: '#FFFDF9', badge: '#08717F', symbol: '#FFFFFF', heading: '#16323F', body: '#16323F' },
  safety: { panel: '#FFEFC4', badge: '#775000', symbol: '#FFFFFF', heading: '#775000', body: '#16323F' },
};

async function renderText(
  text: string,
  font: keyof typeof FONT_NAMES,
  sizePx: number,
  color: string,
): Promise<{ data: Buffer; info: OutputInfo }> {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const textOptions = {
    text: `<span foreground="${color}" line_height="0.9">${escapedText}</span>`,
    font: `${FONT_NAMES[font]} ${sizePx}px`,
    fontfile: FONT_PATHS[font],
    width: TEXT_WIDTH_PX,
    rgba: true,
  };
  return sharp({ text: textOptions }).png().toBuffer({ resolveWithObject: true });
}

function drawPanel(slide: Slide): Buffer {
  const colors = PANEL_COLORS[slide.kind];
  const waveSymbol = `<path d="M${BADGE.x - 20} ${BADGE.y - 8}q7 -8 13 0t14 0t13 0m-40 17q7 -8 13 0t14 0t13 0"
    fill="none" stroke="${colors.symbol}" stroke-width="5" stroke-linecap="round"/>`;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}">
    <path d="M0 ${PANEL_TOP_PX}q80 -16 160 0t160 0t160 0t160 0t160 0t160 0V${HEIGHT_PX}H0z" fill="${colors.panel}"/>
    <circle cx="${BADGE.x}" cy="${BADGE.y}" r="${BADGE.radius}" fill="${colors.badge}"/>
    ${slide.kind === 'title' ? waveSymbol : ''}
  </svg>`);
}

/** Returns a 16:10 PNG: the lesson's artwork above a panel whose text stays legible on a phone. */
export async function renderSlide(lesson: SourceLesson, slide: Slide): Promise<Buffer> {
  const colors = PANEL_COLORS[slide.kind];
  const heading = await renderText(slide.title, 'heading', 42, colors.heading);
  const body = await renderText(slide.text, 'body', slide.text.length > 96 ? 27 : 32, colors.body);
  const layers: OverlayOptions[] = [
    { input: drawPanel(slide) },
    { input: heading.data, left: TEXT_LEFT_PX, top: 450 },
    { input: body.data, left: TEXT_LEFT_PX, top: 506 },
  ];
  if (slide.kind !== 'title') {
    const { data, info } = await renderText(String(slide.stepNumber ?? '!'), 'heading', 44, colors.symbol);
    layers.push({
      input: data,
      left: Math.round(BADGE.x - info.width / 2),
      top: Math.round(BADGE.y - info.height / 2),
    });
  }

  const visibleHeightPx = ARTWORK_HEIGHT_PX - ARTWORK_CROP_TOP_PX;
  return sharp(getCoverArtworkPath(lesson.illustration))
    .resize(WIDTH_PX, ARTWORK_HEIGHT_PX)
    .extract({ left: 0, top: ARTWORK_CROP_TOP_PX, width: WIDTH_PX, height: visibleHeightPx })
    .extend({ bottom: HEIGHT_PX - visibleHeightPx })
    .composite(layers)
    .png({ compressionLevel: 1 })
    .toBuffer();
}
