import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { createThemedStyles, radii, spacing } from '../tokens';

const TAIL_RADIUS = 6;

interface MessageBubbleProps {
  /** True for the signed-in user's message, which sits on the right. */
  isOwn: boolean;
  text?: string;
  /** An attachment, shown above the bubble. */
  children?: ReactNode;
  /** The sender, time or delivery status, shown below the bubble. */
  footer?: ReactNode;
}

export function MessageBubble({ isOwn, text, children, footer }: MessageBubbleProps): ReactElement {
  const styles = useStyles();

  return (
    <Stack gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      {children}
      {text ? (
        <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
          <Text selectable color={isOwn ? 'onPrimary' : 'textPrimary'} align="auto">
            {text}
          </Text>
        </View>
      ) : null}
      {typeof footer === 'string' ? (
        <Text variant="caption" color="textSecondary">
          {footer}
        </Text>
      ) : (
        footer
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  bubble: { maxWidth: '88%', paddingHorizontal: spacing.lg, paddingVertical: 11, borderRadius: radii.row },
  ownBubble: { backgroundColor: colors.primary, borderBottomRightRadius: TAIL_RADIUS },
  otherBubble: { ...elevation.card, backgroundColor: colors.surface, borderBottomLeftRadius: TAIL_RADIUS },
}));
