import { MAX_ANSWER_LENGTH } from '@domain/ask';
import type { IndexedLesson } from './courseIndex';
import type { Passage } from './passages';
import type { RankedLesson } from './rankLessons';

const PARAGRAPH_SEPARATOR = '\n\n';
/** A passage that scores less has matched little more than the lesson's subject. */
const MIN_SPECIFIC_PASSAGE_SCORE = 2;
const MIN_SECOND_PASSAGE_SCORE_RATIO = 0.6;
/** Most questions describe a problem, and an introduction mentions everything in passing. */
const PASSAGE_BOOSTS: Record<Passage['kind'], number> = {
  introduction: 0.7,
  step: 1,
  troubleshooting: 1.3,
  safetyNote: 1,
  extra: 1,
};

/** Cuts at the last sentence that fits, or else at the last word. */
function truncateText(text: string): string {
  if (text.length <= MAX_ANSWER_LENGTH) return text;
  const head = text.slice(0, MAX_ANSWER_LENGTH);
  return /^[^]+[.!?](?=\s)/.exec(head)?.[0] ?? `${head.slice(0, -1).replace(/\s+\S*$/, '')}…`;
}

/** Joins the leading paragraphs that fit in an answer. */
function joinParagraphs([first = '', ...others]: string[]): string {
  let text = truncateText(first);
  for (const paragraph of others) {
    if (text.length + PARAGRAPH_SEPARATOR.length + paragraph.length > MAX_ANSWER_LENGTH) break;
    text += PARAGRAPH_SEPARATOR + paragraph;
  }
  return text;
}

function listTexts(lesson: IndexedLesson, kind: Passage['kind']): string[] {
  return lesson.passages.filter((passage) => passage.kind === kind).map((passage) => passage.text);
}

/** Answers a general question with the introduction and as many steps as fit. */
function composeOverview(lesson: IndexedLesson): string {
  const [introduction = lesson.aim] = listTexts(lesson, 'introduction');
  const steps = listTexts(lesson, 'step').map((step, index) => `${index + 1}. ${step}`);
  return joinParagraphs([introduction, ...steps]);
}

/** Returns the lesson's best passage, followed by the next best when that matches nearly as well. */
export function composeAnswer({ lesson, passageScores }: RankedLesson): string {
  const [best, second] = lesson.passages
    .map((passage, index) => ({
      ...passage,
      score: (passageScores[index] ?? 0) * PASSAGE_BOOSTS[passage.kind],
    }))
    .sort((first, other) => other.score - first.score);
  if (!best || best.score < MIN_SPECIFIC_PASSAGE_SCORE || best.kind === 'introduction') {
    return composeOverview(lesson);
  }
  const isSecondClose = second && second.score >= best.score * MIN_SECOND_PASSAGE_SCORE_RATIO;
  return joinParagraphs(isSecondClose ? [best.text, second.text] : [best.text]);
}

/** All that a member without access learns of a lesson. */
export function composePreview(lesson: IndexedLesson): string {
  return truncateText([lesson.aim, ...listTexts(lesson, 'safetyNote')].join(PARAGRAPH_SEPARATOR));
}
