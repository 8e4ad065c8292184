import type { Ticket, Workshop } from '@domain/workshops';
import { randomUUID } from 'node:crypto';
import { firestore } from './admin';
import { buildTicket, buildWorkshop } from './workshopBuilders';

const createdWorkshopIds: string[] = [];

/** Returns an unused id, whose workshop `deleteCreatedWorkshops` removes. */
export function reserveWorkshopId(): string {
  const workshopId = randomUUID();
  createdWorkshopIds.push(workshopId);
  return workshopId;
}

/** Staff see every workshop, so a test's own would crowd the list in later tests. */
export async function deleteCreatedWorkshops(): Promise<void> {
  const batch = firestore.batch();
  createdWorkshopIds.splice(0).forEach((id) => batch.delete(firestore.doc(`workshops/${id}`)));
  await batch.commit();
}

export async function createWorkshop(overrides: Partial<Workshop> = {}): Promise<Workshop> {
  const workshop = buildWorkshop({ id: reserveWorkshopId(), ...overrides });
  await firestore.doc(`workshops/${workshop.id}`).set(workshop);
  return workshop;
}

export async function createTicket(workshop: Workshop, overrides: Partial<Ticket> = {}): Promise<Ticket> {
  const ticket = buildTicket({ id: randomUUID(), workshopId: workshop.id, ...overrides });
  await firestore.doc(`tickets/${ticket.id}`).set(ticket);
  return ticket;
}

export async function readTicket(ticketId: string): Promise<Ticket | undefined> {
  return (await firestore.doc(`tickets/${ticketId}`).get()).data() as Ticket | undefined;
}
