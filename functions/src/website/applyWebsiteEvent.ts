import { DEFAULT_DISPLAY_NAME } from '@domain/account';
import type { Profile } from '@domain/profile';
import { extractPurchase, isCustomerInitiated, type WebsiteEvent } from '@domain/websiteEvents';
import { loadCustomer } from '../account/customers';
import { createMember, findMemberByEmail } from '../account/members';
import { saveDisplayName } from '../account/updateDisplayName';
import { applyTicketEvent } from '../workshops/applyTicketEvent';
import { recordPurchase } from './recordPurchase';

/** A deleted account is opened again only by something that the customer did. */
async function findOrCreateMember(event: WebsiteEvent, wasDeleted: boolean): Promise<Profile | null> {
  const member = await findMemberByEmail(event.data.email);
  if (member || (wasDeleted && !isCustomerInitiated(event))) return member;
  return createMember(event.data.email, event.data.name || undefined);
}

async function applyToMember(event: WebsiteEvent, member: Profile): Promise<void> {
  if (event.data.name && member.displayName === DEFAULT_DISPLAY_NAME) {
    await saveDisplayName(member.id, event.data.name);
  }
  if (event.type === 'ticket.bought' || event.type === 'ticket.refunded') {
    await applyTicketEvent(member.id, {
      ticketId: event.data.ticketId,
      workshopId: event.data.workshopId,
      status: event.type === 'ticket.bought' ? 'bought' : 'refunded',
      occurredAt: event.timestamp,
    });
  }
}

/** Returns `ignored` when the event concerns a deleted account. Events may repeat and arrive in any order. */
export async function applyWebsiteEvent(event: WebsiteEvent): Promise<'applied' | 'ignored'> {
  const { deletedAt } = await loadCustomer(event.data.email);
  const wasDeleted = deletedAt !== undefined;
  if (wasDeleted && event.timestamp <= deletedAt) return 'ignored';

  const member = await findOrCreateMember(event, wasDeleted);
  const purchase = extractPurchase(event);
  if (purchase) await recordPurchase(event.data.email, member?.id ?? null, purchase);
  if (!member) return 'ignored';

  await applyToMember(event, member);
  return 'applied';
}
