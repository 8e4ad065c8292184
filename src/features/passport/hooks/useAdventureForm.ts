import { formatCalendarDate } from '@domain/calendarDate';
import { deleteLocalMedia } from '@/features/media';
import { createId } from '@/services/ids';
import { useSession } from '@/services/session';
import { clearSetting, readSetting, writeSetting } from '@/services/store';
import { adventureFormSchema, type Adventure, type AdventureDetails } from '@domain/passport';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { saveAdventure } from '../adventureOperations';
import { getAdventureDraftSetting } from '../collections';

const FIELD_NAMES = ['photoId', 'date', 'place', 'note'] as const;

function createEmptyAdventure(childId: string): Adventure {
  return {
    id: createId(),
    childId,
    photoId: '',
    date: formatCalendarDate(new Date()),
    place: '',
    note: '',
    createdAt: Date.now(),
  };
}

interface AdventureForm {
  form: UseFormReturn<AdventureDetails>;
  hasChanges: boolean;
  changePhoto: (photoId: string) => void;
  saveDetails: (details: AdventureDetails) => void;
  discardChanges: () => void;
}

/** Keeps every change as a draft, so that it outlasts a restart, until it is saved or discarded. */
export function useAdventureForm(childId: string, editedAdventure: Adventure | null): AdventureForm {
  const session = useSession();
  const { store } = session;
  const editedId = editedAdventure?.id;
  const draftSetting = useMemo(() => getAdventureDraftSetting(childId, editedId), [childId, editedId]);
  const [original] = useState(() => editedAdventure ?? createEmptyAdventure(childId));
  const [defaultValues] = useState<AdventureDetails>(() => readSetting(store, draftSetting) ?? original);
  const form = useForm<AdventureDetails>({ resolver: zodResolver(adventureFormSchema), defaultValues });
  const values = useWatch({ control: form.control });
  const hasChanges = FIELD_NAMES.some((name) => values[name] !== original[name]);

  useEffect(() => {
    if (hasChanges) writeSetting(store, draftSetting, form.getValues());
    else clearSetting(store, draftSetting);
  }, [store, draftSetting, form, hasChanges, values.photoId, values.date, values.place, values.note]);

  function deleteUnsavedPhoto(): void {
    const photoId = form.getValues('photoId');
    if (photoId && photoId !== original.photoId) void deleteLocalMedia(session, photoId);
  }

  return {
    form,
    hasChanges,
    changePhoto(photoId) {
      deleteUnsavedPhoto();
      form.setValue('photoId', photoId, { shouldValidate: true });
    },
    saveDetails(details) {
      store.runTransaction(() => {
        saveAdventure(session, { ...original, ...details });
        clearSetting(store, draftSetting);
      });
    },
    discardChanges() {
      deleteUnsavedPhoto();
      clearSetting(store, draftSetting);
    },
  };
}
