import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ProgressBar, Row, Stack, Stamp, Text, useIsLargeText } from '@/design-system';
import type { FinalTest } from '../hooks/useFinalTest';
import { StatusBadge } from './StatusBadge';

export function TestSummaryCard({ test, name }: { test: FinalTest; name: string }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { status, exercises, clips, missingExercises } = test;

  function getSummary(): { title: string; message: string } {
    if (status !== 'draft' && status !== 'passed') {
      return {
        title: t(`finalTest.summary.${status}.title`),
        message: t(`finalTest.summary.${status}.message`, { name }),
      };
    }
    return {
      title: t('finalTest.summary.ready', { readyCount: clips.length, count: exercises.length }),
      message:
        missingExercises.length > 0
          ? t('finalTest.summary.missing', { count: missingExercises.length, name })
          : t('finalTest.summary.complete', { name }),
    };
  }

  const { title, message } = getSummary();
  return (
    <Card>
      <Row gap="md">
        {!isLargeText && <Stamp icon={Award} size={64} />}
        <Stack flex={1} gap="sm" accessible aria-live="polite">
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="subheading">{title}</Text>
            <StatusBadge status={status} />
          </Row>
          {status === 'draft' && (
            <Row gap="xs">
              {exercises.map(({ key }, index) => (
                <ProgressBar key={key} progress={index < clips.length ? 1 : 0} style={styles.segment} />
              ))}
            </Row>
          )}
          <Text variant="small" color="textSecondary">
            {message}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1 } });
