import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design-system';
import type { PagedQuery } from '@/services/backend/usePagedQuery';

/** Scrolling loads the next page. The button is for when that fails, or when a page holds only blocked members. */
export function PageFooter({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;

  return (
    <Button
      variant="tonal"
      size="medium"
      label={t('community.loadMore')}
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
