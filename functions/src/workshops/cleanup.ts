import type { DataCleanup } from '../shared/dataCleanup';
import { ticketsCollection } from './documents';

// A ticket belongs to the account and is not linked to a child's profile, so it outlasts a deleted child.
export const workshopsCleanup: DataCleanup = {
  async deleteAccountData(userId) {
    const tickets = await ticketsCollection.where('userId', '==', userId).get();
    await Promise.all(tickets.docs.map((ticket) => ticket.ref.delete()));
  },
};
