import type { ReactElement } from 'react';
import { Avatar, COMPACT_MAX_FONT_SCALE, Row, Stack, Text } from '@/design-system';

interface ThreadHeaderProps {
  avatarName: string;
  avatarImage?: number;
  title: string;
  subtitle: string;
}

export function ThreadHeader({ avatarName, avatarImage, title, subtitle }: ThreadHeaderProps): ReactElement {
  return (
    <Row gap="md">
      <Avatar name={avatarName} image={avatarImage} />
      <Stack flex={1}>
        <Text
          role="heading"
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        <Text
          variant="small"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {subtitle}
        </Text>
      </Stack>
    </Row>
  );
}
