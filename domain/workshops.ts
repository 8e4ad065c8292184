import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import * as z from 'zod';
import { MAX_CHILD_NAME_LENGTH } from './children';
import { idSchema } from './ids';
import { timeZoneSchema } from './timeZones';

export const DETAILS_LOCK_LEAD_HOURS = 48;
export const MAX_WORKSHOP_TITLE_LENGTH = 80;
export const MAX_VENUE_LENGTH = 120;
export const MAX_GROUP_NAME_LENGTH = 30;
export const MAX_CHILD_AGE_MONTHS = 18 * 12 - 1;
export const MAX_ASSIGNED_TICKET_COUNT = 500;
export const SWIM_LEVELS = ['newToWater', 'goesUnder', 'floats', 'swims'] as const;

// Each message in these schemas is the key of a translation.
const clockTimeSchema = z.iso.time({ precision: -1, error: 'timeRequired' });

export const workshopDetailsSchema = z.object({
  /** The code by which the website's ticket events name the workshop. */
  id: z
    .string()
    .trim()
    .refine((id) => idSchema.safeParse(id).success, 'codeInvalid'),
  title: z.string().trim().min(1, 'titleRequired').max(MAX_WORKSHOP_TITLE_LENGTH, 'titleTooLong'),
  venue: z.string().trim().min(1, 'venueRequired').max(MAX_VENUE_LENGTH, 'venueTooLong'),
  date: z.iso.date('dateRequired'),
  startTime: clockTimeSchema,
  timeZone: timeZoneSchema,
});

export const ticketChildSchema = z.object({
  name: z.string().trim().min(1, 'nameRequired').max(MAX_CHILD_NAME_LENGTH, 'nameTooLong'),
  ageMonths: z.int('ageInvalid').min(0, 'ageInvalid').max(MAX_CHILD_AGE_MONTHS, 'ageTooHigh'),
  swimLevel: z.enum(SWIM_LEVELS, 'levelRequired'),
  /** The child from whom the form was prefilled. Deleting that child erases the details. */
  childId: idSchema.nullish(),
});

export const slotSchema = z.object({
  groupName: z.string().trim().min(1, 'groupRequired').max(MAX_GROUP_NAME_LENGTH, 'groupTooLong'),
  startTime: clockTimeSchema,
});

export const saveWorkshopRequestSchema = z.object({ workshop: workshopDetailsSchema, isNew: z.boolean() });

export const saveTicketChildRequestSchema = z.object({ ticketId: idSchema, child: ticketChildSchema });

export const assignSlotRequestSchema = z.object({
  workshopId: idSchema,
  ticketIds: z.array(idSchema).min(1).max(MAX_ASSIGNED_TICKET_COUNT),
  /** Null removes the slot. */
  slot: slotSchema.nullable(),
});

export const ticketEventSchema = z.object({
  ticketId: idSchema,
  workshopId: idSchema,
  status: z.enum(['bought', 'refunded']),
  /** When the purchase or refund happened on the website. */
  occurredAt: z.int().nonnegative(),
});

export type WorkshopDetails = z.infer<typeof workshopDetailsSchema>;
export type TicketChild = z.infer<typeof ticketChildSchema>;
export type Slot = z.infer<typeof slotSchema>;
export type SaveWorkshopRequest = z.infer<typeof saveWorkshopRequestSchema>;
export type SaveTicketChildRequest = z.infer<typeof saveTicketChildRequestSchema>;
export type AssignSlotRequest = z.infer<typeof assignSlotRequestSchema>;
export type TicketEvent = z.infer<typeof ticketEventSchema>;

/**
 * The document `workshops/{id}`. `date`, `startTime` and the times of slots are local to `timeZone`.
 * The server derives `startsAt` from them, so the app needs no time zone data, which Hermes lacks.
 */
export interface Workshop extends WorkshopDetails {
  startsAt: number;
}

/** The document `tickets/{id}`. A refunded ticket remains, so that a late purchase event cannot restore it. */
export interface Ticket {
  id: string;
  userId: string;
  workshopId: string;
  status: TicketEvent['status'];
  statusChangedAt: number;
  child: TicketChild | null;
  slot: Slot | null;
}

