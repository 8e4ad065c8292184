import type { Lesson } from '@domain/catalog';
import { parseLessonBody, type LessonSection } from '@domain/lessonBody';

export type LessonText = Pick<Lesson, 'id' | 'courseId' | 'title' | 'aim' | 'beadKey'> & {
  bodyMarkdown: string;
};

export interface Passage {
  kind: 'introduction' | 'step' | 'troubleshooting' | 'safetyNote' | 'extra';
  text: string;
}

function splitParagraphs(kind: Passage['kind'], text: string): Passage[] {
  return text
    .split('\n\n')
    .filter((paragraph) => paragraph !== '')
    .map((paragraph) => ({ kind, text: paragraph }));
}

function formatStep({ title, text }: LessonSection): string {
  if (title === '') return text;
  return `${/[!?…]$/.test(title) ? title : `${title}.`} ${text}`.trim();
}

/** Splits a lesson into its paragraphs and steps, in reading order. */
export function splitPassages(lesson: LessonText): Passage[] {
  const body = parseLessonBody(lesson.bodyMarkdown);
  return [
    ...splitParagraphs('introduction', body.introduction),
    ...body.steps.map((step): Passage => ({ kind: 'step', text: formatStep(step) })),
    ...splitParagraphs('troubleshooting', body.troubleshooting),
    ...body.extraSections.flatMap((section) => splitParagraphs('extra', section.text)),
    ...splitParagraphs('safetyNote', body.safetyNote),
  ];
}
