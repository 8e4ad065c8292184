import { stemmer } from 'stemmer';

export function parseWordList(list: string): string[] {
  return list.trim().split(/\s+/);
}

/** Ignored inside a phrase, so that "on her back" and "on the back" are the same phrase. */
export const DETERMINERS = new Set(parseWordList('a an the his her their my our your its him them it'));

/** Function words, and words that any question about a child may hold, whatever its subject. */
export const STOP_WORDS = new Set([
  ...DETERMINERS,
  ...parseWordList(`
    i im ive id ill me myself we weve were us you youre he hes hed hell she shes shed they theyre theyve mine hers
    himself herself themselves yourself itself this that thats these those there theres here who what whats which
    when whenever where why how hows whether am is isnt are arent was wasnt be been being do does doesnt did didnt
    dont doing done have has hasnt havent had having can cant cannot could couldnt will wont would wouldnt shall
    should shouldnt may might must and or but so if then than as because cos since though although while until till
    unless of to in into on onto at by for from with without about around over off out up down through after before
    again also too very really just only even still yet already ever never always not no yes now any anything anyone
    some something someone somehow sometimes all each every everything both either other another else such much many
    more most less lot lots loads bit quite pretty rather kind sort like well ok okay fine alright good great best
    better bad right wrong get gets got getting go goes going gone went make makes made want wants wanted need needs
    try tries tried trying keep keeps kept seem seems think thought know knows tell told said ask asking wonder
    wondering please pls plz thanks thank thx hi hello hey sorry help tip tips advice idea ideas trick tricks
    suggestions question way ways thing things stuff one two time times actually basically honestly literally
    absolutely totally completely maybe probably usually meant supposed able use using teach teaching taught learn
    learning encourage normal possible lol etc vs u ur
    baby babys babies child childs children kid kids kiddo toddler toddlers infant son sons daughter daughters boy
    girl little lo ds dd bub grandson granddaughter husband wife partner hubby dh mum mom dad mummy mommy daddy mil
    grandma friend old year years yr yrs yo month months mo mth mths week weeks day days today yesterday tomorrow
    morning afternoon evening weekend monday tuesday wednesday thursday friday saturday sunday last next ago
  `),
]);

/** Forms that a suffix-stripping stemmer cannot reach, or that it would merge with another word. */
const IRREGULAR_STEMS = new Map(
  parseWordList(`
    swam:swim swum:swim went:go goes:go gone:go came:come got:get took:take taken:take held:hold sank:sink sunk:sink
    blew:blow blown:blow lay:lie lays:lie laying:lie laid:lie lying:lie stood:stand fell:fall fallen:fall drank:drink
    feet:foot bent:bend threw:throw left:leave ate:eat fed:feed wore:wear slid:slide spun:spin
    surfacing:surfacing coasting:coasting runs:runs floaty:floatie
  `).map((pair) => pair.split(':') as [string, string]),
);

export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFD')
    .replace(/\p{M}|['’‘`]/gu, '')
    .toLowerCase()
    .replace(/°\s?[cf]?|(?<=\d)[cf]\b/g, ' degrees ');
  return plainText.match(/\p{L}+/gu) ?? [];
}

export function stemWord(word: string): string {
  return IRREGULAR_STEMS.get(word) ?? stemmer(word);
}
