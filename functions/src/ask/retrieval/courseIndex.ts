import type { CatalogManifest } from '@domain/catalog';
import MiniSearch from 'minisearch';
import { createAnalyzer, listTerms, type AnalyzedText } from './analyzer';
import type { English } from './english';
import { splitPassages, type LessonText, type Passage } from './passages';
import { createSpellingCorrector } from './spelling';
import { splitWords, stemWord, STOP_WORDS } from './words';

export interface IndexedLesson extends LessonText {
  /** Terms of the title and aim. */
  headingTerms: Set<string>;
  passages: (Passage & { terms: Set<string> })[];
}

export interface AnalyzedQuestion extends AnalyzedText {
  /** With spelling corrected. */
  words: string[];
}

export interface CourseIndex {
  /** A lesson's id in `search` is its index here. */
  lessons: IndexedLesson[];
  search: MiniSearch;
  english: English;
  analyzeQuestion: (text: string) => AnalyzedQuestion;
  /** The share of the course's running words that have this stem; zero when the course never uses it. */
  getStemFrequency: (stem: string) => number;
}

function measureStemFrequencies(words: string[]): Map<string, number> {
  const frequencies = new Map<string, number>();
  for (const stem of words.map(stemWord))
    frequencies.set(stem, (frequencies.get(stem) ?? 0) + 1 / words.length);
  return frequencies;
}

export function buildCourseIndex(
  lessonTexts: LessonText[],
  synonyms: CatalogManifest['synonyms'],
  english: English,
): CourseIndex {
  const synonymGroups = synonyms.map((group) => group.words.map(splitWords));
  const analyze = createAnalyzer(synonymGroups);
  const extractTerms = (text: string): string[] =>
    text.split(/[.!?:;\n]/).flatMap((sentence) => listTerms(analyze(splitWords(sentence))));

  const search = new MiniSearch({
    fields: ['heading', 'introduction', 'body'],
    tokenize: extractTerms,
    processTerm: (term) => term,
    // A question is analyzed before it is searched, one term at a time.
    searchOptions: {
      tokenize: (term) => [term],
      boost: { introduction: 0.25 },
      bm25: { k: 1.2, b: 0.7, d: 0.1 },
    },
  });
  const lessons = lessonTexts.map((lesson, id): IndexedLesson => {
    const heading = `${lesson.title}. ${lesson.aim}`;
    const passages = splitPassages(lesson);
    const body = passages.map((passage) => passage.text).join('\n');
    const introduction = passages.find((passage) => passage.kind === 'introduction')?.text ?? '';
    search.add({ id, heading, introduction, body });
    return {
      ...lesson,
      headingTerms: new Set(extractTerms(heading)),
      passages: passages.map((passage) => ({ ...passage, terms: new Set(extractTerms(passage.text)) })),
    };
  });

  const courseWords = lessonTexts.flatMap(({ title, aim, bodyMarkdown }) =>
    splitWords(`${title} ${aim} ${bodyMarkdown}`),
  );
  const stemFrequencies = measureStemFrequencies(courseWords);
  const correctSpelling = createSpellingCorrector(
    [...courseWords, ...synonymGroups.flat(2), ...STOP_WORDS],
    english,
  );

  return {
    lessons,
    search,
    english,
    analyzeQuestion: (text) => {
      const words = splitWords(text).flatMap(correctSpelling);
      return { words, ...analyze(words) };
    },
    getStemFrequency: (stem) => stemFrequencies.get(stem) ?? 0,
  };
}
