import { EMERGENCY_CUE_WEIGHT, SYMPTOM_CUES, TONE_CUES, type Cue } from './cues';
import { DENIAL, LOOKALIKES } from './lookalikes';
import { normalizeText } from './normalizeText';
import { COMBINED_SIGNS, CRITICAL_SIGNS } from './signs';

/** Longer than any denial, so that a long message costs linear time. */
const DENIAL_WINDOW_LENGTH = 60;

function removeLookalikes(text: string): string {
  return LOOKALIKES.reduce((result, lookalike) => result.replace(lookalike, '.'), text);
}

function isAffirmed(text: string, pattern: RegExp): boolean {
  return Array.from(text.matchAll(pattern)).some(
    ({ index }) => !DENIAL.test(text.slice(Math.max(0, index - DENIAL_WINDOW_LENGTH), index)),
  );
}

function sumCueWeights(text: string, cues: Cue[]): number {
  return cues.reduce((sum, cue) => sum + (isAffirmed(text, cue.pattern) ? cue.weight : 0), 0);
}

function hasEnoughCues(text: string): boolean {
  const symptomWeight = sumCueWeights(text, SYMPTOM_CUES);
  return symptomWeight > 0 && symptomWeight + sumCueWeights(text, TONE_CUES) >= EMERGENCY_CUE_WEIGHT;
}

/**
 * Tells whether a parent's message describes a possible medical emergency. It runs on the device and on the
 * server, and prefers a false alarm to a miss.
 */
export function isEmergency(text: string): boolean {
  const statement = removeLookalikes(normalizeText(text));
  return (
    CRITICAL_SIGNS.some((sign) => isAffirmed(statement, sign)) ||
    COMBINED_SIGNS.some((parts) => parts.every((part) => isAffirmed(statement, part))) ||
    hasEnoughCues(statement)
  );
}
