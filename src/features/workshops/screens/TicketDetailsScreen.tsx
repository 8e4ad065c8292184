import { areDetailsLocked, type Ticket, type TicketChild, type Workshop } from '@domain/workshops';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ErrorState, Row, Screen, Stack, Text } from '@/design-system';
import { useChildren, useSelectedChild } from '@/features/children';
import { useAppNavigation, type ScreenProps } from '@/features/routes';
import { useSession } from '@/services/session';
import { useDocument } from '@/services/store';
import { showErrorToast, showToast } from '@/services/toast';
import { ownTicketsCollection, workshopsCollection } from '../collections';
import { DetailsDeadline } from '../components/DetailsDeadline';
import { RestoredDraftNotice } from '../components/RestoredDraftNotice';
import { TicketChildFieldset } from '../components/TicketChildFieldset';
import { useDraftForm } from '../hooks/useDraftForm';
import { useNow } from '../hooks/useNow';
import { saveTicketChild } from '../requests';
import { getPrefilledFields, getSavedFields, ticketChildFormSchema } from '../ticketChildForm';

export function TicketDetailsScreen({ route }: ScreenProps<'TicketDetails'>): ReactElement {
  const { t } = useTranslation();
  const ticket = useDocument(ownTicketsCollection, route.params.ticketId);
  const workshop = useDocument(workshopsCollection, ticket?.workshopId ?? '');

  if (ticket && workshop) return <TicketDetailsForm ticket={ticket} workshop={workshop} />;
  return (
    <Screen title={t('workshops.details.title')}>
      <ErrorState
        icon={TicketX}
        title={t('workshops.ticket.missingTitle')}
        message={t('workshops.ticket.missingMessage')}
      />
    </Screen>
  );
}

function TicketDetailsForm({ ticket, workshop }: { ticket: Ticket; workshop: Workshop }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useSession();
  const children = useChildren();
  const selectedChild = useSelectedChild();
  const isLocked = areDetailsLocked(workshop, useNow());
  const { form, isRestored, discardDraft, clearDraft } = useDraftForm(
    `ticketDraft/${ticket.id}`,
    ticketChildFormSchema,
    ticket.child ? getSavedFields(ticket.child) : getPrefilledFields(selectedChild, workshop),
  );

  async function saveDetails(child: TicketChild): Promise<void> {
    try {
      await saveTicketChild(session, { ticketId: ticket.id, child });
    } catch (error) {
      return showErrorToast(error, t('workshops.refusals', { returnObjects: true }));
    }
    clearDraft();
    showToast(t('workshops.details.saved'), 'success');
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={t('workshops.details.title')}
      subtitle={workshop.title}
      footer={
        <Button
          label={t('workshops.details.save')}
          isDisabled={isLocked}
          isLoading={form.formState.isSubmitting}
          onPress={form.handleSubmit(saveDetails)}
        />
      }
    >
      <DetailsDeadline workshop={workshop} isLocked={isLocked} />
      {isRestored && <RestoredDraftNotice onDiscard={discardDraft} />}
      {children.length > 1 && (
        <Stack>
          <Text variant="label">{t('workshops.details.prefill')}</Text>
          <Row gap="sm" wrap>
            {children.map((child) => (
              <Chip
                key={child.id}
                label={child.name}
                onPress={() => form.reset(getPrefilledFields(child, workshop))}
              />
            ))}
          </Row>
        </Stack>
      )}
      <TicketChildFieldset control={form.control} />
    </Screen>
  );
}
