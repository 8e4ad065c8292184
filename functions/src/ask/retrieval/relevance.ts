import type { AnalyzedQuestion, CourseIndex } from './courseIndex';
import { countOtherSubjects } from './otherSubjects';
import type { RankedLesson } from './rankLessons';
import { parseWordList, stemWord } from './words';

function parseStems(list: string): Set<string> {
  return new Set(parseWordList(list).map(stemWord));
}

const PRONOUN_STEMS = parseStems('he hes him his she shes her himself herself');
const CHILD_STEMS =
  parseStems(`baby infant newborn toddler child children kid son daughter boy girl lo dd ds old yo
  mo twins we`);
const TEACHING_STEMS = parseStems('teach learn practise practice lesson session tips games');
const WATER_STEMS =
  parseStems(`swim swimmer water underwater pool bath bathtime bathwater bathtub tub sea ocean
  beach wave lake splash float dunk submerge submersion drown goggles armband floatie woggle kickboard backstroke
  breaststroke freestyle`);

/** The coefficients of a logistic regression, fitted to the tuning questions and rounded. */
const EVIDENCE_WEIGHTS = {
  matchStrength: 2,
  coveredWordShare: 1.25,
  unknownWordShare: -2.75,
  hasSynonymPhrase: 1.75,
  hasMatchingPair: 0.5,
  mentionsWater: 0.5,
  usesPronoun: 2,
  mentionsTeaching: 2,
  mentionsChildAndWater: 5,
  otherSubjectCount: -3.25,
  otherSubjectShare: -4.25,
};
const MIN_RELEVANCE = 5;

type Evidence = Record<keyof typeof EVIDENCE_WEIGHTS, number | boolean>;

function gatherEvidence(index: CourseIndex, question: AnalyzedQuestion, best: RankedLesson): Evidence {
  const mentions = (vocabulary: Set<string>): boolean =>
    question.words.some((word) => vocabulary.has(stemWord(word)));
  const isInLesson = (term: string): boolean =>
    best.lesson.passages.some((passage) => passage.terms.has(term));

  const stems = [...new Set(question.stems)];
  const stemCount = Math.max(1, stems.length);
  const synonymStems = new Set(question.synonyms.flatMap((synonym) => synonym.stems));
  const unknownStems = stems.filter((stem) => index.getStemFrequency(stem) === 0 && !synonymStems.has(stem));
  const otherSubjectCount = countOtherSubjects(question.words, unknownStems);
  const mentionsChild = mentions(PRONOUN_STEMS) || mentions(CHILD_STEMS);

  return {
    matchStrength: Math.log(1 + best.score),
    coveredWordShare: stems.filter(isInLesson).length / stemCount,
    unknownWordShare: unknownStems.length / stemCount,
    hasSynonymPhrase: question.synonyms.some((synonym) => synonym.stems.length > 1),
    hasMatchingPair: question.pairs.some(isInLesson),
    mentionsWater: mentions(WATER_STEMS),
    usesPronoun: mentions(PRONOUN_STEMS),
    mentionsTeaching: mentions(TEACHING_STEMS),
    mentionsChildAndWater: mentionsChild && mentions(WATER_STEMS),
    otherSubjectCount: Math.min(2, otherSubjectCount),
    otherSubjectShare: otherSubjectCount / stemCount,
  };
}

/** Tells a question that the best lesson answers from one that only shares words with it. */
export function isRelevant(index: CourseIndex, question: AnalyzedQuestion, best: RankedLesson): boolean {
  const evidence = gatherEvidence(index, question, best);
  const names = Object.keys(EVIDENCE_WEIGHTS) as (keyof Evidence)[];
  return (
    names.reduce((sum, name) => sum + EVIDENCE_WEIGHTS[name] * Number(evidence[name]), 0) >= MIN_RELEVANCE
  );
}
