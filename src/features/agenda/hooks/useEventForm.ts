import { eventDetailsSchema, type AgendaEvent, type EventDetails } from '@domain/agenda';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/features/routes';
import { createId } from '@/services/ids';
import { useSession } from '@/services/session';
import { showErrorToast, showToast } from '@/services/toast';
import { deleteEvent, saveEvent } from '../events';

interface EventFormState {
  form: UseFormReturn<EventDetails>;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  isDeleting: boolean;
  submitEvent: () => Promise<void>;
  removeEvent: () => void;
}

function createDefaultDetails(): EventDetails {
  const start = startOfHour(addDays(Date.now(), 1));
  return {
    type: 'live',
    title: '',
    description: '',
    startsAt: start.getTime(),
    endsAt: addHours(start, 1).getTime(),
    streamPlaybackId: '',
  };
}

/** Leaves the screen after a successful save or deletion. After a failure the form keeps its values. */
export function useEventForm(event: AgendaEvent | null): EventFormState {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  // One id per form makes a repeated request harmless.
  const [eventId] = useState(() => event?.id ?? createId());
  const form = useForm<EventDetails>({
    resolver: zodResolver(eventDetailsSchema),
    defaultValues: event
      ? { ...event, streamPlaybackId: event.streamPlaybackId ?? '' }
      : createDefaultDetails(),
  });

  const saveMutation = useMutation({
    mutationFn: (details: EventDetails) => saveEvent(session, { eventId, isNew: event === null, details }),
    onSuccess: () => showToast(t('agenda.editor.saved'), 'success'),
    onError: (error) => showErrorToast(error, { eventDeleted: t('agenda.editor.eventDeleted') }),
  });
  const deleteMutation = useMutation({
    mutationFn: () => deleteEvent(session, eventId),
    onSuccess: () => showToast(t('agenda.editor.deleted'), 'success'),
    onError: (error) => showErrorToast(error),
  });
  const isFinished = saveMutation.isSuccess || deleteMutation.isSuccess;

  // Navigates after the render that lifts the question about unsaved changes.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return {
    form,
    hasUnsavedChanges: form.formState.isDirty && !isFinished,
    isSaving: saveMutation.isPending,
    isDeleting: deleteMutation.isPending,
    submitEvent: form.handleSubmit((details) => saveMutation.mutate(details)),
    removeEvent: deleteMutation.mutate,
  };
}
