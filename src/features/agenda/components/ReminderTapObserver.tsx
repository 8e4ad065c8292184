import { useEffect } from 'react';
import { useAppNavigation } from '@/features/routes';
import { useServices } from '@/services/services';

export function ReminderTapObserver(): null {
  const { notifier } = useServices();
  const navigation = useAppNavigation();

  useEffect(
    () => notifier.subscribeToTaps((eventId) => navigation.navigate('EventDetail', { eventId })),
    [notifier, navigation],
  );

  return null;
}
