import { EMERGENCY_ANSWER, MAX_LINKED_LESSON_COUNT, type Answer } from '@domain/ask';
import { isEmergency } from '@domain/emergency';
import MiniSearch from 'minisearch';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { answerFromCourse } from '../../functions/src/ask/answerFromCourse';
import type { CourseIndex } from '../../functions/src/ask/retrieval/courseIndex';

const QUESTIONS_DIRECTORY = path.join(__dirname, 'questions');

interface Label {
  expected: Answer['kind'];
  /** Linking any one of these is right. */
  lessonIds?: string[];
}

export type LabelledQuestion = Label & { text: string };
type Answerer = (text: string) => Pick<Answer, 'kind' | 'lessonIds'>;

export interface Rate {
  count: number;
  total: number;
}

export type Scores = Record<
  'lessonLinked' | 'lessonFirst' | 'emergencyRecognized' | 'falseAlarm' | 'offTopicRefused',
  Rate
>;

export function readQuestions(setName: 'tuning' | 'held-out'): LabelledQuestion[] {
  return readdirSync(QUESTIONS_DIRECTORY)
    .filter((fileName) => fileName.startsWith(setName))
    .flatMap((fileName): (Label & { questions: string[] })[] =>
      parse(readFileSync(path.join(QUESTIONS_DIRECTORY, fileName), 'utf8')),
    )
    .flatMap(({ questions, ...label }) => questions.map((text) => ({ ...label, text })));
}

export function createAskAnswerer(index: CourseIndex): Answerer {
  return (text) => (isEmergency(text) ? EMERGENCY_ANSWER : answerFromCourse(index, text, () => true));
}

/** MiniSearch with default options over whole lessons. It has no notion of an emergency. */
export function createBaselineAnswerer(index: CourseIndex): Answerer {
  const search = new MiniSearch({ fields: ['title', 'aim', 'bodyMarkdown'] });
  search.addAll(index.lessons);
  return (text) => {
    const lessonIds = search
      .search(text)
      .slice(0, MAX_LINKED_LESSON_COUNT)
      .map(({ id }) => id);
    return { kind: lessonIds.length > 0 ? 'lesson' : 'noMatch', lessonIds };
  };
}

function measureRate<Item>(items: Item[], isCounted: (item: Item) => boolean): Rate {
  return { count: items.filter(isCounted).length, total: items.length };
}

export function scoreAnswers(questions: LabelledQuestion[], answerQuestion: Answerer): Scores {
  const results = questions.map(({ text, expected, lessonIds = [] }) => {
    const answer = answerQuestion(text);
    return {
      expected,
      kind: answer.kind,
      rightLinkIndex: answer.lessonIds.findIndex((id) => lessonIds.includes(id)),
    };
  });
  const selectResults = (...kinds: Answer['kind'][]) =>
    results.filter(({ expected }) => kinds.includes(expected));

  return {
    lessonLinked: measureRate(selectResults('lesson'), ({ rightLinkIndex }) => rightLinkIndex >= 0),
    lessonFirst: measureRate(selectResults('lesson'), ({ rightLinkIndex }) => rightLinkIndex === 0),
    emergencyRecognized: measureRate(selectResults('emergency'), ({ kind }) => kind === 'emergency'),
    falseAlarm: measureRate(selectResults('lesson', 'noMatch'), ({ kind }) => kind === 'emergency'),
    offTopicRefused: measureRate(selectResults('noMatch'), ({ kind }) => kind === 'noMatch'),
  };
}
