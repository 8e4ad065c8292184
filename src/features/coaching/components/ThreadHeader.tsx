import type { ReactElement } from 'react';
import { Avatar, Row, Stack, Text } from '@/design-system';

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
        <Text role="heading" variant="subheading" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
      </Stack>
    </Row>
  );
}
