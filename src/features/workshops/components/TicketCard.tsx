import {
  areDetailsLocked,
  isWorkshopOver,
  type Slot,
  type Ticket,
  type TicketChild,
  type Workshop,
} from '@domain/workshops';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Smile from 'lucide-react-native/icons/smile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Card, IconButton, IconTile, Row, Stack, Text } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { formatAgeAndLevel, formatSlot } from '../format';
import { DetailsDeadline } from './DetailsDeadline';
import { TicketDivider } from './TicketDivider';
import { WorkshopSummary } from './WorkshopSummary';

const TILE_SIZE = 44;

interface TicketCardProps {
  ticket: Ticket;
  workshop: Workshop;
  now: number;
}

export function TicketCard({ ticket, workshop, now }: TicketCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLocked = areDetailsLocked(workshop, now);
  const isOver = isWorkshopOver(workshop, now);

  function openDetails(): void {
    navigation.navigate('TicketDetails', { ticketId: ticket.id });
  }

  if (isOver) {
    return (
      <Card>
        <WorkshopSummary workshop={workshop} isOver />
      </Card>
    );
  }

  return (
    <Card gap="md">
      <WorkshopSummary workshop={workshop} />
      <TicketDivider />
      <SlotSection slot={ticket.slot} />
      {ticket.child || isLocked ? (
        <ChildSection child={ticket.child} onEdit={isLocked ? undefined : openDetails} />
      ) : (
        <Button icon={Plus} size="medium" label={t('workshops.ticket.addDetails')} onPress={openDetails} />
      )}
      <DetailsDeadline workshop={workshop} isLocked={isLocked} />
    </Card>
  );
}

function SlotSection({ slot }: { slot: Slot | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md" accessible aria-live="polite">
      <IconTile
        isRound
        size={TILE_SIZE}
        icon={slot ? Clock : Hourglass}
        tone={slot ? 'success' : 'neutral'}
      />
      <Stack flex={1}>
        <Text variant="overline" color="textSecondary">
          {t('workshops.ticket.slot')}
        </Text>
        {slot ? (
          <Text variant="heading" color="success">
            {formatSlot(slot)}
          </Text>
        ) : (
          <Text variant="subheading">{t('workshops.ticket.slotUnassigned')}</Text>
        )}
      </Stack>
    </Row>
  );
}

function ChildSection({ child, onEdit }: { child: TicketChild | null; onEdit?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      {child ? (
        <Avatar name={child.name} size={TILE_SIZE} />
      ) : (
        <IconTile isRound size={TILE_SIZE} icon={Smile} tone="neutral" />
      )}
      <Stack flex={1} accessible>
        <Text variant="subheading">{child?.name ?? t('workshops.ticket.noDetails')}</Text>
        {child && (
          <Text variant="small" color="textSecondary">
            {formatAgeAndLevel(child)}
          </Text>
        )}
      </Stack>
      {child && onEdit && (
        <IconButton
          variant="tonal"
          icon={Pencil}
          label={t('workshops.ticket.editDetails', { name: child.name })}
          onPress={onEdit}
        />
      )}
    </Row>
  );
}
