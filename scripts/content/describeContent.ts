import { BEAD_KEYS } from '@domain/beads';
import type { Price } from '@domain/catalog';
import { formatDuration } from '@domain/duration';
import { parseLessonBody } from '@domain/lessonBody';
import type { Content, SourceLesson } from './types';

function describePrice(price: Price | null): string {
  return price ? `${price.amount.toFixed(2)} ${price.currency}` : 'subscription only';
}

function describeLesson(lesson: SourceLesson): string {
  const details = [
    `steps: ${parseLessonBody(lesson.bodyMarkdown).steps.length}`,
    `from ${lesson.minimumAgeMonths} months`,
    lesson.beadKey ? `bead ${lesson.beadKey}` : 'no bead',
    lesson.video ? `video ${formatDuration(lesson.video.durationSec)}` : 'keeps its published video',
  ];
  return `    ${lesson.order}. ${lesson.title} [${lesson.id}]: ${details.join(', ')}`;
}

/** Returns the route as it was understood, for the author to check before publishing. */
export function describeContent({ manifest, lessons }: Content): string {
  const routeLines = manifest.stages.flatMap((stage) => [
    `Stage ${stage.order}: ${stage.title}`,
    ...manifest.courses
      .filter((course) => course.stageId === stage.id)
      .flatMap((course) => [
        `  ${course.title} (${describePrice(course.price)})`,
        ...lessons.filter((lesson) => lesson.courseId === course.id).map(describeLesson),
      ]),
  ]);
  const listTitles = (entries: { title: string }[]): string =>
    entries.map((entry) => entry.title).join('; ') || 'none';

  return [
    ...routeLines,
    `Stamps: ${listTitles(manifest.stamps)}`,
    `Exercises: ${listTitles(manifest.exercises)}`,
    `Files: ${listTitles(manifest.files)}`,
    `Tiers: ${manifest.tiers.map((tier) => `${tier.id} ${describePrice(tier.price)}`).join('; ')}`,
  ].join('\n');
}

export function findWarnings({ lessons }: Content): string[] {
  return BEAD_KEYS.filter((beadKey) => !lessons.some((lesson) => lesson.beadKey === beadKey)).map(
    (beadKey) => `No lesson has the bead "${beadKey}", so no child can earn it.`,
  );
}
