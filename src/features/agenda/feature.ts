import type { FeatureModule } from '@/features/featureModule';
import { combineUnsubscribes } from '@/services/unsubscribe';
import { joinChallengeOperation, leaveChallengeOperation, startChallengeJoinSync } from './challengeJoins';
import { ReminderTapObserver } from './components/ReminderTapObserver';
import { startEventSync } from './events';
import { agendaScreens } from './navigation';
import { removeAllReminders, startReminderSync } from './reminders';

export const agendaFeature: FeatureModule = {
  screens: agendaScreens,
  operations: [joinChallengeOperation, leaveChallengeOperation],
  startSync: (session) =>
    combineUnsubscribes(startEventSync(session), startChallengeJoinSync(session), startReminderSync(session)),
  onSignOut: removeAllReminders,
  Observer: ReminderTapObserver,
};
