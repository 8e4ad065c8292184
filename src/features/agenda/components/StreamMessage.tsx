import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement, ReactNode } from 'react';
import { createThemedStyles, Icon, radii, spacing, Stack, Text } from '@/design-system';

interface StreamMessageProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** Takes the player's place while there is no picture. */
export function StreamMessage({ title, message, children }: StreamMessageProps): ReactElement {
  const styles = useStyles();

  return (
    <Stack gap="sm" align="center" justify="center" style={styles.frame}>
      <Icon icon={VideoOff} color="onMediaBackground" size={28} />
      <Stack accessible>
        <Text variant="subheading" color="onMediaBackground" align="center">
          {title}
        </Text>
        <Text variant="small" color="onMediaBackground" align="center">
          {message}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    minHeight: 196,
    padding: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: colors.mediaBackground,
  },
}));
