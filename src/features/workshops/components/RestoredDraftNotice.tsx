import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/design-system';

export function RestoredDraftNotice({ onDiscard }: { onDiscard: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" message={t('workshops.draft.restored')}>
      <Button variant="surface" size="medium" label={t('workshops.draft.discard')} onPress={onDiscard} />
    </Notice>
  );
}
