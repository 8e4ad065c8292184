import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorState } from './ErrorState';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Prefers cached data to an error, and an error to the skeleton. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();

  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (query.isError) return <ErrorState onRetry={() => query.refetch()} />;
  return (
    <View role="progressbar" accessible aria-busy aria-label={t('common.loading')}>
      {skeleton}
    </View>
  );
}
