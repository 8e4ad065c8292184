import { DETERMINERS, stemWord, STOP_WORDS } from './words';

export interface SynonymMatch {
  /** The index term that all members of the synonym group share. */
  term: string;
  stems: string[];
}

export interface AnalyzedText {
  /** Stems of the words that are not stop words, in order. */
  stems: string[];
  synonyms: SynonymMatch[];
  /** Neighbouring stems, which reward a passage that uses the question's own phrase. */
  pairs: string[];
}

export type Analyzer = (words: string[]) => AnalyzedText;

export function listTerms({ stems, synonyms, pairs }: AnalyzedText): string[] {
  return [...stems, ...synonyms.map((synonym) => synonym.term), ...pairs];
}

/** Returns the index after the phrase's last word, or -1. The text may have extra determiners inside it. */
function matchPhrase(phrase: string[], stems: string[], words: string[], startIndex: number): number {
  let index = startIndex;
  for (const phraseStem of phrase) {
    while (stems[index] !== phraseStem && DETERMINERS.has(words[index] ?? '')) index++;
    if (stems[index] !== phraseStem) return -1;
    index++;
  }
  return index;
}

export function createAnalyzer(synonymGroups: string[][][]): Analyzer {
  const synonymsByFirstStem = new Map<string | undefined, SynonymMatch[]>();
  synonymGroups.forEach((group, groupIndex) => {
    for (const stems of group.map((phrase) => phrase.map(stemWord))) {
      const synonyms = [...(synonymsByFirstStem.get(stems[0]) ?? []), { term: `#${groupIndex}`, stems }];
      synonyms.sort((first, second) => second.stems.length - first.stems.length);
      synonymsByFirstStem.set(stems[0], synonyms);
    }
  });

  /** A match inside a longer one is dropped, so that "hot tub" is not also a bath. */
  function findSynonyms(words: string[]): SynonymMatch[] {
    const stems = words.map(stemWord);
    const matches: SynonymMatch[] = [];
    let matchedUntilIndex = 0;
    stems.forEach((stem, index) => {
      for (const synonym of synonymsByFirstStem.get(stem) ?? []) {
        const endIndex = matchPhrase(synonym.stems, stems, words, index);
        if (endIndex <= matchedUntilIndex) continue;
        matches.push(synonym);
        matchedUntilIndex = endIndex;
      }
    });
    return matches;
  }

  return (words) => {
    const stems = words.filter((word) => word.length > 1 && !STOP_WORDS.has(word)).map(stemWord);
    const pairs = stems.slice(1).map((stem, index) => [stems[index], stem].sort().join('+'));
    return { stems, synonyms: findSynonyms(words), pairs };
  };
}
