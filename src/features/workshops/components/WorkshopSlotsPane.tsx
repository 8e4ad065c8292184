import { isWorkshopOver, type Workshop } from '@domain/workshops';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  Icon,
  listContentStyle,
  QueryView,
  Row,
  SkeletonList,
  Stack,
  Text,
} from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { useNow } from '../hooks/useNow';
import { useWorkshopsQuery } from '../hooks/useWorkshops';
import { WorkshopSummary } from './WorkshopSummary';

export function WorkshopSlotsPane(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const workshopsQuery = useWorkshopsQuery(now);
  const addAction = {
    label: t('workshops.list.add'),
    icon: Plus,
    onPress: () => navigation.navigate('WorkshopEditor'),
  };

  function renderWorkshop(workshop: Workshop): ReactElement {
    return (
      <Card radius="row" onPress={() => navigation.navigate('WorkshopSlots', { workshopId: workshop.id })}>
        <Row gap="sm">
          <Stack flex={1}>
            <WorkshopSummary workshop={workshop} isOver={isWorkshopOver(workshop, now)} />
          </Stack>
          <Icon icon={ChevronRight} size={20} color="textSecondary" />
        </Row>
      </Card>
    );
  }

  const header = (
    <Row gap="sm" justify="space-between" wrap>
      <Text role="heading" variant="heading">
        {t('workshops.title')}
      </Text>
      <Button variant="tonal" size="medium" {...addAction} />
    </Row>
  );
  const skeleton = (
    <View style={listContentStyle}>
      <SkeletonList rowCount={3} rowHeight={96} />
    </View>
  );

  return (
    <QueryView query={workshopsQuery} skeleton={skeleton}>
      {(workshops) => (
        <FlatList
          data={workshops}
          renderItem={({ item }) => renderWorkshop(item)}
          contentContainerStyle={listContentStyle}
          ListHeaderComponent={workshops.length > 0 ? header : null}
          ListEmptyComponent={
            <EmptyState
              title={t('workshops.list.emptyTitle')}
              message={t('workshops.list.emptyMessage')}
              action={addAction}
            />
          }
        />
      )}
    </QueryView>
  );
}
