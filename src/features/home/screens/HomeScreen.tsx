import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, useIsTablet } from '@/design-system';
import { useSelectedChild } from '@/features/children';
import { useProgress } from '@/features/progress';
import { PhoneHome } from '../components/PhoneHome';
import { TabletHome } from '../components/TabletHome';

export function HomeScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const { width } = useWindowDimensions();
  const child = useSelectedChild();
  const progress = useProgress(child.id);
  const safeWidth = width - insets.left - insets.right;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: isTablet ? 0 : insets.left, paddingRight: insets.right },
      ]}
    >
      <ScrollView contentContainerStyle={[styles.content, isTablet && { paddingBottom: insets.bottom }]}>
        {isTablet ? (
          <TabletHome child={child} progress={progress} width={safeWidth - sizes.navigationRail} />
        ) : (
          <PhoneHome child={child} progress={progress} width={safeWidth} />
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
