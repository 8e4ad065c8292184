import type { Coordinates } from './types';

export interface Town extends Coordinates {
  name: string;
  /** The country, preceded by the state in the United States. */
  region: string;
}

export interface IndexedTown extends Town {
  searchKey: string;
}

/** Letters that Unicode normalisation does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ə: 'a',
  þ: 'th',
};

/** Reduces `text` to lower-case words without accents or punctuation, separated by single spaces. */
export function createSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'`‘’ʻʼ]/g, '')
    .replace(/[ßæœøłđðħıəþ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[\s.,/()_–-]+/g, ' ')
    .trim();
}

export function serializeTowns(towns: Town[]): string {
  return towns.map(({ name, region, lat, lng }) => [name, region, lat, lng].join('\t')).join('\n');
}

export function parseTowns(text: string): IndexedTown[] {
  return text.split('\n').map((line) => {
    const [name = '', region = '', lat, lng] = line.split('\t');
    return { name, region, lat: Number(lat), lng: Number(lng), searchKey: createSearchKey(name) };
  });
}

/**
 * Searches `towns`, which are sorted by descending population, for a word that starts with `query`. Returns the
 * first `limit` matches, and after them any exact match. Text after a comma in `query` narrows the region.
 */
export function searchTowns(towns: IndexedTown[], query: string, limit: number): Town[] {
  const [nameKey = '', regionKey = ''] = query.split(',').map(createSearchKey);
  if (!nameKey) return [];

  return towns
    .filter((town) => hasWordPrefix(town.searchKey, nameKey))
    .filter((town) => !regionKey || hasWordPrefix(createSearchKey(town.region), regionKey))
    .filter((town, index) => index < limit || town.searchKey === nameKey);
}

function hasWordPrefix(searchKey: string, prefix: string): boolean {
  return searchKey.startsWith(prefix) || searchKey.includes(` ${prefix}`);
}
