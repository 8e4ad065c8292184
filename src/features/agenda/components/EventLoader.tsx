import type { AgendaEvent } from '@domain/agenda';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, radii, Screen, Skeleton, SkeletonList, Stack } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { useEvent } from '../hooks/useEvent';

interface EventLoaderProps {
  eventId: string;
  /** Returns the whole screen. */
  children: (event: AgendaEvent) => ReactElement;
}

/** Shows the loading, error or missing state of a screen about one event. */
export function EventLoader({ eventId, children }: EventLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const eventQuery = useEvent(eventId);
  if (eventQuery.data) return children(eventQuery.data);

  const skeleton = (
    <Stack gap="md">
      <Skeleton height={190} radius={radii.card} />
      <SkeletonList rowCount={2} />
    </Stack>
  );

  return (
    <Screen title={t('agenda.detail.title')}>
      <QueryView query={eventQuery} skeleton={skeleton}>
        {() => (
          <EmptyState
            title={t('agenda.detail.missingTitle')}
            message={t('agenda.detail.missingMessage')}
            action={{
              label: t('agenda.detail.openAgenda'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Community', params: { section: 'agenda' } }),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
