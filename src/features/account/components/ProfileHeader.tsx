import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Row, spacing, Stack, Text, useIsLargeText } from '@/design-system';
import { useProfile } from '@/features/profile';

export function ProfileHeader(): ReactElement {
  const { displayName, email } = useProfile();
  const isLargeText = useIsLargeText();

  return (
    <Row gap="lg" accessible style={styles.header}>
      {!isLargeText && <Avatar name={displayName} size={60} />}
      <Stack flex={1}>
        <Text variant="heading">{displayName}</Text>
        <Text variant="small" color="textSecondary">
          {email}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.xs } });
