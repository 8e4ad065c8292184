import type { FontName } from './fonts';

interface TextStyle {
  font: FontName;
  size: number;
  color: string;
  characterSpacing?: number;
}

export function drawCenteredText(
  pdf: PDFKit.PDFDocument,
  text: string,
  centerX: number,
  baselineY: number,
  { font, size, color, characterSpacing = 0 }: TextStyle,
): void {
  pdf.font(font).fontSize(size).fillColor(color);
  const x = centerX - pdf.widthOfString(text, { characterSpacing }) / 2;
  pdf.text(text, x, baselineY, { baseline: 'alphabetic', characterSpacing, lineBreak: false });
}
