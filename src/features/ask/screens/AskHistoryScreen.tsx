import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { EmptyState, listContentStyle, QueryView, Screen, SkeletonList } from '@/design-system';
import type { ScreenProps } from '@/features/routes';
import { useSession } from '@/services/session';
import { useSyncedDocuments } from '@/services/store';
import { QuestionRow } from '../components/QuestionRow';
import { HISTORY_PAGE_SIZE, mirrorQuestions, questionsCollection } from '../questions';

export function AskHistoryScreen({ navigation }: ScreenProps<'AskHistory'>): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [limit, setLimit] = useState(HISTORY_PAGE_SIZE);
  const historyQuery = useSyncedDocuments(questionsCollection, { order: 'desc', limit });

  // The first page is mirrored for as long as the parent is signed in.
  useEffect(
    () => (limit > HISTORY_PAGE_SIZE ? mirrorQuestions(session, limit) : undefined),
    [session, limit],
  );

  const emptyState = (
    <EmptyState
      title={t('ask.history.emptyTitle')}
      message={t('ask.history.emptyMessage')}
      action={{
        label: t('ask.history.emptyAction'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Ask' }),
      }}
    />
  );

  return (
    <Screen title={t('ask.history.title')} isScrollable={false}>
      <QueryView
        query={historyQuery}
        skeleton={
          <View style={listContentStyle}>
            <SkeletonList />
          </View>
        }
      >
        {(questions) => (
          <FlatList
            data={questions}
            renderItem={({ item }) => <QuestionRow question={item} />}
            ListEmptyComponent={emptyState}
            onEndReached={() => questions.length === limit && setLimit(limit + HISTORY_PAGE_SIZE)}
            contentContainerStyle={listContentStyle}
          />
        )}
      </QueryView>
    </Screen>
  );
}
