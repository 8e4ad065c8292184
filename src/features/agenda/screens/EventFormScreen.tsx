import { EVENT_TYPES, MAX_EVENT_DESCRIPTION_LENGTH, MAX_EVENT_TITLE_LENGTH } from '@domain/agenda';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmDialog,
  DiscardChangesDialog,
  FormTextField,
  Screen,
  SegmentedControl,
} from '@/design-system';
import type { ScreenProps } from '@/features/routes';
import { useSession } from '@/services/session';
import { EventTimeFields } from '../components/EventTimeFields';
import { eventsCollection } from '../events';
import { useEventForm } from '../hooks/useEventForm';
import { translateFormError } from '../translateFormError';

export function EventFormScreen({ route }: ScreenProps<'EventForm'>): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  // Read once, so that the form and its typed text stay if the event is deleted meanwhile.
  const [event] = useState(() =>
    route.params.eventId ? store.get(eventsCollection, route.params.eventId) : null,
  );
  const { form, hasUnsavedChanges, isSaving, isDeleting, submitEvent, removeEvent } = useEventForm(event);
  const { field: typeField } = useController({ control: form.control, name: 'type' });
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);
  const fieldProps = { control: form.control, errorMessage: translateFormError };

  function confirmDeletion(): void {
    setIsDeleteDialogVisible(false);
    removeEvent();
  }

  return (
    <Screen
      title={t(event ? 'agenda.editor.editEvent' : 'agenda.editor.newEvent')}
      footer={
        <Button
          label={t(event ? 'agenda.editor.saveChanges' : 'agenda.editor.publish')}
          isLoading={isSaving}
          isDisabled={isDeleting}
          onPress={submitEvent}
        />
      }
    >
      <SegmentedControl
        options={EVENT_TYPES.map((type) => ({ value: type, label: t(`agenda.types.${type}`) }))}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <FormTextField
        {...fieldProps}
        name="title"
        label={t('agenda.editor.title')}
        characterLimit={MAX_EVENT_TITLE_LENGTH}
      />
      <EventTimeFields control={form.control} />
      <FormTextField
        {...fieldProps}
        multiline
        name="description"
        label={t('agenda.editor.description')}
        characterLimit={MAX_EVENT_DESCRIPTION_LENGTH}
      />
      <FormTextField
        {...fieldProps}
        name="streamPlaybackId"
        label={t('agenda.editor.playbackId')}
        hint={t('agenda.editor.playbackIdHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {event && (
        <Button
          variant="destructive"
          icon={Trash}
          label={t('agenda.editor.delete')}
          isLoading={isDeleting}
          isDisabled={isSaving}
          onPress={() => setIsDeleteDialogVisible(true)}
        />
      )}
      <ConfirmDialog
        isDestructive
        isVisible={isDeleteDialogVisible}
        title={t('agenda.editor.deleteTitle', { title: event?.title ?? '' })}
        message={t('agenda.editor.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsDeleteDialogVisible(false)}
      />
      <DiscardChangesDialog hasChanges={hasUnsavedChanges} />
    </Screen>
  );
}
