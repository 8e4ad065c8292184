import type { Slot, Ticket, TicketChild, WorkshopDetails } from '@domain/workshops';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { firestore } from '../../functions/src/shared/firestore';
import { ticketsCollection, workshopsCollection } from '../../functions/src/workshops/documents';
import { resolveWorkshop } from '../../functions/src/workshops/resolveWorkshop';
import { FAMILY_LOGIN } from '../logins';

interface SampleWorkshop extends Omit<WorkshopDetails, 'date'> {
  daysAhead: number;
  tickets: { userId?: string; child: TicketChild | null; slot?: Slot }[];
}

const DUCKLINGS = { groupName: 'Ducklings', startTime: '09:30' };
const OTTERS = { groupName: 'Otters', startTime: '10:15' };

const WORKSHOPS: SampleWorkshop[] = [
  {
    id: 'floating-together',
    title: 'Floating together',
    venue: 'Westside pool, teaching bath',
    daysAhead: 6,
    startTime: '09:30',
    timeZone: 'Europe/Amsterdam',
    tickets: [
      {
        userId: FAMILY_LOGIN.userId,
        child: { childId: FAMILY_LOGIN.childIds.mila, name: 'Mila', ageMonths: 38, swimLevel: 'goesUnder' },
        slot: OTTERS,
      },
      { child: { name: 'Noor', ageMonths: 14, swimLevel: 'newToWater' }, slot: DUCKLINGS },
      { child: { name: 'Jonas', ageMonths: 41, swimLevel: 'floats' }, slot: OTTERS },
      { child: { name: 'Amara', ageMonths: 18, swimLevel: 'goesUnder' } },
      { child: { name: 'Luca', ageMonths: 55, swimLevel: 'floats' } },
      { child: { name: 'Saoirse', ageMonths: 66, swimLevel: 'swims' } },
      { child: null },
    ],
  },
  {
    id: 'first-splashes',
    title: 'First splashes for babies',
    venue: 'Harbour baths, warm pool',
    daysAhead: 20,
    startTime: '10:00',
    timeZone: 'Europe/Amsterdam',
    tickets: [
      { userId: FAMILY_LOGIN.userId, child: null },
      { child: { name: 'Ilyas', ageMonths: 6, swimLevel: 'newToWater' } },
      { child: { name: 'Fleur', ageMonths: 11, swimLevel: 'newToWater' } },
    ],
  },
];

export async function seedWorkshops(): Promise<void> {
  const batch = firestore.batch();
  for (const { daysAhead, tickets, ...details } of WORKSHOPS) {
    const date = formatISO(addDays(new Date(), daysAhead), { representation: 'date' });
    batch.set(workshopsCollection.doc(details.id), resolveWorkshop({ ...details, date }));

    tickets.forEach(({ userId = 'dev-family-guest', child, slot = null }, index) => {
      const id = `${details.id}-${index + 1}`;
      const ticket: Ticket = {
        id,
        userId,
        workshopId: details.id,
        status: 'bought',
        statusChangedAt: Date.now(),
        child,
        slot,
      };
      batch.set(ticketsCollection.doc(id), ticket);
    });
  }
  await batch.commit();
}
