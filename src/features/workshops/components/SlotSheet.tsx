import {
  getSlotKey,
  isSlotBeforeStart,
  slotSchema,
  type Slot,
  type Ticket,
  type Workshop,
} from '@domain/workshops';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Chip, FormTextField, Notice, Row, Sheet, Stack, Text } from '@/design-system';
import { useSession } from '@/services/session';
import { getErrorMessage, showToast } from '@/services/toast';
import { formatFieldError, formatSlot, formatTimeZoneNote } from '../format';
import { assignSlot } from '../requests';
import { StartTimeField } from './StartTimeField';

interface SlotSheetProps {
  workshop: Workshop;
  tickets: Ticket[];
  existingSlots: Slot[];
  onSaved: () => void;
  onClose: () => void;
}

export function SlotSheet({
  workshop,
  tickets,
  existingSlots,
  onSaved,
  onClose,
}: SlotSheetProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const timeZoneNote = formatTimeZoneNote(workshop);
  const { control, handleSubmit, reset } = useForm<Slot>({
    resolver: zodResolver(
      slotSchema.refine((slot) => !isSlotBeforeStart(slot, workshop), {
        path: ['startTime'],
        error: 'slotBeforeStart',
      }),
    ),
    defaultValues: { groupName: '', startTime: workshop.startTime },
  });
  const {
    mutate,
    isPending,
    variables: pendingSlot,
    error,
  } = useMutation({
    mutationFn: (slot: Slot | null) =>
      assignSlot(session, { workshopId: workshop.id, ticketIds: tickets.map(({ id }) => id), slot }),
    onSuccess: (_, slot) => {
      showToast(t(slot ? 'workshops.slots.saved' : 'workshops.slots.removed'), 'success');
      onSaved();
    },
  });

  return (
    <Sheet isVisible title={t('workshops.slots.assignSelected', { count: tickets.length })} onClose={onClose}>
      {existingSlots.length > 0 && (
        <Stack>
          <Text variant="label">{t('workshops.slots.existingGroups')}</Text>
          <Row gap="sm" wrap>
            {existingSlots.map((slot) => (
              <Chip key={getSlotKey(slot)} label={formatSlot(slot)} onPress={() => reset(slot)} />
            ))}
          </Row>
        </Stack>
      )}
      <FormTextField
        control={control}
        name="groupName"
        label={t('workshops.slots.groupName')}
        icon={Users}
        errorMessage={formatFieldError}
      />
      <StartTimeField control={control} label={t('workshops.slots.startTime')} />
      {timeZoneNote && (
        <Text variant="small" color="textSecondary">
          {timeZoneNote}
        </Text>
      )}
      {error && (
        <Notice
          tone="error"
          message={getErrorMessage(error, t('workshops.refusals', { returnObjects: true }))}
        />
      )}
      <Button
        label={t('workshops.slots.save')}
        isLoading={isPending && pendingSlot !== null}
        onPress={handleSubmit((slot) => mutate(slot))}
      />
      {tickets.some((ticket) => ticket.slot) && (
        <Button
          variant="plain"
          label={t('workshops.slots.remove')}
          isLoading={isPending && pendingSlot === null}
          onPress={() => mutate(null)}
        />
      )}
    </Sheet>
  );
}
