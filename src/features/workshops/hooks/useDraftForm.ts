import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { useSession } from '@/services/session';
import { clearSetting, readSetting, writeSetting, type Setting } from '@/services/store';

interface DraftForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** True when the form opened with the unsaved changes of an earlier visit. */
  isRestored: boolean;
  /** Resets the form to `initialValues`. */
  discardDraft: () => void;
  /** Call it after a successful save. */
  clearDraft: () => void;
}

/**
 * A form whose unsaved changes outlast the screen and a restart. `draftName` must not change.
 * A draft with a `childId` field is deleted with that child.
 */
export function useDraftForm<Values extends FieldValues & { childId?: string | null }, Output>(
  draftName: string,
  schema: z.ZodType<Output, Values>,
  initialValues: Values,
): DraftForm<Values, Output> {
  const { store } = useSession();
  const [setting] = useState<Setting<Values | null>>({ name: draftName, defaultValue: null });
  const [restoredValues, setRestoredValues] = useState(() => readSetting(store, setting));
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: (restoredValues ?? initialValues) as DefaultValues<Values>,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          writeSetting(store, { ...setting, childId: values.childId ?? undefined }, values),
      }),
    [form, setting, store],
  );

  function clearDraft(): void {
    clearSetting(store, setting);
    setRestoredValues(null);
  }

  function discardDraft(): void {
    form.reset(initialValues);
    clearDraft();
  }

  return { form, isRestored: restoredValues !== null, discardDraft, clearDraft };
}
