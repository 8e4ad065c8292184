import { BEAD_KEYS, type BeadKey } from '@domain/beads';
import drawSvg from 'svg-to-pdfkit';
import { beadColors } from '@/design-system/tokens/colors';
import faceIcon from '../../../../assets/artwork/bead-icon-face.svg';
import floatBackIcon from '../../../../assets/artwork/bead-icon-float-back.svg';
import floatBellyIcon from '../../../../assets/artwork/bead-icon-float-belly.svg';
import glideIcon from '../../../../assets/artwork/bead-icon-glide.svg';
import legsIcon from '../../../../assets/artwork/bead-icon-legs.svg';
import surfaceIcon from '../../../../assets/artwork/bead-icon-surface.svg';
import turnIcon from '../../../../assets/artwork/bead-icon-turn.svg';
import underIcon from '../../../../assets/artwork/bead-icon-under.svg';
import { drawCenteredText } from './drawText';
import { CENTER_X, COLORS, PAGE_WIDTH, WATERLINE_Y } from './layout';

const BEAD_RADIUS = 25;
const BEAD_SPACING = 87;
const ICON_SIZE = 27;
const CORD_END_Y = WATERLINE_Y + 32;
const CORD_SAG = 32;

const BEADS: Record<BeadKey, { label: string; icon: string }> = {
  face: { label: 'Face in water', icon: faceIcon },
  under: { label: 'Under water', icon: underIcon },
  surface: { label: 'Surfacing', icon: surfaceIcon },
  floatBelly: { label: 'Belly float', icon: floatBellyIcon },
  floatBack: { label: 'Back float', icon: floatBackIcon },
  turn: { label: 'Turning', icon: turnIcon },
  legs: { label: 'Legs', icon: legsIcon },
  glide: { label: 'Gliding', icon: glideIcon },
};

/** The cord is a parabola, which the quadratic curve of `drawCord` follows exactly. */
function getCordY(x: number): number {
  return CORD_END_Y + CORD_SAG * (1 - ((x - CENTER_X) / CENTER_X) ** 2);
}

function drawCord(pdf: PDFKit.PDFDocument): void {
  const path = `M0 ${CORD_END_Y}Q${CENTER_X} ${CORD_END_Y + 2 * CORD_SAG} ${PAGE_WIDTH} ${CORD_END_Y}`;
  pdf.save().lineWidth(3.5);
  pdf.path(path).stroke(COLORS.cord);
  pdf.path(path).dash(1.1, { space: 4.5 }).stroke(COLORS.cordTwist);
  pdf.restore();
}

function drawBead(pdf: PDFKit.PDFDocument, beadKey: BeadKey, x: number, y: number): void {
  const { label, icon } = BEADS[beadKey];
  const { highlight, base, shade } = beadColors[beadKey];
  pdf.save().translate(x, y);
  pdf.circle(0, 3.5, BEAD_RADIUS).fillOpacity(0.28).fill(COLORS.waterShadow);
  const gradient = pdf.radialGradient(-7, -10, 0, -7, -10, BEAD_RADIUS * 1.55);
  gradient.stop(0, highlight).stop(0.55, base).stop(1, shade);
  pdf.circle(0, 0, BEAD_RADIUS).fillOpacity(1).fill(gradient);
  pdf.rotate(-34).ellipse(0, -18.5, 6.5, 3).fillOpacity(0.85).fill(COLORS.white);
  pdf.restore();

  const coloredIcon = icon.replaceAll('currentColor', COLORS.textPrimary);
  drawSvg(pdf, coloredIcon, x - ICON_SIZE / 2, y - ICON_SIZE / 2, { width: ICON_SIZE, height: ICON_SIZE });
  drawCenteredText(pdf, label, x, y + BEAD_RADIUS + 18, { font: 'heading', size: 10.5, color: COLORS.white });
}

export function drawBeadChain(pdf: PDFKit.PDFDocument): void {
  drawCord(pdf);
  BEAD_KEYS.forEach((beadKey, index) => {
    const x = CENTER_X + (index - (BEAD_KEYS.length - 1) / 2) * BEAD_SPACING;
    drawBead(pdf, beadKey, x, getCordY(x));
  });
}
