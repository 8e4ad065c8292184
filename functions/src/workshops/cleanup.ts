import type { DataCleanup } from '../shared/dataCleanup';
import { deleteQueryResults } from '../shared/deleteQueryResults';
import { ticketsCollection } from './documents';

export const workshopsCleanup: DataCleanup = {
  // The ticket belongs to the account, so it remains and can be used for another child.
  async deleteChildData(userId, childId) {
    const tickets = await ticketsCollection
      .where('userId', '==', userId)
      .where('child.childId', '==', childId)
      .get();
    await Promise.all(tickets.docs.map((ticket) => ticket.ref.update({ child: null })));
  },

  async deleteAccountData(userId) {
    await deleteQueryResults(ticketsCollection.where('userId', '==', userId));
  },
};
