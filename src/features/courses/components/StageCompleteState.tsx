import type { Stage } from '@domain/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/design-system';
import { useAppNavigation } from '@/features/routes';

interface StageCompleteStateProps {
  /** Undefined after the last stage. */
  nextStage: Stage | undefined;
  onSelectStage: (stageId: string) => void;
}

export function StageCompleteState({ nextStage, onSelectStage }: StageCompleteStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const action = nextStage
    ? { label: t('courses.stageComplete.nextStage'), onPress: () => onSelectStage(nextStage.id) }
    : { label: t('courses.stageComplete.finalTest'), onPress: () => navigation.navigate('FinalTest') };

  return (
    <EmptyState
      isCompact
      title={t('courses.stageComplete.title')}
      message={t('courses.stageComplete.message')}
      action={{ ...action, variant: 'tonal' }}
    />
  );
}
