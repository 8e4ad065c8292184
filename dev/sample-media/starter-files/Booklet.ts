import { beadColors, lightColors, type ColorName } from '@/design-system/tokens/colors';
import type { BeadKey } from '@domain/beads';
import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import drawSvg from 'svg-to-pdfkit';
import { getArtworkPath, toKebabCase } from '../artwork';
import { FONT_PATHS } from '../paths';

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 44 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

const IMAGE_PIXELS_PER_POINT = 2.5;
/** A fixed date keeps the bytes, and so the published media id, the same on every run. */
const CREATION_DATE = new Date('2027-01-01T00:00:00Z');

const TEXT_STYLES = {
  display: { font: FONT_PATHS.heading, size: 44 },
  title: { font: FONT_PATHS.heading, size: 30 },
  heading: { font: FONT_PATHS.heading, size: 20 },
  label: { font: FONT_PATHS.heading, size: 13 },
  lead: { font: FONT_PATHS.body, size: 18 },
  body: { font: FONT_PATHS.body, size: 14 },
  caption: { font: FONT_PATHS.body, size: 11 },
};

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface TextOptions extends Omit<Box, 'height'> {
  style?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** An A4 document in the app's type, colours and artwork. */
export class Booklet {
  readonly pdf: PDFKit.PDFDocument;
  private pageCount = 0;

  constructor(private readonly title: string) {
    this.pdf = new PDFDocument({
      autoFirstPage: false,
      lang: 'en-GB',
      info: { Title: title, Author: 'Paddlekin', CreationDate: CREATION_DATE },
    });
  }

  async addCoverPage(artworkPath: string, subtitle: string): Promise<void> {
    this.addBlankPage();
    await this.drawImage(artworkPath, { x: 0, y: 0, width: PAGE.width, height: 440 }, 0);
    const wave = `M0 420q50 -22 100 0${'t100 0'.repeat(5)}V${PAGE.height}H0z`;
    this.pdf.path(wave).fill(lightColors.background);
    await this.drawImage(
      getArtworkPath('logo-mark'),
      { x: PAGE.width / 2 - 36, y: 386, width: 72, height: 72 },
      36,
    );

    const column = { x: PAGE.margin, width: CONTENT_WIDTH, align: 'center' } as const;
    this.drawText('PADDLEKIN', { ...column, y: 476, style: 'label', color: 'primary' });
    this.drawText(this.title, { ...column, y: 496, style: 'display' });
    this.drawText(subtitle, { ...column, y: 560, style: 'lead', color: 'textSecondary' });
  }

  /** Inner pages are white, to save ink. Their content may use y from 130 to 780. */
  addPage(heading: string, subheading: string): void {
    this.addBlankPage();
    const column = { x: PAGE.margin, width: CONTENT_WIDTH };
    this.drawText(heading, { ...column, y: 44, style: 'title' });
    this.drawText(subheading, { ...column, y: 88, color: 'textSecondary' });
    const footer = { ...column, y: 798, style: 'caption', color: 'textSecondary' } as const;
    this.drawText(`Paddlekin · ${this.title} · Always stay within arm’s reach`, footer);
    this.drawText(String(this.pageCount), { ...footer, align: 'right' });
  }

  /** Returns the y coordinate below the text. */
  drawText(text: string, { x, y, width, style = 'body', color = 'textPrimary', align }: TextOptions): number {
    const { font, size } = TEXT_STYLES[style];
    this.pdf.font(font).fontSize(size).fillColor(lightColors[color]).text(text, x, y, { width, align });
    return this.pdf.y;
  }

  async drawImage(artworkPath: string, { x, y, width, height }: Box, radius = 16): Promise<void> {
    const image = await sharp(artworkPath)
      .resize(Math.round(width * IMAGE_PIXELS_PER_POINT), Math.round(height * IMAGE_PIXELS_PER_POINT))
      .flatten({ background: lightColors.background })
      .jpeg({ quality: 82, mozjpeg: true })
      .toBuffer();
    this.pdf.save().roundedRect(x, y, width, height, radius).clip();
    this.pdf.image(image, x, y, { width, height }).restore();
  }

  /** An `outline` bead is left white, for a child to colour in. */
  drawBead(beadKey: BeadKey, x: number, y: number, radius: number, variant: 'filled' | 'outline'): void {
    const { base } = beadColors[beadKey];
    this.pdf.circle(x, y, radius).lineWidth(radius / 10);
    this.pdf.fillAndStroke(variant === 'filled' ? base : 'white', base);
    const icon = readFileSync(getArtworkPath(`bead-icon-${toKebabCase(beadKey)}`), 'utf8');
    const size = radius * 1.15;
    const coloredIcon = icon.replaceAll('currentColor', lightColors.textPrimary);
    drawSvg(this.pdf, coloredIcon, x - size / 2, y - size / 2, { width: size, height: size });
  }

  /** Returns the y coordinate below the label. */
  drawCheckbox(label: string, x: number, y: number, width: number): number {
    this.pdf
      .roundedRect(x, y + 2, 14, 14, 4)
      .lineWidth(1.2)
      .stroke(lightColors.primary);
    return this.drawText(label, { x: x + 22, y, width: width - 22 });
  }

  drawLine(x: number, y: number, width: number): void {
    this.pdf
      .moveTo(x, y)
      .lineTo(x + width, y)
      .lineWidth(0.7)
      .stroke(lightColors.borderStrong);
  }

  /** Draws a label followed by a line to write on. */
  drawField(label: string, x: number, y: number, width: number): void {
    this.drawText(label, { x, y, width, style: 'label', color: 'textSecondary' });
    const labelWidth = this.pdf.widthOfString(label) + 8;
    this.drawLine(x + labelWidth, y + 15, width - labelWidth);
  }

  drawSafetyNote(heading: string, text: string, y: number, height: number): void {
    this.pdf.roundedRect(PAGE.margin, y, CONTENT_WIDTH, height, 16).fill(lightColors.warningContainer);
    const column = { x: PAGE.margin + 20, width: CONTENT_WIDTH - 40 };
    this.drawText(heading, { ...column, y: y + 16, style: 'label', color: 'warning' });
    this.drawText(text, { ...column, y: y + 36 });
  }

  finish(): Promise<Buffer> {
    this.pdf.end();
    return buffer(this.pdf);
  }

  private addBlankPage(): void {
    this.pdf.addPage({ size: 'A4', margin: 0 });
    this.pageCount += 1;
  }
}
