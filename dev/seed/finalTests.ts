import { formatISO } from 'date-fns/formatISO';
import { subHours } from 'date-fns/subHours';
import { subMonths } from 'date-fns/subMonths';
import { writeSubmission } from './writeSubmission';

// These families have no login. The logins' children have no submission, so the whole flow can be tried.
const PENDING_TESTS = [
  { id: 'finn', name: 'Finn Bakker', ageMonths: 52, waitingHours: 50, previousFeedback: null },
  {
    id: 'lena',
    name: 'Lena Kowalczyk',
    ageMonths: 63,
    waitingHours: 26,
    previousFeedback: 'Nearly there! Film the back float again, and count slowly to ten.',
  },
  { id: 'zoe', name: 'Zoë Nguyễn', ageMonths: 46, waitingHours: 3, previousFeedback: null },
];

export async function seedFinalTests(): Promise<void> {
  const now = new Date();
  for (const { id, name, ageMonths, waitingHours, previousFeedback } of PENDING_TESTS) {
    const birthDate = formatISO(subMonths(now, ageMonths), { representation: 'date' });
    await writeSubmission(
      { id, userId: `dev-family-${id}`, name, birthDate },
      { submittedAt: subHours(now, waitingHours).getTime(), previousFeedback },
    );
  }
}
