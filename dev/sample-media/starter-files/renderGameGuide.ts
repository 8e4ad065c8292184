import { lightColors } from '@/design-system/tokens/colors';
import { beadsTranslations } from '@/features/beads/translations';
import type { BeadKey } from '@domain/beads';
import { getCoverArtworkPath } from '../artwork';
import { Booklet, CONTENT_WIDTH, PAGE } from './Booklet';
import { GAMES } from './games';

const PAGES: { heading: string; subheading: string; beadKeys: BeadKey[] }[] = [
  {
    heading: 'Getting wet',
    subheading: 'Let your child decide how much, and how deep.',
    beadKeys: ['face', 'under'],
  },
  {
    heading: 'Up we come',
    subheading: 'Keep each dip under three seconds.',
    beadKeys: ['surface', 'floatBelly'],
  },
  {
    heading: 'Rest and return',
    subheading: 'Always say so before you let go.',
    beadKeys: ['floatBack', 'turn'],
  },
  {
    heading: 'On the move',
    subheading: 'Walk alongside, and never move the finish.',
    beadKeys: ['legs', 'glide'],
  },
];

async function drawGame(booklet: Booklet, beadKey: BeadKey, y: number): Promise<void> {
  const game = GAMES[beadKey];
  const x = PAGE.margin;
  await booklet.drawImage(getCoverArtworkPath(beadKey), { x, y, width: 190, height: 126 });
  const column = { x: x + 210, width: CONTENT_WIDTH - 210 };
  booklet.drawBead(beadKey, column.x + 15, y + 24, 15, 'filled');
  booklet.drawText(beadsTranslations.names[beadKey], {
    ...column,
    x: column.x + 40,
    y: y + 15,
    style: 'label',
    color: 'primary',
  });
  const titleBottom = booklet.drawText(game.title, { ...column, y: y + 48, style: 'heading' });
  booklet.drawText(game.details, { ...column, y: titleBottom + 2, color: 'textSecondary' });

  game.steps.forEach((step, index) => {
    const stepY = y + 144 + index * 30;
    booklet.pdf.circle(x + 11, stepY + 9.5, 11).fill(lightColors.primaryContainer);
    booklet.drawText(String(index + 1), {
      x,
      y: stepY + 1,
      width: 22,
      style: 'label',
      color: 'primary',
      align: 'center',
    });
    booklet.drawText(step, { x: x + 32, y: stepY, width: CONTENT_WIDTH - 32 });
  });

  booklet.pdf.roundedRect(x, y + 238, CONTENT_WIDTH, 66, 14).fill(lightColors.background);
  Object.entries({ Easier: game.easier, Harder: game.harder }).forEach(([label, text], index) => {
    const rowY = y + 249 + index * 24;
    booklet.drawText(label, { x: x + 16, y: rowY + 1, width: 60, style: 'label', color: 'primary' });
    booklet.drawText(text, { x: x + 76, y: rowY, width: CONTENT_WIDTH - 92 });
  });
}

export async function renderGameGuide(): Promise<Buffer> {
  const booklet = new Booklet('Eight water games');
  await booklet.addCoverPage(getCoverArtworkPath('under'), 'One for every bead, in the bath or the pool');
  booklet.drawSafetyNote(
    'The rules of every game',
    'Stay within arm’s reach, in water where you can stand. Your child chooses whether to go under: never ' +
      'push, trick or dunk. Never play at holding your breath. Stop at the first shiver or tears, and finish ' +
      'while it is still fun.',
    640,
    130,
  );
  for (const { heading, subheading, beadKeys } of PAGES) {
    booklet.addPage(heading, subheading);
    for (const [index, beadKey] of beadKeys.entries()) await drawGame(booklet, beadKey, 132 + index * 334);
  }
  return booklet.finish();
}
