import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { EmptyState, listContentStyle, Notice, QueryView, Screen, SkeletonList } from '@/design-system';
import type { ScreenProps } from '@/features/routes';
import { TicketCard } from '../components/TicketCard';
import { useNow } from '../hooks/useNow';
import { useBookingsQuery, type Booking } from '../hooks/useWorkshops';

export function WorkshopsScreen({ navigation }: ScreenProps<'Workshops'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const bookingsQuery = useBookingsQuery(now);

  function openAgenda(): void {
    navigation.popTo('Tabs', { screen: 'Community', params: { section: 'agenda' } });
  }

  function renderBooking({ ticket, workshop }: Booking): ReactElement {
    if (workshop) return <TicketCard ticket={ticket} workshop={workshop} now={now} />;
    return (
      <Notice
        icon={Ticket}
        title={t('workshops.ticket.unpublishedTitle')}
        message={t('workshops.ticket.unpublishedMessage')}
      />
    );
  }

  const skeleton = (
    <View style={listContentStyle}>
      <SkeletonList rowCount={2} rowHeight={260} />
    </View>
  );

  return (
    <Screen title={t('workshops.title')} isScrollable={false}>
      <QueryView query={bookingsQuery} skeleton={skeleton}>
        {(bookings) => (
          <FlatList
            data={bookings}
            keyExtractor={({ ticket }) => ticket.id}
            renderItem={({ item }) => renderBooking(item)}
            initialNumToRender={3}
            windowSize={5}
            contentContainerStyle={listContentStyle}
            ListEmptyComponent={
              <EmptyState
                title={t('workshops.empty.title')}
                message={t('workshops.empty.message')}
                action={{ label: t('workshops.empty.action'), icon: CalendarDays, onPress: openAgenda }}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
