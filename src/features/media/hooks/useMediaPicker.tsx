import type { MediaSource, PickResult } from '@/services/media-picker/mediaPicker';
import { useSession } from '@/services/session';
import { getMediaPrefix, type MediaKind, type UploadTarget } from '@domain/media';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { MediaPickerSheet, type PickerSheetState } from '../components/MediaPickerSheet';
import { deleteLocalMedia, type LocalMedia } from '../localMedia';
import { hasInterruptedPick, pickMedia, type PickOutcome } from '../pickMedia';

interface MediaPickerOptions {
  target: UploadTarget;
  kinds: readonly MediaKind[];
  /** Tells pickers with the same target apart, so that a pick that Android interrupted returns to its own. */
  recoveryKey?: string;
  /** The receiver owns the file from then on, and removes it with `deleteLocalMedia`. */
  onPicked: (media: LocalMedia) => void;
}

export interface MediaPickerControls {
  /** Opens a sheet that offers the camera and the library. */
  openPicker: () => void;
  pickFrom: (source: MediaSource, kind: MediaKind) => void;
  isPreparing: boolean;
  /** Render it once. It holds the sheet, the compression progress and every explanation. */
  dialog: ReactNode;
}

export function useMediaPicker({
  target,
  kinds,
  recoveryKey = '',
  onPicked,
}: MediaPickerOptions): MediaPickerControls {
  const session = useSession();
  const { mediaPicker } = session.services;
  const [sheetState, setSheetState] = useState<PickerSheetState | null>(null);
  const pickerKey = `${getMediaPrefix(target)}${recoveryKey}`;

  // A pick takes many renders, and its result must meet the current draft. After unmounting there is none.
  const onPickedRef = useRef<typeof onPicked | null>(null);
  useEffect(() => {
    onPickedRef.current = onPicked;
    return () => {
      onPickedRef.current = null;
    };
  }, [onPicked]);

  /** Opens the sheet when compression starts, and leaves it closed if the user then dismisses it. */
  function showProgress(fraction: number): void {
    setSheetState((state) => (state || fraction === 0 ? { step: 'compressing', fraction } : null));
  }

  function handleOutcome(outcome: PickOutcome): void {
    const { status } = outcome;
    setSheetState(
      status === 'picked' || status === 'cancelled' ? null : { step: 'choosing', failure: status },
    );
    if (outcome.status !== 'picked') return;
    if (onPickedRef.current) onPickedRef.current(outcome.media);
    else void deleteLocalMedia(session, outcome.media.mediaId);
  }

  const { mutate: runPick, isPending: isPreparing } = useMutation({
    mutationFn: (getResult: () => Promise<PickResult>) => pickMedia(session, target, pickerKey, getResult),
    onSuccess: handleOutcome,
  });

  function pickFrom(source: MediaSource, kind: MediaKind): void {
    if (!isPreparing) runPick(() => mediaPicker.pick(kind, source, showProgress));
  }

  const recoverPick = useEffectEvent(() => runPick(() => mediaPicker.recoverPick(showProgress)));
  useEffect(() => {
    if (hasInterruptedPick(session, pickerKey)) recoverPick();
  }, [session, pickerKey]);

  return {
    openPicker: () => setSheetState({ step: 'choosing' }),
    pickFrom,
    isPreparing,
    dialog: sheetState && (
      <MediaPickerSheet
        state={sheetState}
        kinds={kinds}
        onPick={pickFrom}
        onClose={() => setSheetState(null)}
      />
    ),
  };
}
