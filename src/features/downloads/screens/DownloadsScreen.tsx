import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { Screen, sizes, spacing, Stack, Text } from '@/design-system';
import { DownloadCard } from '../components/DownloadCard';
import { NoVideosCard } from '../components/NoVideosCard';
import { StorageCard } from '../components/StorageCard';
import { useDownloadSections } from '../hooks/useDownloadSections';

function CardGap(): ReactElement {
  return <Stack style={styles.cardGap} />;
}

export function DownloadsScreen(): ReactElement {
  const { t } = useTranslation();
  const sections = useDownloadSections();

  return (
    <Screen title={t('downloads.title')} isScrollable={false}>
      <SectionList
        sections={sections}
        keyExtractor={({ source }) => source.id}
        renderItem={({ item }) => <DownloadCard {...item} />}
        renderSectionHeader={({ section }) => (
          <Text role="heading" variant="overline" color="textSecondary" style={styles.sectionTitle}>
            {t(`downloads.sections.${section.key}`)}
          </Text>
        )}
        renderSectionFooter={({ section }) => (section.data.length === 0 ? <NoVideosCard /> : null)}
        ListHeaderComponent={StorageCard}
        ItemSeparatorComponent={CardGap}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: sizes.screenPadding, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
  sectionTitle: { marginTop: spacing.xl, marginBottom: spacing.sm, paddingHorizontal: spacing.md },
  cardGap: { height: spacing.md },
});
