import { parseLessonBody } from '@domain/lessonBody';
import type { SourceLesson } from '../../scripts/content/types';

const BASE_DURATION_SEC = 150;
const EXTRA_DURATION_SEC_PER_CHARACTER = 0.04;

export interface Slide {
  kind: 'title' | 'step' | 'safety';
  /** Counts from 1; null unless `kind` is `step`. */
  stepNumber: number | null;
  title: string;
  text: string;
  startSec: number;
  durationSec: number;
}

type SlideText = Omit<Slide, 'startSec' | 'durationSec'>;

function splitSentences(text: string): string[] {
  const segments = new Intl.Segmenter('en', { granularity: 'sentence' }).segment(text);
  return Array.from(segments, ({ segment }) => segment.trim());
}

/** Returns one slide per sentence, each shown for a time in proportion to its length. */
export function planSlides(lesson: SourceLesson): Slide[] {
  const { steps, safetyNote } = parseLessonBody(lesson.bodyMarkdown);
  const slideTexts: SlideText[] = [
    { kind: 'title', stepNumber: null, title: lesson.title, text: lesson.aim },
    ...steps.flatMap(({ title, text }, index) =>
      splitSentences(text).map((sentence): SlideText => ({
        kind: 'step',
        stepNumber: index + 1,
        title,
        text: sentence,
      })),
    ),
    ...splitSentences(safetyNote).map((text): SlideText => ({
      kind: 'safety',
      stepNumber: null,
      title: 'Stay safe',
      text,
    })),
  ];

  const characterCount = slideTexts.reduce((total, { text }) => total + text.length, 0);
  const secondsPerCharacter = BASE_DURATION_SEC / characterCount + EXTRA_DURATION_SEC_PER_CHARACTER;
  let endSec = 0;
  return slideTexts.map((slideText) => {
    const startSec = endSec;
    endSec += Math.round(slideText.text.length * secondsPerCharacter);
    return { ...slideText, startSec, durationSec: endSec - startSec };
  });
}
