import {
  sortTickets,
  TICKET_SORT_ORDERS,
  type Ticket,
  type TicketSortOrder,
  type Workshop,
} from '@domain/workshops';
import { useCallback, useState, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  listContentStyle,
  ProgressBar,
  Row,
  SegmentedControl,
  Stack,
  Text,
} from '@/design-system';
import { TicketOption } from './TicketOption';
import { WorkshopSummary } from './WorkshopSummary';

interface TicketSelectionListProps {
  workshop: Workshop;
  tickets: Ticket[];
  selectedIds: string[];
  setSelectedIds: Dispatch<SetStateAction<string[]>>;
}

export function TicketSelectionList({
  workshop,
  tickets,
  selectedIds,
  setSelectedIds,
}: TicketSelectionListProps): ReactElement {
  const { t } = useTranslation();
  const [sortOrder, setSortOrder] = useState<TicketSortOrder>('age');
  const unassignedIds = tickets.filter((ticket) => !ticket.slot).map((ticket) => ticket.id);
  const assignedCount = tickets.length - unassignedIds.length;

  const toggleTicket = useCallback(
    (ticketId: string) =>
      setSelectedIds((ids) =>
        ids.includes(ticketId) ? ids.filter((id) => id !== ticketId) : [...ids, ticketId],
      ),
    [setSelectedIds],
  );

  const selectionAction =
    selectedIds.length > 0
      ? { label: t('workshops.slots.clearSelection'), onPress: () => setSelectedIds([]) }
      : { label: t('workshops.slots.selectUnassigned'), onPress: () => setSelectedIds(unassignedIds) };

  const header = (
    <Stack gap="md">
      <Card gap="md">
        <WorkshopSummary workshop={workshop} />
        {tickets.length > 0 && (
          <Stack gap="sm">
            <Text variant="label">
              {t('workshops.slots.summary', { assignedCount, ticketCount: tickets.length })}
            </Text>
            <ProgressBar progress={assignedCount / tickets.length} />
          </Stack>
        )}
      </Card>
      {tickets.length > 0 && (
        <SegmentedControl
          options={TICKET_SORT_ORDERS.map((value) => ({
            value,
            label: t(`workshops.slots.sortOrders.${value}`),
          }))}
          value={sortOrder}
          onChange={setSortOrder}
        />
      )}
      {tickets.length > 0 && (
        <Row gap="sm" justify="space-between" wrap>
          <Text role="heading" variant="subheading">
            {t('workshops.ticketCount', { count: tickets.length })}
          </Text>
          <Button
            variant="plain"
            isDisabled={selectedIds.length + unassignedIds.length === 0}
            {...selectionAction}
          />
        </Row>
      )}
    </Stack>
  );

  return (
    <FlatList
      data={sortTickets(tickets, sortOrder)}
      renderItem={({ item }) => (
        <TicketOption ticket={item} isSelected={selectedIds.includes(item.id)} onToggle={toggleTicket} />
      )}
      windowSize={5}
      contentContainerStyle={listContentStyle}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          isCompact
          title={t('workshops.slots.emptyTitle')}
          message={t('workshops.slots.emptyMessage', { code: workshop.id })}
        />
      }
    />
  );
}
