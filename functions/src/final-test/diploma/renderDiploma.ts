import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import drawSvg from 'svg-to-pdfkit';
import logoSvg from '../../../../assets/artwork/logo-mark.svg';
import { drawBeadChain } from './drawBeadChain';
import { drawScenery } from './drawScenery';
import { drawCenteredText } from './drawText';
import { FONTS, selectNameFont } from './fonts';
import { CENTER_X, COLORS, PAGE_HEIGHT, PAGE_WIDTH } from './layout';

const LOGO_SIZE = 58;
const MAX_NAME_FONT_SIZE = 56;
const MAX_NAME_WIDTH = 690;

// The diploma records a passed test. It must never call the child safe in water.
const TEXT = {
  brand: 'PADDLEKIN',
  title: 'Swimming diploma',
  introduction: 'proudly awarded to',
  achievement: 'for passing the final test, with courage and a big splash',
  supervision: 'Keep swimming together: in and near water, a grown-up always stays within arm’s reach.',
};

export interface DiplomaDetails {
  childName: string;
  passedAt: number;
  timeZone: string;
}

export function getDiplomaTitle(childName: string): string {
  return `${childName}’s diploma`;
}

function drawHeading(pdf: PDFKit.PDFDocument): void {
  drawSvg(pdf, logoSvg, CENTER_X - LOGO_SIZE / 2, 48, { width: LOGO_SIZE, height: LOGO_SIZE });
  drawCenteredText(pdf, TEXT.brand, CENTER_X, 125, {
    font: 'heading',
    size: 11,
    color: COLORS.primary,
    characterSpacing: 3,
  });
  drawCenteredText(pdf, TEXT.title, CENTER_X, 170, { font: 'heading', size: 38, color: COLORS.textPrimary });
  drawCenteredText(pdf, TEXT.introduction, CENTER_X, 203, {
    font: 'body',
    size: 15,
    color: COLORS.textSecondary,
  });
}

function drawName(pdf: PDFKit.PDFDocument, childName: string): void {
  const font = selectNameFont(childName);
  const fullWidth = pdf.font(font).fontSize(MAX_NAME_FONT_SIZE).widthOfString(childName);
  const size = MAX_NAME_FONT_SIZE * Math.min(1, MAX_NAME_WIDTH / fullWidth);
  drawCenteredText(pdf, childName, CENTER_X, 248 + size / 3, { font, size, color: COLORS.primary });

  const underlinePath = `M${CENTER_X - 60} 294q7.5 -6 15 0${'t15 0'.repeat(7)}`;
  pdf.save().path(underlinePath).lineWidth(2.5).lineCap('round').stroke(COLORS.accent).restore();
}

function drawAchievement(pdf: PDFKit.PDFDocument, { passedAt, timeZone }: DiplomaDetails): void {
  const date = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone }).format(passedAt);
  drawCenteredText(pdf, TEXT.achievement, CENTER_X, 326, {
    font: 'body',
    size: 15,
    color: COLORS.textSecondary,
  });
  drawCenteredText(pdf, date, CENTER_X, 358, { font: 'heading', size: 18, color: COLORS.textPrimary });
}

/** Returns a one-page A4 PDF. `childName` must have passed `findUnsupportedCharacters`. */
export function renderDiploma(details: DiplomaDetails): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    margin: 0,
    lang: 'en-GB',
    displayTitle: true,
    info: { Title: getDiplomaTitle(details.childName), Author: 'Paddlekin' },
  });
  for (const [name, bytes] of Object.entries(FONTS)) pdf.registerFont(name, bytes);

  drawScenery(pdf, () => {
    drawHeading(pdf);
    drawName(pdf, details.childName);
    drawAchievement(pdf, details);
    drawBeadChain(pdf);
    drawCenteredText(pdf, TEXT.supervision, CENTER_X, 550, { font: 'body', size: 10.5, color: COLORS.cord });
  });
  pdf.end();
  return buffer(pdf);
}
