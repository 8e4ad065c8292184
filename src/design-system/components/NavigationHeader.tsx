import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { COMPACT_MAX_FONT_SCALE, sizes, spacing } from '../tokens';
import { IconButton } from './IconButton';

export interface NavigationHeaderProps {
  title?: string;
  subtitle?: string;
  /** `large` is the title of a tab: left-aligned, without a back button. */
  titleSize?: 'regular' | 'large';
  /** Replaces the title beside the back button. */
  headerContent?: ReactNode;
  headerRight?: ReactNode;
  /** Replaces the default `navigation.goBack()`. */
  onBack?: () => void;
}

export function NavigationHeader({
  title,
  subtitle,
  titleSize = 'regular',
  headerContent,
  headerRight,
  onBack,
}: NavigationHeaderProps): ReactElement {
  if (titleSize === 'large') {
    return (
      <View style={styles.header}>
        <Row gap="md" justify="space-between" style={styles.titleRow}>
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.largeTitle}
          >
            {title}
          </Text>
          {headerRight}
        </Row>
        {subtitle ? (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    );
  }

  return (
    <Row gap="md" style={styles.header}>
      <BackButton onBack={onBack} />
      <Stack flex={1}>
        {headerContent ?? (
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {subtitle ? (
          <Text
            variant="small"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <View style={styles.trailing}>{headerRight}</View>
    </Row>
  );
}

function BackButton({ onBack }: Pick<NavigationHeaderProps, 'onBack'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack ?? (() => navigation.goBack())} />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.screenPadding, paddingVertical: spacing.sm },
  titleRow: { minHeight: sizes.touchTarget },
  largeTitle: { flexGrow: 1, flexShrink: 0, maxWidth: '65%' },
  trailing: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});
