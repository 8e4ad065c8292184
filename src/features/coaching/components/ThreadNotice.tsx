import type { ReactElement } from 'react';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  Icon,
  radii,
  Row,
  spacing,
  Text,
  type IconComponent,
} from '@/design-system';

export function ThreadNotice({ icon, text }: { icon: IconComponent; text: string }): ReactElement {
  const styles = useStyles();

  return (
    <Row gap="sm" justify="center" style={styles.notice}>
      <Icon icon={icon} color="textSecondary" size={16} />
      <Text
        variant="small"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flexShrink: 1 },
}));
