import { listDistinctSlots } from '@domain/workshops';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ErrorState,
  IconButton,
  listContentStyle,
  QueryView,
  Screen,
  SkeletonList,
} from '@/design-system';
import type { ScreenProps } from '@/features/routes';
import { useDocument } from '@/services/store';
import { showToast } from '@/services/toast';
import { workshopsCollection } from '../collections';
import { SlotSheet } from '../components/SlotSheet';
import { TicketSelectionList } from '../components/TicketSelectionList';
import { useWorkshopTicketsQuery } from '../hooks/useWorkshops';

export function WorkshopSlotsScreen({ route, navigation }: ScreenProps<'WorkshopSlots'>): ReactElement {
  const { t } = useTranslation();
  const { workshopId } = route.params;
  const workshop = useDocument(workshopsCollection, workshopId);
  const ticketsQuery = useWorkshopTicketsQuery(workshopId);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const tickets = ticketsQuery.data ?? [];
  const selectedTickets = tickets.filter((ticket) => selectedIds.includes(ticket.id));

  if (!workshop) {
    return (
      <Screen title={t('workshops.slots.title')}>
        <ErrorState />
      </Screen>
    );
  }

  function finishAssignment(): void {
    setIsSheetVisible(false);
    setSelectedIds([]);
  }

  const assignButton =
    selectedTickets.length > 0 ? (
      <Button
        label={t('workshops.slots.assignSelected', { count: selectedTickets.length })}
        onPress={() => setIsSheetVisible(true)}
      />
    ) : (
      <Button
        isMuted
        label={t('workshops.slots.assign')}
        onPress={() => showToast(t('workshops.slots.selectHint'))}
      />
    );
  const skeleton = (
    <View style={listContentStyle}>
      <SkeletonList rowCount={6} />
    </View>
  );

  return (
    <Screen
      title={t('workshops.slots.title')}
      isScrollable={false}
      headerRight={
        <IconButton
          icon={Pencil}
          label={t('workshops.editor.editTitle')}
          onPress={() => navigation.navigate('WorkshopEditor', { workshopId })}
        />
      }
      footer={tickets.length > 0 && assignButton}
    >
      <QueryView query={ticketsQuery} skeleton={skeleton}>
        {() => (
          <TicketSelectionList
            workshop={workshop}
            tickets={tickets}
            selectedIds={selectedIds}
            setSelectedIds={setSelectedIds}
          />
        )}
      </QueryView>
      {isSheetVisible && (
        <SlotSheet
          workshop={workshop}
          tickets={selectedTickets}
          existingSlots={listDistinctSlots(tickets)}
          onSaved={finishAssignment}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Screen>
  );
}
