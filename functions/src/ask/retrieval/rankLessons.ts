import type { AnalyzedQuestion, CourseIndex, IndexedLesson } from './courseIndex';

const WORD_SYNONYM_WEIGHT = 1;
const PHRASE_SYNONYM_WEIGHT = 1.3;
const PAIR_WEIGHT = 0.5;
const MIN_STEM_WEIGHT = 0.3;
/** The specificity at which a stem has its full weight of 1. */
const FULL_WEIGHT_SPECIFICITY = 5.5;
const BEST_PASSAGE_WEIGHT = 1.2;
/** The lesson's own subject occurs in most of its passages, so it says little about which one answers. */
const HEADING_TERM_FACTOR = 0.4;

export interface RankedLesson {
  lesson: IndexedLesson;
  score: number;
  /** In the order of `lesson.passages`. */
  passageScores: number[];
}

/** The natural logarithm of how much more often the course uses `stem` than everyday English does. */
function getSpecificity(index: CourseIndex, stem: string): number {
  return Math.max(0, Math.log(index.getStemFrequency(stem) / index.english.getStemFrequency(stem)));
}

/** Thirty lessons are too few for their own statistics to tell "noodle" from "week", so English decides. */
function weighTerms(index: CourseIndex, question: AnalyzedQuestion): Map<string, number> {
  const weights = new Map(question.pairs.map((pair) => [pair, PAIR_WEIGHT]));
  for (const stem of question.stems) {
    const weight = getSpecificity(index, stem) / FULL_WEIGHT_SPECIFICITY;
    weights.set(stem, Math.min(1, Math.max(MIN_STEM_WEIGHT, weight)));
  }
  for (const { term, stems } of question.synonyms) {
    weights.set(term, stems.length > 1 ? PHRASE_SYNONYM_WEIGHT : WORD_SYNONYM_WEIGHT);
  }
  return weights;
}

/** Returns the lessons that share a term with the question, best first, by BM25 plus their best passage. */
export function rankLessons(index: CourseIndex, question: AnalyzedQuestion): RankedLesson[] {
  const rankings = index.lessons.map((lesson) => ({
    lesson,
    score: 0,
    passageScores: lesson.passages.map(() => 0),
  }));

  for (const [term, weight] of weighTerms(index, question)) {
    const results = index.search.search(term);
    const inverseFrequency = Math.log(1 + index.lessons.length / results.length);
    for (const result of results) {
      const ranking = rankings[result.id as number];
      if (!ranking) continue;
      const { headingTerms, passages } = ranking.lesson;
      const passageScore = weight * inverseFrequency * (headingTerms.has(term) ? HEADING_TERM_FACTOR : 1);
      ranking.score += weight * result.score;
      ranking.passageScores = ranking.passageScores.map((score, passageIndex) =>
        passages[passageIndex]?.terms.has(term) ? score + passageScore : score,
      );
    }
  }

  return rankings
    .filter((ranking) => ranking.score > 0)
    .map((ranking) => ({
      ...ranking,
      score: ranking.score + BEST_PASSAGE_WEIGHT * Math.max(0, ...ranking.passageScores),
    }))
    .sort((first, second) => second.score - first.score);
}
