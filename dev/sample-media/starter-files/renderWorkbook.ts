import { lightColors } from '@/design-system/tokens/colors';
import { beadsTranslations } from '@/features/beads/translations';
import { BEAD_KEYS, getBeadOrder, type BeadKey } from '@domain/beads';
import { getCoverArtworkPath } from '../artwork';
import { Booklet, CONTENT_WIDTH, PAGE } from './Booklet';

const MILESTONES: Record<BeadKey, string[]> = {
  face: ['I like a trickle over my face', 'I can blow bubbles', 'I dip my face in by myself'],
  under: ['I know “ready, go”', 'I choose to go under', 'I fetch a toy with my eyes open'],
  surface: ['I come up and take a breath', 'I wait for my cue to jump', 'I pop up and hold the wall'],
  floatBelly: ['I lie flat in your hands', 'I make a starfish for three seconds', 'I can stand up again'],
  floatBack: ['I rest my head on your shoulder', 'I let my ears get wet', 'I float and look at the sky'],
  turn: ['I roll over to breathe', 'I turn back to the wall', 'I climb out: elbow, elbow, tummy, knee'],
  legs: ['I splash with long legs', 'I kick on my front and my back', 'I travel with a noodle'],
  glide: ['I make an arrow shape', 'I push off with both feet', 'I glide and kick for three metres'],
};

const READINESS_CHECKS = [
  'Well, rested and not too hungry',
  'No fever or ear infection',
  'No diarrhoea in the last 48 hours',
  'Bath about 36°C; pool at least 30°C for babies, or 32°C under three months or 5.5 kg',
  'One adult watching, phone away',
];

const PACKING_LIST = [
  'Swimsuits for both of us',
  'Swim nappy and a snug outer nappy',
  'Two towels and warm clothes',
  'A favourite toy',
  'A drink and a snack',
  'Today’s lesson, watched already',
];

const COLUMN_WIDTH = (CONTENT_WIDTH - 24) / 2;
const RIGHT_COLUMN_X = PAGE.margin + COLUMN_WIDTH + 24;

async function addCover(booklet: Booklet): Promise<void> {
  await booklet.addCoverPage(getCoverArtworkPath('pool'), 'Eight beads to earn together, at your own pace');
  BEAD_KEYS.forEach((beadKey, index) => {
    booklet.drawBead(beadKey, PAGE.width / 2 + (index - 3.5) * 56, 644, 22, 'filled');
  });
  booklet.drawField('This book belongs to', 110, 720, PAGE.width - 220);
  booklet.drawField('We started on', 110, 762, PAGE.width - 220);
}

/** The cord runs left to right, then right to left, as it does in the app. */
function addBeadChart(booklet: Booklet): void {
  booklet.addPage('My bead chart', 'Colour in each bead when you earn it, and write the date underneath.');
  booklet.drawField('Name', PAGE.margin, 128, CONTENT_WIDTH);
  const cord = 'M60 225H440a78 78 0 0 1 0 150H155a78 78 0 0 0 0 150H440a78 78 0 0 1 0 150H100';
  booklet.pdf.path(cord).lineWidth(5).lineCap('round').stroke(lightColors.border);

  BEAD_KEYS.forEach((beadKey, index) => {
    const rowIndex = Math.floor(index / 2);
    const isLeft = index % 2 === rowIndex % 2;
    const x = PAGE.width / 2 + (isLeft ? -100 : 100);
    const y = 225 + rowIndex * 150;
    booklet.drawBead(beadKey, x, y, 42, 'outline');
    const label = `${getBeadOrder(beadKey)}. ${beadsTranslations.names[beadKey]}`;
    booklet.drawText(label, { x: x - 90, y: y + 49, width: 180, style: 'label', align: 'center' });
    booklet.drawLine(x - 45, y + 90, 90);
  });
}

async function addMilestonePage(booklet: Booklet, heading: string, beadKeys: BeadKey[]): Promise<void> {
  booklet.addPage(heading, 'Tick what you can do. Some beads take a week, and some take a year.');
  const textX = PAGE.margin + 196;
  const textWidth = CONTENT_WIDTH - 196;
  for (const [index, beadKey] of beadKeys.entries()) {
    const y = 132 + index * 163;
    await booklet.drawImage(getCoverArtworkPath(beadKey), { x: PAGE.margin, y, width: 176, height: 143 });
    booklet.drawBead(beadKey, textX + 15, y + 16, 15, 'filled');
    booklet.drawText(beadsTranslations.names[beadKey], {
      x: textX + 40,
      y: y + 2,
      width: textWidth,
      style: 'heading',
    });
    MILESTONES[beadKey].forEach((milestone, row) => {
      booklet.drawCheckbox(milestone, textX, y + 42 + row * 25, textWidth);
    });
    booklet.drawField('Where it happened', textX, y + 123, textWidth);
  }
}

function drawChecklist(booklet: Booklet, heading: string, labels: string[], x: number): void {
  let y = booklet.drawText(heading, { x, y: 356, width: COLUMN_WIDTH, style: 'heading' });
  for (const label of labels) y = booklet.drawCheckbox(label, x, y + 12, COLUMN_WIDTH);
}

async function addChecklistPage(booklet: Booklet): Promise<void> {
  booklet.addPage('Before we swim', 'Put this page by the door and go through it together.');
  await booklet.drawImage(getCoverArtworkPath('safety'), {
    x: PAGE.margin,
    y: 126,
    width: CONTENT_WIDTH,
    height: 212,
  });
  drawChecklist(booklet, 'Are we ready?', READINESS_CHECKS, PAGE.margin);
  drawChecklist(booklet, 'In the bag', PACKING_LIST, RIGHT_COLUMN_X);
  booklet.drawSafetyNote(
    'Call emergency services',
    'If your child is unresponsive, hard to wake, blue around the lips or struggling to breathe, or keeps ' +
      'coughing or behaves differently after a water incident. If they are not breathing normally, give five ' +
      'rescue breaths, then chest compressions as the call handler directs.',
    640,
    132,
  );
}

function addDiaryPage(booklet: Booklet): void {
  booklet.addPage('Our swim diary', 'Print this page as often as you like.');
  for (let index = 0; index < 4; index += 1) {
    const y = 128 + index * 164;
    booklet.pdf.roundedRect(PAGE.margin, y, CONTENT_WIDTH, 152, 16).lineWidth(1.5).stroke(lightColors.border);
    const x = PAGE.margin + 18;
    booklet.drawField('Date', x, y + 20, 130);
    booklet.drawField('Place', x + 146, y + 20, 184);
    ['We practised', 'The best bit', 'Next time'].forEach((label, row) => {
      booklet.drawField(label, x, y + 52 + row * 32, 330);
    });
    const faceX = PAGE.width - PAGE.margin - 80;
    booklet.pdf
      .circle(faceX, y + 64, 44)
      .lineWidth(2)
      .stroke(lightColors.primary);
    const caption = { x: faceX - 60, y: y + 118, width: 120, style: 'caption', align: 'center' } as const;
    booklet.drawText('Draw how you felt', { ...caption, color: 'textSecondary' });
  }
}

export async function renderWorkbook(): Promise<Buffer> {
  const booklet = new Booklet('Starter workbook');
  await addCover(booklet);
  addBeadChart(booklet);
  await addMilestonePage(booklet, 'My first four beads', BEAD_KEYS.slice(0, 4));
  await addMilestonePage(booklet, 'My next four beads', BEAD_KEYS.slice(4));
  await addChecklistPage(booklet);
  addDiaryPage(booklet);
  return booklet.finish();
}
