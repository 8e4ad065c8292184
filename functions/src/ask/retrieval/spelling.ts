import SearchableMap from 'minisearch/SearchableMap';
import type { English } from './english';
import { stemWord } from './words';

const MIN_CORRECTED_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 7;
const MIN_COMPOUND_PART_LENGTH = 3;

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/**
 * Returns a function that maps a misspelt word to the nearest of `knownWords`, which may repeat, or splits
 * it in two of them. A correct English word stays as it is, so that "bread" never becomes "tread".
 */
export function createSpellingCorrector(knownWords: string[], english: English): (word: string) => string[] {
  const wordCounts = new SearchableMap<number>();
  for (const word of knownWords) wordCounts.update(word, (count = 0) => count + 1);
  const knownStems = new Set([...wordCounts.keys()].map(stemWord));

  function findNearestWord(word: string, maxDistance: number): string | undefined {
    const candidates = [...wordCounts.fuzzyGet(word, 2)]
      .map(([candidate, [count, distance]]) => {
        const isTransposition = sortLetters(candidate) === sortLetters(word);
        return { candidate, count, distance: isTransposition ? 1 : distance };
      })
      .filter(({ candidate, distance }) => distance <= maxDistance && candidate[0] === word[0])
      .sort((first, second) => first.distance - second.distance || second.count - first.count);
    return candidates[0]?.candidate;
  }

  function splitCompound(word: string): string[] | undefined {
    for (let index = MIN_COMPOUND_PART_LENGTH; index <= word.length - MIN_COMPOUND_PART_LENGTH; index++) {
      const parts = [word.slice(0, index), word.slice(index)];
      if (parts.every((part) => wordCounts.has(part))) return parts;
    }
    return undefined;
  }

  return (word) => {
    if (word.length < MIN_CORRECTED_LENGTH || english.isWord(word) || knownStems.has(stemWord(word))) {
      return [word];
    }
    const nearestWord = findNearestWord(word, word.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1);
    return nearestWord ? [nearestWord] : (splitCompound(word) ?? [word]);
  };
}
