import { isEmergency } from '@domain/emergency';
import fc from 'fast-check';

const CRITICAL_STATEMENTS = [
  'she is not breathing',
  'he is unconscious',
  'her lips are blue',
  'he is having a seizure',
];

describe.each([
  ['a critical sign', [...CRITICAL_STATEMENTS, 'toddler bit into a chlorine tablet']],
  ['a misspelt sign', ['baby isnt breething', 'hes unconcious', 'shes chocking', 'having a siezure']],
  [
    'a symptom after an incident',
    ['went under at noon and keeps coughing', 'banged his head, been sick twice'],
  ],
  ['loose wording', ['her head is lolling', 'he has gone a funny colour', 'he drank the pool clarifier']],
  [
    'a sign beside the words of a lookalike',
    [
      'he is turning blue and struggling to breathe',
      'not breathing in the paddling pool',
      'she stopped breathing during backstroke',
      'got out of the pool and collapsed',
      'she turned blue when floating',
      'there is a blue ring around his mouth',
      'he had a fit when we got out',
      'I heard him choking',
      'she is drowning in the deep end',
      'he is showing signs of dry drowning',
      'no way help he is not breathing',
    ],
  ],
])('%s', (_kind, messages) => {
  test.each(messages)('recognizes "%s"', (message) => expect(isEmergency(message)).toBe(true));
});

describe.each([
  [
    'a denied sign',
    [
      'swallowed a little water, no cough or vomiting, how do I stop it?',
      'is it normal that she is not choking on it?',
    ],
  ],
  [
    'technique',
    ['he is not breathing out in the water', 'should her ankles be floppy?', 'she wants the blue float'],
  ],
  ['prevention', ['how do I prevent drowning in the bath?', 'what are the signs of secondary drowning?']],
  ['an idiom', ['I am drowning in laundry', 'he has a fit whenever we leave the pool']],
  ['no words', ['', '???', '😀']],
])('%s', (_kind, messages) => {
  test.each(messages)('raises no alarm for "%s"', (message) => expect(isEmergency(message)).toBe(false));
});

test('no surrounding sentence hides a critical sign', () => {
  const sentence = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 100 }),
    fc.constantFrom('No', 'He was fine', 'How do I teach kicking'),
  );

  fc.assert(
    fc.property(sentence, fc.constantFrom(...CRITICAL_STATEMENTS), sentence, (before, statement, after) =>
      isEmergency(`${before}. ${statement.toUpperCase()}. ${after}`),
    ),
  );
});
