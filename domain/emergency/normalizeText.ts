/** Words that the signs depend on. A token one edit away from one of them is read as that word. */
const KEYWORDS =
  `breathing breathe breath breaths gasping wheezing struggling choking choked coughing vomiting
  vomited unconscious conscious consciousness unresponsive responding responsive collapsed fainted lifeless
  floppy lethargic drowsy sleepy confused seizure convulsing convulsions twitching drowning drowned swallowed
  inhaled chlorine chemical chemicals bleach battery bleeding swollen swelling allergic ambulance emergency
  hospital purple stopped underwater hypothermia concussion shallow`.split(/\s+/);

/** Correct words that are one edit away from a keyword. */
const KEYWORD_NEIGHBOURS = new Set(
  `breathes breathed breather breadth breach beach bleak wreath death grasping gaping rasping gaming gassing
  cooking cooked poking coking choosing chocked choke chokes choker cooling coaching couching laughing roughing
  painted tainted sloppy flappy poppy loppy sleep sleeps sleety sleeve confuse confuses switching witching
  stitching twitchy frowning frowned crowning crowned browning browned downing downed droning drowns swallows
  wallowed inhale inhales inhaler batter buttery batters pattery breeding blending bleeping spelling smelling
  selling dwelling welling swilling shelling swellings stomped stooped topped shopped stepped slopped swopped
  stopper straggling snuggling strangling collapse collapses purpose swallow shallows shadow`.split(/\s+/),
);

/** Spellings by ear, which are too far from the word for a single edit. */
const PHONETIC_SPELLINGS: [RegExp, string][] = [
  [/\b[ui]n ?con[sct]+h?[ieou]+n?[sc]+e?\b/g, 'unconscious'],
  [/\b(un|non) ?res?pon[sc]\w*/g, 'unresponsive'],
  [/\b[sc][eia]+[zs]+[ieu]+re?s?\b/g, 'seizure'],
  [/\bbr[ei]+a?(th|v)e?(ing?|n|g)\b/g, 'breathing'],
  [/\b(breeth|breth|breave)e?\b/g, 'breathe'],
  [/\b(co(ff?|u?gh?)|caugh)(ing?|n)\b/g, 'coughing'],
  [/\bcho(ck|ak|ke?)(ing?|n)\b/g, 'choking'],
  [/\bdrownd?(ing?|n)\b/g, 'drowning'],
  [/\bwh?e+a?[zs](ing?|y)\b/g, 'wheezing'],
  [/\b(blu|bloo|bleu|bule|blue?ish|bluey)\b/g, 'blue'],
  [/\b(gray|gr[ae]yish)\b/g, 'grey'],
  [/\b(hed|haed)\b/g, 'head'],
  [/\b(waek|wak)\b/g, 'wake'],
];

const CONTRACTIONS: [RegExp, string][] = [
  [/\b(cant|can not|couldnt|could not|unable to|not able to)\b/g, 'cannot'],
  [/\b(will not|wouldnt|would not)\b/g, 'wont'],
  [/\b((is|are|was|were|does|do|did|has|have|had|ai)nt|no longer|nt|nto)\b/g, 'not'],
  [/\bunder (the )?(water|surface)\b/g, 'underwater'],
];

/** True for one insertion, deletion, substitution or transposition of adjacent letters. */
function isOneEditAway(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index++;
  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    first.slice(index + 1) === second.slice(index + 1) ||
    first.slice(index + 1) === second.slice(index) ||
    first.slice(index) === second.slice(index + 1) ||
    (isTransposed && first.slice(index + 2) === second.slice(index + 2))
  );
}

function correctSpelling(word: string): string {
  if (KEYWORDS.includes(word) || KEYWORD_NEIGHBOURS.has(word)) return word;
  return KEYWORDS.find((keyword) => isOneEditAway(word, keyword)) ?? word;
}

function applyReplacements(text: string, replacements: [RegExp, string][]): string {
  return replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

/** Returns lower-case words separated by single spaces, with a `.` token between clauses. */
export function normalizeText(text: string): string {
  const words = text
    .toLowerCase()
    .replace(/['’‘`´]/g, '')
    .replace(/\ba ?(&|and) ?e\b/g, 'hospital')
    .replace(/([a-z])\1{2,}/g, '$1$1')
    .replace(/[.,;:!?\n()]+/g, ' . ')
    .replace(/[^a-z0-9.]+/g, ' ')
    .trim();
  const expanded = applyReplacements(words, [...CONTRACTIONS, ...PHONETIC_SPELLINGS]);
  return expanded.replace(/[a-z]{5,}/g, correctSpelling);
}
