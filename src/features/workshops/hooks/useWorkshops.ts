import { compareWorkshops, type Ticket, type Workshop } from '@domain/workshops';
import { useEffect } from 'react';
import { useSession } from '@/services/session';
import {
  useDocuments,
  useIsSynced,
  useSyncedDocuments,
  useSyncedQuery,
  type QueryState,
} from '@/services/store';
import {
  ownTicketsCollection,
  startWorkshopTicketsSync,
  workshopsCollection,
  workshopTicketsCollection,
} from '../collections';

export interface Booking {
  ticket: Ticket;
  /** Null when the website sold the ticket before staff created the workshop. */
  workshop: Workshop | null;
}

export function useWorkshopsQuery(now: number): QueryState<Workshop[]> {
  const query = useSyncedDocuments(workshopsCollection);
  return {
    ...query,
    data: query.data && [...query.data].sort((first, second) => compareWorkshops(first, second, now)),
  };
}

function compareBookings(first: Booking, second: Booking, now: number): number {
  if (first.workshop && second.workshop) return compareWorkshops(first.workshop, second.workshop, now);
  return Number(second.workshop === null) - Number(first.workshop === null);
}

export function useBookingsQuery(now: number): QueryState<Booking[]> {
  const tickets = useDocuments(ownTicketsCollection);
  const workshops = useDocuments(workshopsCollection);
  const areTicketsSynced = useIsSynced(ownTicketsCollection.name);
  const areWorkshopsSynced = useIsSynced(workshopsCollection.name);

  const bookings = tickets
    .map((ticket) => ({ ticket, workshop: workshops.find(({ id }) => id === ticket.workshopId) ?? null }))
    .sort((first, second) => compareBookings(first, second, now));
  return useSyncedQuery(areTicketsSynced && areWorkshopsSynced ? bookings : undefined);
}

/** For staff: every ticket of the workshop, live while the component is mounted. */
export function useWorkshopTicketsQuery(workshopId: string): QueryState<Ticket[]> {
  const session = useSession();
  useEffect(() => startWorkshopTicketsSync(session, workshopId), [session, workshopId]);
  return useSyncedDocuments(workshopTicketsCollection, { groupKey: workshopId });
}
