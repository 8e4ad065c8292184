import type { Contribution } from '@domain/community';
import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, Row, Stack, Text } from '@/design-system';

const MAX_RELATIVE_AGE_DAYS = 7;

function formatAge(createdAt: number): string {
  const now = Date.now();
  if (differenceInMinutes(now, createdAt) < 1) return t('community.justNow');
  if (differenceInDays(now, createdAt) >= MAX_RELATIVE_AGE_DAYS) return format(createdAt, 'd MMM yyyy');
  return formatDistanceStrict(createdAt, now, { addSuffix: true, roundingMethod: 'floor' });
}

interface AuthorRowProps {
  contribution: Contribution;
  avatarSize?: number;
  trailing?: ReactNode;
}

export function AuthorRow({ contribution, avatarSize = 44, trailing }: AuthorRowProps): ReactElement {
  return (
    <Row gap="md">
      <Avatar name={contribution.displayName} size={avatarSize} />
      <Stack flex={1}>
        <Row gap="sm">
          <Text variant="subheading" numberOfLines={1} style={styles.name}>
            {contribution.displayName}
          </Text>
          {contribution.isStaff && <Badge label={t('community.staffBadge')} />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {formatAge(contribution.createdAt)}
        </Text>
      </Stack>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
