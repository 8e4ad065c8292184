import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  IconButton,
  Screen,
  SegmentedControl,
  sizes,
  spacing,
  useIsLargeText,
} from '@/design-system';
import { AgendaPane } from '@/features/agenda';
import { PoolMapPane } from '@/features/pools';
import { useAppNavigation, type TabParamList } from '@/features/routes';
import { FeedPane } from '../components/FeedPane';

const SECTIONS = ['feed', 'pools', 'agenda'] as const;

export function CommunityScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Community'>): ReactElement {
  const { t } = useTranslation();
  const appNavigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const section = SECTIONS.find((value) => value === route.params?.section) ?? 'feed';
  const options = SECTIONS.map((value) => ({ value, label: t(`community.sections.${value}`) }));

  const openComposer = (): void => appNavigation.navigate('NewPost');
  const postButton = isLargeText ? (
    <IconButton icon={PenLine} label={t('community.newPostLabel')} onPress={openComposer} />
  ) : (
    <Button
      size="medium"
      icon={PenLine}
      label={t('community.newPost')}
      aria-label={t('community.newPostLabel')}
      onPress={openComposer}
    />
  );

  return (
    <Screen
      title={t('community.title')}
      titleSize="large"
      headerRight={section === 'feed' && postButton}
      isScrollable={false}
    >
      <View style={styles.sections}>
        <SegmentedControl
          options={options}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      </View>
      {section === 'feed' && <FeedPane />}
      {section === 'pools' && <PoolMapPane />}
      {section === 'agenda' && <AgendaPane />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: sizes.screenPadding, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
