import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Row, spacing, Stack, Text } from '@/design-system';
import { useProfile } from '@/features/profile';

export function ProfileHeader(): ReactElement {
  const { displayName, email } = useProfile();

  return (
    <Row gap="lg" accessible style={styles.header}>
      <Avatar name={displayName} size={60} />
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
