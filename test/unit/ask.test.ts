import {
  countQuestion,
  countRemainingQuestions,
  DAILY_QUESTION_LIMIT,
  getQuotaResetTime,
  MAX_ANSWER_LENGTH,
  MAX_LINKED_LESSON_COUNT,
  type QuestionQuota,
} from '@domain/ask';
import { parseLessonBody } from '@domain/lessonBody';
import fc from 'fast-check';
import { answerFromCourse } from '../../functions/src/ask/answerFromCourse';
import { buildCourseIndex, type CourseIndex } from '../../functions/src/ask/retrieval/courseIndex';
import { askTranslations } from '../../src/features/ask/translations';
import { createAskAnswerer, readQuestions, scoreAnswers, type Rate } from '../ask-quality/evaluate';
import { indexStarterCourse } from '../ask-quality/starterCourse';
import { buildQuota } from '../support/askBuilders';

const MIDNIGHT = Date.parse('2027-03-02T00:00Z');

let index: CourseIndex;

beforeAll(async () => {
  index = await indexStarterCourse();
});

function getAnswer(text: string, courseIndex = index) {
  return answerFromCourse(courseIndex, text, () => true);
}

function getRatio({ count, total }: Rate): number {
  return count / total;
}

describe('the quota', () => {
  test('counts at most 30 distinct ids in any sequence', () => {
    const questionIds = fc.array(fc.integer({ min: 0, max: 60 }).map(String), {
      minLength: 20,
      maxLength: 90,
    });

    fc.assert(
      fc.property(questionIds, (ids) => {
        const quota = ids.reduce<QuestionQuota | undefined>(
          (current, id) => countQuestion(current, id, MIDNIGHT) ?? current,
          undefined,
        );
        expect(quota?.questionIds).toEqual([...new Set(ids)].slice(0, DAILY_QUESTION_LIMIT));
      }),
    );
  });

  test('resets at midnight UTC', () => {
    const quota = buildQuota(DAILY_QUESTION_LIMIT, MIDNIGHT - 1);

    expect(getQuotaResetTime(MIDNIGHT - 1)).toBe(MIDNIGHT);
    expect(countRemainingQuestions(quota, MIDNIGHT - 1)).toBe(0);
    expect(countRemainingQuestions(quota, MIDNIGHT)).toBe(DAILY_QUESTION_LIMIT);
  });

  test('is not reset by a clock that is behind', () => {
    expect(countQuestion(buildQuota(DAILY_QUESTION_LIMIT, MIDNIGHT), 'late', MIDNIGHT - 1)).toBeNull();
  });
});

describe('retrieval', () => {
  test.each([
    ['a typo', 'how to teach blowing bubbels', 'blowing-bubbles'],
    ['a synonym', 'how do we use a woggle', 'noodle-journeys'],
    ['a phrase with a determiner inside', 'how does he wash his hair without tears', 'trickles-and-cues'],
    ['where a skill begins', 'how do I start floating on the back?', 'head-on-your-shoulder'],
  ])('finds the lesson for %s', (_kind, text, lessonId) => {
    expect(getAnswer(text).lessonIds[0]).toBe(lessonId);
  });

  test('answers with the passage that matches', () => {
    expect(getAnswer('How warm should the pool be?').answer).toContain('32°C');
  });

  test.each(Object.values(askTranslations.suggestions))('answers the suggestion "%s"', (text) => {
    expect(createAskAnswerer(index)(text).kind).toBe('lesson');
  });

  test('an off-topic question gets Coaching and the emergency reminder', () => {
    expect(getAnswer('what size pool table fits in a garage')).toMatchObject({
      kind: 'noMatch',
      lessonIds: [],
      answer: expect.stringMatching(/Coaching.*emergency services/s),
    });
  });

  test('a locked lesson gives exactly its aim and safety note', () => {
    const lesson = index.lessons.find(({ id }) => id === 'blowing-bubbles')!;

    const { answer } = answerFromCourse(index, 'how do I teach blowing bubbles', () => false);

    expect(answer).toBe(`${lesson.aim}\n\n${parseLessonBody(lesson.bodyMarkdown).safetyNote}`);
  });

  test('a passage longer than the limit ends at a sentence', () => {
    const bodyMarkdown = 'Let your baby hold the snorkel in the pool. '.repeat(30);
    const lesson = {
      id: 'snorkel',
      courseId: 'sea',
      title: 'Snorkel',
      aim: 'Use a snorkel.',
      beadKey: null,
      bodyMarkdown,
    };

    const { answer } = getAnswer(
      'can my baby use a snorkel in the pool',
      buildCourseIndex([lesson], [], index.english),
    );

    expect(answer).toMatch(/pool\.$/);
    expect(answer.length).toBeLessThanOrEqual(MAX_ANSWER_LENGTH);
  });

  test('any text gets an answer within the limits', () => {
    const question = fc.constantFrom(...readQuestions('tuning').map(({ text }) => text));

    fc.assert(
      fc.property(
        fc.oneof(question, fc.string({ unit: 'grapheme' }), fc.constant('constructor __proto__')),
        (text) => {
          const { kind, answer, lessonIds } = getAnswer(text);
          expect(answer.length).toBeLessThanOrEqual(MAX_ANSWER_LENGTH);
          expect(lessonIds.length).toBeLessThanOrEqual(MAX_LINKED_LESSON_COUNT);
          expect(lessonIds.length > 0).toBe(kind === 'lesson');
        },
      ),
    );
  });
});

// The held-out questions stay out of the tests, since fixing a failure would tune on them.
test('meets the quality targets on the tuning questions', () => {
  const scores = scoreAnswers(readQuestions('tuning'), createAskAnswerer(index));

  expect(getRatio(scores.lessonLinked)).toBeGreaterThanOrEqual(0.9);
  expect(getRatio(scores.emergencyRecognized)).toBeGreaterThanOrEqual(0.98);
  expect(getRatio(scores.falseAlarm)).toBeLessThanOrEqual(0.05);
  expect(getRatio(scores.offTopicRefused)).toBeGreaterThanOrEqual(0.85);
});
