import { MAX_LINKED_LESSON_COUNT, type Answer } from '@domain/ask';
import { composeAnswer, composePreview } from './retrieval/composeAnswer';
import type { CourseIndex } from './retrieval/courseIndex';
import { rankLessons, type RankedLesson } from './retrieval/rankLessons';
import { isRelevant } from './retrieval/relevance';

const MIN_LINKED_SCORE_RATIO = 0.35;
const MIN_FIRST_LESSON_SCORE_RATIO = 0.6;
const BEGINNING_PATTERN = /\b(to|i|we|even) (start|begin|introduce)\b/i;

const NO_MATCH_ANSWER: Answer = {
  kind: 'noMatch',
  answer:
    'We couldn’t find this in the course. Try other words, or ask your coach in Coaching.\n\n' +
    'If your child is unwell after being in the water, call emergency services.',
  lessonIds: [],
  isPreview: false,
};

/** Returns the first lesson of the best lesson's bead, when it matches nearly as well. */
function findFirstOfBead(
  index: CourseIndex,
  rankings: RankedLesson[],
  best: RankedLesson,
): RankedLesson | undefined {
  const { beadKey } = best.lesson;
  const firstLesson = beadKey && index.lessons.find((lesson) => lesson.beadKey === beadKey);
  return rankings.find(
    ({ lesson, score }) => lesson === firstLesson && score >= best.score * MIN_FIRST_LESSON_SCORE_RATIO,
  );
}

export function answerFromCourse(
  index: CourseIndex,
  text: string,
  hasAccess: (courseId: string) => boolean,
): Answer {
  const question = index.analyzeQuestion(text);
  const rankings = rankLessons(index, question).slice(0, MAX_LINKED_LESSON_COUNT);
  const [best] = rankings;
  if (!best || !isRelevant(index, question, best)) return NO_MATCH_ANSWER;

  // "How do I start…" is answered from where the skill begins, not from the lesson that names it most.
  const source = BEGINNING_PATTERN.test(text) ? (findFirstOfBead(index, rankings, best) ?? best) : best;
  const others = rankings.filter(
    (ranking) => ranking !== source && ranking.score >= best.score * MIN_LINKED_SCORE_RATIO,
  );
  const isPreview = !hasAccess(source.lesson.courseId);
  return {
    kind: 'lesson',
    answer: isPreview ? composePreview(source.lesson) : composeAnswer(source),
    lessonIds: [source, ...others].map(({ lesson }) => lesson.id),
    isPreview,
  };
}
