import { isWorkshopOver } from '@domain/workshops';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { useNow } from '../hooks/useNow';
import { useBookingsQuery } from '../hooks/useWorkshops';

export function WorkshopsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const { data: bookings = [] } = useBookingsQuery(now);
  const upcomingCount = bookings.filter(({ workshop }) => !workshop || !isWorkshopOver(workshop, now)).length;

  return (
    <ListRow
      icon={Ticket}
      title={t('workshops.title')}
      value={upcomingCount > 0 ? t('workshops.ticketCount', { count: upcomingCount }) : undefined}
      onPress={() => navigation.navigate('Workshops')}
    />
  );
}
