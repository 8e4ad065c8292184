import drawSvg from 'svg-to-pdfkit';
import ottersSvg from '../../../../assets/artwork/home-illustration.svg';
import { COLORS, MARGIN, PAGE_HEIGHT, PAGE_WIDTH, WATERLINE_Y } from './layout';

const PANEL_RADIUS = 24;
const WAVE_LENGTH = 150;
const SUN = { x: 122, y: WATERLINE_Y - 14, radius: 44 };
const CLOUDS = [
  { x: 66, y: 128, scale: 1 },
  { x: 690, y: 100, scale: 1.15 },
];
const BUBBLES = [
  { x: 52, y: 512, radius: 6 },
  { x: 62, y: 492, radius: 3.5 },
  { x: 48, y: 476, radius: 2.5 },
  { x: 788, y: 516, radius: 6.5 },
  { x: 778, y: 494, radius: 3.5 },
  { x: 792, y: 478, radius: 2.5 },
];

function drawSky(pdf: PDFKit.PDFDocument): void {
  const gradient = pdf
    .linearGradient(0, MARGIN, 0, WATERLINE_Y)
    .stop(0, COLORS.background)
    .stop(1, COLORS.headerBackgroundEnd);
  pdf.rect(0, 0, PAGE_WIDTH, PAGE_HEIGHT).fill(gradient);

  pdf.save();
  pdf
    .circle(SUN.x, SUN.y, SUN.radius * 1.45)
    .fillOpacity(0.25)
    .fill(COLORS.sun);
  pdf.circle(SUN.x, SUN.y, SUN.radius).fillOpacity(1).fill(COLORS.sun);
  pdf.restore();

  for (const { x, y, scale } of CLOUDS) {
    pdf.save().translate(x, y).scale(scale);
    pdf.roundedRect(0, 0, 78, 20, 10).circle(26, 2, 14).circle(48, -2, 18).fill(COLORS.white);
    pdf.restore();
  }
}

/** Returns the SVG path of the area under a wave. */
function buildWavePath(startX: number, y: number): string {
  const halfLength = WAVE_LENGTH / 2;
  const curves = `t${halfLength} 0`.repeat(Math.ceil((PAGE_WIDTH - startX) / halfLength));
  return `M${startX} ${y}q${halfLength / 2} -12 ${halfLength} 0${curves}V${PAGE_HEIGHT}H${startX}Z`;
}

function drawWater(pdf: PDFKit.PDFDocument): void {
  pdf.path(buildWavePath(-50, WATERLINE_Y - 10)).fill(COLORS.waveBack);
  drawSvg(pdf, ottersSvg, 596, WATERLINE_Y - 96, { width: 212, height: 112 });

  const gradient = pdf
    .linearGradient(0, WATERLINE_Y, 0, PAGE_HEIGHT)
    .stop(0, COLORS.chainBackgroundStart)
    .stop(1, COLORS.chainBackgroundEnd);
  pdf.path(buildWavePath(0, WATERLINE_Y + 2)).fill(gradient);

  pdf.save().strokeOpacity(0.4).lineWidth(1.2);
  for (const { x, y, radius } of BUBBLES) pdf.circle(x, y, radius).stroke(COLORS.white);
  pdf.restore();
}

/** Calls `drawContent` over the scenery, clipped to the page's rounded panel. */
export function drawScenery(pdf: PDFKit.PDFDocument, drawContent: () => void): void {
  pdf.save();
  pdf.roundedRect(MARGIN, MARGIN, PAGE_WIDTH - 2 * MARGIN, PAGE_HEIGHT - 2 * MARGIN, PANEL_RADIUS).clip();
  drawSky(pdf);
  drawWater(pdf);
  drawContent();
  pdf.restore();
}
