import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Icon, Row, Stack, Text, useIsLargeText } from '@/design-system';

interface ThreadCardProps {
  childName: string;
  title: string;
  subtitle?: string;
  preview: string;
  /** Badges and times, shown below the preview. */
  details?: ReactNode;
  onPress: () => void;
}

export function ThreadCard({
  childName,
  title,
  subtitle,
  preview,
  details,
  onPress,
}: ThreadCardProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <Card radius="row" gap="md" onPress={onPress} style={styles.card}>
      {!isLargeText && <Avatar name={childName} size={48} />}
      <Stack flex={1} gap="xs">
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          {preview}
        </Text>
        {details && (
          <Row gap="sm" wrap>
            {details}
          </Row>
        )}
      </Stack>
      <Icon icon={ChevronRight} color="textSecondary" size={20} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' } });
