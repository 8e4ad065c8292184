/** Up to three words of the same clause, none of which negates or contrasts. */
const GAP = '(?: (?!(?:not|no|never|but)\\b)\\w+){0,3} ';

/**
 * Compiles alternatives into one expression that matches whole words of normalized text.
 * In an alternative, ` ~ ` stands for a gap of up to three words and `*` for any word ending.
 */
export function compilePattern(...alternatives: string[]): RegExp {
  const source = alternatives.join('|').replace(/\*/g, '\\w*').replace(/ ~ /g, GAP);
  return new RegExp(`\\b(?:${source})\\b`, 'g');
}

export const NOT = '(not|cannot|wont|never)';
export const BARELY = '(barely|hardly|scarcely)';
export const CHILD =
  '(him|her|them|it|(my |our |the )?(baby|son|daughter|child|toddler|kid|boy|girl|little one|lo))';
export const SUBJECT = '(hes?|shes?|theyre|they|babys?|sons?|daughters?|childs?|toddlers?|kids?|lo|old)';
export const COLOUR = '(blue|grey|purple|purplish|ashen|dusky)';
export const VOMITING =
  '(vomit*|puk*|thr[oe]w* up|(been|being|was|got|is) sick|sick (twice|again|\\w+ times))';
