import type { Exercise } from '@domain/catalog';
import {
  assessmentSchema,
  diplomaNameSchema,
  findMissingExercises,
  getTestStatus,
  selectExerciseClips,
  submitTestRequestSchema,
} from '@domain/finalTest';
import fc from 'fast-check';
import { buildClip } from '../support/finalTestBuilders';

const EXERCISE_KEYS = ['frontFloat', 'backFloat', 'glideAndKick'];
const EXERCISES = EXERCISE_KEYS.map((key): Exercise => ({
  key,
  title: key,
  instructions: '',
  illustration: 'pool',
}));

test.each([
  [null, false, 'draft'],
  ['submitted', true, 'submitted'],
  ['inReview', false, 'inReview'],
  ['needsRetry', false, 'needsRetry'],
  ['needsRetry', true, 'draft'],
  ['passed', true, 'passed'],
] as const)('getTestStatus for status %s and hasDraftClips %s is %s', (status, hasDraftClips, expected) => {
  expect(getTestStatus(status && { status }, hasDraftClips)).toBe(expected);
});

test('findMissingExercises returns the exercises without a clip', () => {
  const clips = [buildClip('frontFloat'), buildClip('glideAndKick')];

  expect(findMissingExercises(EXERCISES, clips)).toEqual([EXERCISES[1]]);
});

test('selectExerciseClips prefers the first clip of an exercise', () => {
  const replacement = buildClip('backFloat', 'replacement');

  expect(selectExerciseClips(EXERCISES, [replacement, buildClip('backFloat')])).toEqual([replacement]);
});

test('every exercise is either missing or has exactly one selected clip', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...EXERCISE_KEYS, 'removedExercise')), (keys) => {
      const clips = keys.map((key) => buildClip(key));

      const selectedKeys = selectExerciseClips(EXERCISES, clips).map((clip) => clip.exerciseKey);
      const missingKeys = findMissingExercises(EXERCISES, clips).map((exercise) => exercise.key);

      expect([...selectedKeys, ...missingKeys].sort()).toEqual([...EXERCISE_KEYS].sort());
    }),
  );
});

test('diplomaNameSchema composes accents and collapses whitespace', () => {
  expect(diplomaNameSchema.parse({ diplomaName: ' Zoe\u0308 \n de Wit ' }).diplomaName).toBe(
    'Zo\u00eb de Wit',
  );
});

test.each([
  [' ', 'nameRequired'],
  ['a'.repeat(61), 'nameTooLong'],
])('diplomaNameSchema rejects "%s" as %s', (diplomaName, expected) => {
  expect(diplomaNameSchema.safeParse({ diplomaName }).error?.issues[0].message).toBe(expected);
});

test('assessmentSchema requires feedback for a retry', () => {
  const result = assessmentSchema.safeParse({ verdict: 'needsRetry', feedback: '  ' });

  expect(result.error?.issues[0].message).toBe('feedbackRequired');
});

test('assessmentSchema accepts a pass without feedback', () => {
  expect(assessmentSchema.safeParse({ verdict: 'passed', feedback: '' }).success).toBe(true);
});

test('submitTestRequestSchema replaces an unknown time zone with UTC', () => {
  const request = { childId: 'mila', attemptId: 'a1', diplomaName: 'Mila', clips: [], timeZone: 'GMT+01:00' };

  expect(submitTestRequestSchema.parse(request).timeZone).toBe('UTC');
});
