import { MAX_LINKED_LESSON_COUNT, type Answer } from '@domain/ask';
import { composeAnswer, composePreview } from './retrieval/composeAnswer';
import type { CourseIndex } from './retrieval/courseIndex';
import { rankLessons } from './retrieval/rankLessons';
import { isRelevant } from './retrieval/relevance';

const MIN_LINKED_SCORE_RATIO = 0.35;

const NO_MATCH_ANSWER: Answer = {
  kind: 'noMatch',
  answer:
    "We couldn't find this in the course. Try other words, or ask your coach in Coaching.\n\n" +
    'If your child is unwell after being in the water, call emergency services.',
  lessonIds: [],
  isPreview: false,
};

export function answerFromCourse(
  index: CourseIndex,
  text: string,
  hasAccess: (courseId: string) => boolean,
): Answer {
  const question = index.analyzeQuestion(text);
  const rankings = rankLessons(index, question).slice(0, MAX_LINKED_LESSON_COUNT);
  const [best] = rankings;
  if (!best || !isRelevant(index, question, best)) return NO_MATCH_ANSWER;

  const isPreview = !hasAccess(best.lesson.courseId);
  return {
    kind: 'lesson',
    answer: isPreview ? composePreview(best.lesson) : composeAnswer(best),
    lessonIds: rankings
      .filter(({ score }) => score >= best.score * MIN_LINKED_SCORE_RATIO)
      .map(({ lesson }) => lesson.id),
    isPreview,
  };
}
