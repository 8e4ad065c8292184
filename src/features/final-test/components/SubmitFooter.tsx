import type { Child } from '@domain/children';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ProgressBar, Stack, Text } from '@/design-system';
import { useSession } from '@/services/session';
import { useSetting } from '@/services/store';
import { showErrorToast, showToast } from '@/services/toast';
import type { FinalTest } from '../hooks/useFinalTest';
import { sendAttempt, useUploadPercent } from '../sendAttempt';
import { DiplomaNameDialog } from './DiplomaNameDialog';

interface SubmitFooterProps {
  child: Child;
  test: FinalTest;
  isBlockShown: boolean;
  /** Submitting now would send the clip that the parent is replacing. */
  isPreparingClip: boolean;
  /** Called instead of submitting while a clip is missing. */
  onBlocked: () => void;
}

export function SubmitFooter({
  child,
  test,
  isBlockShown,
  isPreparingClip,
  onBlocked,
}: SubmitFooterProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const uploadPercent = useUploadPercent(child.id);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [confirmedName, setConfirmedName] = useSetting<string | null>({
    name: `diplomaName/${child.id}`,
    defaultValue: null,
    childId: child.id,
  });
  const missingCount = test.missingExercises.length;

  async function submitAttempt(diplomaName: string): Promise<void> {
    setIsDialogVisible(false);
    setConfirmedName(diplomaName);
    try {
      await sendAttempt(session, { childId: child.id, diplomaName, clips: test.clips });
      showToast(t('finalTest.submit.sent'), 'success');
    } catch (error) {
      showErrorToast(error, t('finalTest.submit.refusals', { returnObjects: true }));
    }
  }

  if (uploadPercent !== null) return <UploadProgress percent={uploadPercent} />;

  return (
    <>
      {isBlockShown && missingCount > 0 && (
        <Text role="alert" aria-live="polite" variant="label" color="error" align="center">
          {t('finalTest.submit.missing', { count: missingCount })}
        </Text>
      )}
      <Button
        label={t('finalTest.submit.action')}
        isMuted={missingCount > 0}
        isDisabled={isPreparingClip}
        onPress={missingCount > 0 ? onBlocked : () => setIsDialogVisible(true)}
      />
      {isDialogVisible && (
        <DiplomaNameDialog
          initialName={confirmedName ?? test.submission?.diplomaName ?? child.name}
          onConfirm={(diplomaName) => void submitAttempt(diplomaName)}
          onCancel={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}

function UploadProgress({ percent }: { percent: number }): ReactElement {
  const { t } = useTranslation();
  // A phone that locks its screen suspends the upload.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Stack gap="sm">
      <Text variant="subheading" align="center">
        {t('finalTest.submit.uploading', { percent })}
      </Text>
      <ProgressBar progress={percent / 100} label={t('finalTest.submit.uploadLabel')} />
      <Text variant="small" color="textSecondary" align="center">
        {t('finalTest.submit.keepOpen')}
      </Text>
    </Stack>
  );
}
