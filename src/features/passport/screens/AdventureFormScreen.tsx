import { formatCalendarDate } from '@domain/calendarDate';
import {
  Button,
  DiscardChangesDialog,
  FormTextField,
  Screen,
  spacing,
  type ScreenScrollRef,
} from '@/design-system';
import { useSelectedChild } from '@/features/children';
import { useMediaPicker } from '@/features/media';
import { useAppNavigation, type ScreenProps } from '@/features/routes';
import { DateField } from '@/services/date-picker/DateField';
import { useDocument } from '@/services/store';
import { showToast } from '@/services/toast';
import type { Child } from '@domain/children';
import { MAX_NOTE_LENGTH, type Adventure } from '@domain/passport';
import { parseISO } from 'date-fns/parseISO';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Controller, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { adventuresCollection } from '../collections';
import { AdventurePhotoField } from '../components/AdventurePhotoField';
import { DeletedAdventure } from '../components/DeletedAdventure';
import { useAdventureForm } from '../hooks/useAdventureForm';

export function AdventureFormScreen({ route }: ScreenProps<'AdventureForm'>): ReactElement {
  const adventureId = route.params?.adventureId;
  const child = useSelectedChild();
  const adventure = useDocument(adventuresCollection, adventureId ?? '');

  if (adventureId && !adventure) return <DeletedAdventure />;
  return <AdventureForm key={adventureId ?? child.id} child={child} adventure={adventure} />;
}

function AdventureForm({ child, adventure }: { child: Child; adventure: Adventure | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScreenScrollRef>(null);
  const childId = adventure?.childId ?? child.id;
  const { form, hasChanges, changePhoto, saveDetails, discardChanges } = useAdventureForm(childId, adventure);
  const [isSaved, setIsSaved] = useState(false);
  const picker = useMediaPicker({
    target: { purpose: 'adventure', userId: child.userId, childId },
    kinds: ['photo'],
    recoveryKey: adventure?.id,
    onPicked: (media) => changePhoto(media.mediaId),
  });

  // Leaving waits for this render, in which the discard dialog no longer guards the screen.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function revealPhotoError(errors: FieldErrors): void {
    if (errors.photoId) scrollRef.current?.scrollTo({ y: 0 });
  }

  function submitForm(): Promise<void> {
    return form.handleSubmit((details) => {
      saveDetails(details);
      showToast(t('passport.form.saved'), 'success');
      setIsSaved(true);
    }, revealPhotoError)();
  }

  return (
    <Screen
      title={t(adventure ? 'passport.form.editTitle' : 'passport.form.addTitle')}
      subtitle={t('passport.form.subtitle', { name: child.name })}
      onBack={navigation.goBack}
      scrollRef={scrollRef}
      contentStyle={styles.content}
      footer={<Button label={t('passport.form.save')} isDisabled={picker.isPreparing} onPress={submitForm} />}
    >
      <Controller
        control={form.control}
        name="photoId"
        render={({ field, fieldState }) => (
          <AdventurePhotoField
            photoId={field.value}
            error={fieldState.error && t('passport.form.errors.photoRequired')}
            picker={picker}
          />
        )}
      />
      <Controller
        control={form.control}
        name="date"
        render={({ field, fieldState }) => (
          <DateField
            label={t('passport.form.date')}
            value={parseISO(field.value)}
            maximumDate={new Date()}
            error={fieldState.error && t('passport.form.errors.date')}
            onChange={(date) => field.onChange(formatCalendarDate(date))}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="place"
        label={t('passport.form.place')}
        placeholder={t('passport.form.placePlaceholder')}
        icon={MapPin}
        errorMessage={t('passport.form.errors.placeTooLong')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('note')}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('passport.form.note')}
        placeholder={t('passport.form.notePlaceholder')}
        characterLimit={MAX_NOTE_LENGTH}
        errorMessage={t('passport.form.errors.noteTooLong')}
        multiline
      />
      <DiscardChangesDialog
        hasChanges={(hasChanges || picker.isPreparing) && !isSaved}
        onDiscard={discardChanges}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
