import type { TestSubmission } from '@domain/finalTest';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Icon, Pressable, Row, spacing, Stack, Text } from '@/design-system';
import { formatChildAge } from '@/features/children';
import { ReviewForm } from './ReviewForm';
import { StatusBadge } from './StatusBadge';

interface ReviewCardProps {
  submission: TestSubmission;
  isExpanded: boolean;
  onToggle: () => void;
}

export function ReviewCard({ submission, isExpanded, onToggle }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const { diplomaName: name, childBirthDate, submittedAt, status } = submission;
  const age = formatChildAge(childBirthDate);
  const waitingDayCount = Math.max(0, differenceInCalendarDays(new Date(), submittedAt));

  return (
    <Card gap="md" radius={isExpanded ? 'card' : 'row'}>
      <Pressable aria-expanded={isExpanded} onPress={onToggle} style={styles.header}>
        <Avatar name={name} />
        <Stack flex={1} gap="xs">
          <Text variant="subheading">{age ? t('finalTest.review.nameAndAge', { name, age }) : name}</Text>
          <Row gap="sm" wrap>
            <Text variant="small" color="textSecondary">
              {t('finalTest.review.sent', { count: waitingDayCount })}
            </Text>
            <StatusBadge status={status} />
          </Row>
        </Stack>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={20} />
      </Pressable>
      {isExpanded && <ReviewForm submission={submission} />}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md } });
