import type { Exercise } from '@domain/catalog';
import Images from 'lucide-react-native/icons/images';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Video from 'lucide-react-native/icons/video';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row } from '@/design-system';
import { useMediaPicker } from '@/features/media';
import { useSession } from '@/services/session';
import { saveDraftClip } from '../drafts';

interface ClipActionsProps {
  childId: string;
  exercise: Exercise;
  hasClip: boolean;
  /** The component stays mounted while hidden, so that it still receives a video that is being compressed. */
  isVisible: boolean;
  isHighlighted: boolean;
  /** Receives 1 when a pick starts, and -1 when it ends. */
  onPickCountChange: (difference: number) => void;
}

export function ClipActions({
  childId,
  exercise: { key, title },
  hasClip,
  isVisible,
  isHighlighted,
  onPickCountChange,
}: ClipActionsProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { openPicker, pickFrom, isPreparing, dialog } = useMediaPicker({
    target: { purpose: 'finalTest', userId: session.userId, childId },
    kinds: ['video'],
    recoveryKey: key,
    onPicked: (media) => saveDraftClip(session, childId, { exerciseKey: key, media }),
  });

  useEffect(() => {
    if (!isPreparing) return;
    onPickCountChange(1);
    return () => onPickCountChange(-1);
  }, [isPreparing, onPickCountChange]);

  return (
    <>
      {isVisible && hasClip && (
        <Button
          variant="tonal"
          size="medium"
          icon={RefreshCw}
          label={t('finalTest.clip.replace')}
          aria-label={t('finalTest.clip.replaceLabel', { title })}
          isLoading={isPreparing}
          onPress={openPicker}
        />
      )}
      {isVisible && !hasClip && (
        <Row gap="sm" wrap>
          <Button
            size="medium"
            icon={Video}
            label={t('finalTest.clip.record')}
            aria-label={t('finalTest.clip.recordLabel', { title })}
            isDisabled={isPreparing}
            onPress={() => pickFrom('camera', 'video')}
            style={styles.button}
          />
          <Button
            variant={isHighlighted ? 'surface' : 'tonal'}
            size="medium"
            icon={Images}
            label={t('finalTest.clip.choose')}
            aria-label={t('finalTest.clip.chooseLabel', { title })}
            isDisabled={isPreparing}
            onPress={() => pickFrom('library', 'video')}
            style={styles.button}
          />
        </Row>
      )}
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
