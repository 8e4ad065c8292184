import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { lessonCovers, QueryView, radii, Screen, SkeletonList, spacing, Stack, Text } from '@/design-system';
import { useChildren, useSelectedChild } from '@/features/children';
import type { ScreenProps } from '@/features/routes';
import { useSyncedDocuments } from '@/services/store';
import { FamilyThread } from '../components/FamilyThread';
import { FamilyThreadCard } from '../components/FamilyThreadCard';
import { threadsCollection } from '../threads';

function ThreadList(): ReactElement {
  const { t } = useTranslation();
  const children = useChildren();
  const threadsQuery = useSyncedDocuments(threadsCollection);

  return (
    <Screen title={t('coaching.title')}>
      <Image source={lessonCovers.floatBelly} accessibilityLabel="" style={styles.illustration} />
      <Stack gap="xs" style={styles.introduction}>
        <Text role="heading" variant="heading">
          {t('coaching.list.title')}
        </Text>
        <Text color="textSecondary">{t('coaching.list.message')}</Text>
      </Stack>
      <QueryView query={threadsQuery} skeleton={<SkeletonList rowCount={children.length} rowHeight={96} />}>
        {(threads) =>
          children.map((child) => (
            <FamilyThreadCard
              key={child.id}
              child={child}
              thread={threads.find((thread) => thread.childId === child.id)}
            />
          ))
        }
      </QueryView>
    </Screen>
  );
}

/** A question handed over from Ask skips the list and opens the selected child's thread. */
export function CoachingScreen({ route }: ScreenProps<'Coaching'>): ReactElement {
  const child = useSelectedChild();
  const draftText = route.params?.draftText;

  return draftText ? <FamilyThread key={child.id} child={child} suggestedText={draftText} /> : <ThreadList />;
}

const styles = StyleSheet.create({
  illustration: { width: '100%', aspectRatio: 2, borderRadius: radii.card },
  introduction: { marginVertical: spacing.xs },
});