export function getDetailsLockTime(workshop: Pick<Workshop, 'startsAt'>): number {
  return workshop.startsAt - hoursToMilliseconds(DETAILS_LOCK_LEAD_HOURS);
}

export function areDetailsLocked(workshop: Pick<Workshop, 'startsAt'>, now: number): boolean {
  return now >= getDetailsLockTime(workshop);
}

/** A workshop has no end time, and its slots are all within a day of its start. */
export function isWorkshopOver(workshop: Pick<Workshop, 'startsAt'>, now: number): boolean {
  return now >= workshop.startsAt + hoursToMilliseconds(24);
}

export function isSlotBeforeStart(slot: Slot, workshop: Pick<Workshop, 'startTime'>): boolean {
  return slot.startTime < workshop.startTime;
}

/** Orders upcoming workshops soonest first, followed by past ones, most recent first. */
export function compareWorkshops(first: Workshop, second: Workshop, now: number): number {
  const isFirstOver = isWorkshopOver(first, now);
  if (isFirstOver !== isWorkshopOver(second, now)) return isFirstOver ? 1 : -1;
  return isFirstOver ? second.startsAt - first.startsAt : first.startsAt - second.startsAt;
}

function isEventNewer(event: TicketEvent, ticket: Ticket): boolean {
  if (event.occurredAt !== ticket.statusChangedAt) return event.occurredAt > ticket.statusChangedAt;
  return event.status === 'refunded' && ticket.status === 'bought';
}

/** Returns the ticket after `event`, or null when the event is a repeat or a newer one was applied. */
export function mergeTicketEvent(
  ticket: Ticket | undefined,
  userId: string,
  event: TicketEvent,
): Ticket | null {
  if (ticket && !isEventNewer(event, ticket)) return null;
  const isSameBooking =
    event.status === 'bought' && ticket?.userId === userId && ticket.workshopId === event.workshopId;
  return {
    id: event.ticketId,
    userId,
    workshopId: event.workshopId,
    status: event.status,
    statusChangedAt: event.occurredAt,
    child: isSameBooking ? ticket.child : null,
    slot: isSameBooking ? ticket.slot : null,
  };
}

export const TICKET_SORT_ORDERS = ['age', 'level', 'slot'] as const;

export type TicketSortOrder = (typeof TICKET_SORT_ORDERS)[number];

function compareSlots(first: Slot, second: Slot): number {
  const [firstKey, secondKey] = [getSlotKey(first), getSlotKey(second)];
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

/** Equal for equal slots, and ordered by time and then by group. */
export function getSlotKey({ startTime, groupName }: Slot): string {
  return `${startTime} ${groupName}`;
}

function compareTickets(first: Ticket, second: Ticket, order: TicketSortOrder): number {
  if (order === 'slot') {
    const slotDifference =
      first.slot && second.slot
        ? compareSlots(first.slot, second.slot)
        : Number(!second.slot) - Number(!first.slot);
    if (slotDifference !== 0) return slotDifference;
  }
  if (!first.child || !second.child) return Number(!first.child) - Number(!second.child);
  const levelDifference =
    SWIM_LEVELS.indexOf(first.child.swimLevel) - SWIM_LEVELS.indexOf(second.child.swimLevel);
  return order === 'level' && levelDifference !== 0
    ? levelDifference
    : first.child.ageMonths - second.child.ageMonths;
}

/** Age breaks ties. Tickets without a slot come first in slot order, and those without details last. */
export function sortTickets(tickets: Ticket[], order: TicketSortOrder): Ticket[] {
  return [...tickets].sort((first, second) => compareTickets(first, second, order));
}

export function listDistinctSlots(tickets: Ticket[]): Slot[] {
  const slots = tickets.flatMap((ticket) => ticket.slot ?? []);
  return [...new Map(slots.map((slot) => [getSlotKey(slot), slot])).values()].sort(compareSlots);
}
