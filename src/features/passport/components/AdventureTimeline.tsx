import {
  Button,
  listContentStyle,
  QueryView,
  Row,
  SkeletonList,
  spacing,
  Stack,
  Text,
} from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { useSyncedDocuments } from '@/services/store';
import type { Child } from '@domain/children';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { adventuresCollection } from '../collections';
import { AdventureRow } from './AdventureRow';
import { FirstAdventurePrompt } from './FirstAdventurePrompt';

const PAGE_SIZE = 20;

interface AdventureTimelineProps {
  child: Child;
  /** Scrolls with the list, above its heading. */
  header: ReactNode;
}

export function AdventureTimeline({ child, header }: AdventureTimelineProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useSyncedDocuments(adventuresCollection, { groupKey: child.id, order: 'desc', limit });
  const adventures = query.data ?? [];
  const openForm = (): void => navigation.navigate('AdventureForm');

  return (
    <FlatList
      data={adventures}
      keyExtractor={(adventure) => adventure.id}
      renderItem={({ item, index }) => (
        <AdventureRow adventure={item} isFirst={index === 0} isLast={index === adventures.length - 1} />
      )}
      initialNumToRender={5}
      windowSize={7}
      onEndReached={() => adventures.length === limit && setLimit(limit + PAGE_SIZE)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Stack gap="md" style={styles.header}>
          {header}
          <Row wrap gap="sm" justify="space-between">
            <Text role="heading" variant="heading">
              {t('passport.adventures.title')}
            </Text>
            <Button
              label={t('common.add')}
              aria-label={t('passport.adventures.add')}
              icon={Plus}
              variant="tonal"
              size="medium"
              onPress={openForm}
            />
          </Row>
        </Stack>
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={<SkeletonList rowCount={2} rowHeight={116} />}>
          {() => <FirstAdventurePrompt childName={child.name} onPress={openForm} />}
        </QueryView>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { ...listContentStyle, gap: 0 },
  header: { paddingBottom: spacing.xs },
});
